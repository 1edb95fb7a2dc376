import { formatCell, formatTotal } from './formatReport';
import type { ReportColumn, ReportResult } from './types';

const NUMERIC_TYPES: ReportColumn['type'][] = ['integer', 'decimal', 'percent', 'minutes'];
const CHARACTER_WIDTH = 7.5;
const CELL_PADDING = 21;
const MIN_CHARACTER_COUNT = 5;
const SORT_ICON_CHARACTER_COUNT = 1;
const MAX_CHARACTER_COUNT = 26;
// A table with few columns wraps its text earlier, so that its figures need no scrolling.
const COMPACT_COLUMN_COUNT = 4;
const COMPACT_MAX_CHARACTER_COUNT = 12;

export interface TableColumn extends ReportColumn {
  width: number;
  isNumeric: boolean;
  /** Its share of the width that the table has left over. */
  growFactor: number;
}

/** Sizes each column for its longest value and the longest word of its header. */
export function layOutColumns(
  { columns, rows, totals }: ReportResult,
  fontScale: number,
): TableColumn[] {
  const maxCharacterCount =
    columns.length > COMPACT_COLUMN_COUNT ? MAX_CHARACTER_COUNT : COMPACT_MAX_CHARACTER_COUNT;
  return columns.map(column => {
    const characterCount = Math.max(
      MIN_CHARACTER_COUNT,
      formatTotal(column, totals).length,
      ...column.label.split(' ').map(word => word.length + SORT_ICON_CHARACTER_COUNT),
      ...rows.map(row => formatCell(column, row).length),
    );
    const lineLength =
      column.type === 'text' ? Math.min(characterCount, maxCharacterCount) : characterCount;
    return {
      ...column,
      width: lineLength * CHARACTER_WIDTH * fontScale + CELL_PADDING,
      isNumeric: NUMERIC_TYPES.includes(column.type),
      growFactor: characterCount,
    };
  });
}
