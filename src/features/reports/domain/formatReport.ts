import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDecimal } from '../../../shared/domain/decimals';
import { t } from '../../../shared/i18n';
import { formatFullDate, formatInstant } from '../../../shared/i18n/formatDates';
import { formatMinutes, formatOrderNumber } from '../../../shared/i18n/formatRecords';
import { findByKey } from './definition';
import type {
  Catalogue,
  DateRange,
  Definition,
  ReportColumn,
  ReportRow,
  ReportSource,
} from './types';

const EMPTY_CELL_TEXT = '–';

export function findChoiceLabel(
  choices: ReportColumn['choices'],
  value: unknown,
): string | undefined {
  return choices.find(choice => choice.value === value)?.label;
}

export function formatBoolean(value: boolean): string {
  return t(value ? 'reports.yes' : 'reports.no');
}

export function formatCell(column: ReportColumn, row: ReportRow): string {
  const value = row[column.key] ?? '';
  if (value === '') {
    return EMPTY_CELL_TEXT;
  }
  const text = String(value);
  switch (column.type) {
    case 'choice':
      return findChoiceLabel(column.choices, value) ?? text;
    case 'boolean':
      // The group of records without a value has a label in place of true or false.
      return typeof value === 'boolean' ? formatBoolean(value) : text;
    case 'order_number':
      return formatOrderNumber({ number: Number(value) });
    case 'integer':
      return t('common.number', { value: Number(value) });
    case 'decimal':
      return formatDecimal(text);
    case 'percent':
      return `${Math.round(Number(value) * 1000) / 10}%`;
    case 'minutes':
      return formatMinutes(Number(value));
    case 'date':
      return formatFullDate(text);
    case 'datetime':
      return formatInstant(text);
    case 'month':
      return format(parseISO(text), 'MMM yyyy');
    case 'text':
      return text;
  }
}

/** Returns "" for a column without a total. */
export function formatTotal(column: ReportColumn, totals: ReportRow): string {
  return column.aggregate && column.key in totals
    ? formatCell({ ...column, type: column.aggregate.type }, totals)
    : '';
}

/** "Orders" or "Orders by month" */
export function formatDefaultTitle(source: ReportSource, { groupBy }: Definition): string {
  const grouping = findByKey(source.groupings, groupBy)?.label.toLowerCase();
  return grouping ? t('reports.groupedTitle', { source: source.label, grouping }) : source.label;
}

function formatRangeEnd(date: string | null): string {
  return date ? formatFullDate(date) : t('reports.dateRange.openEnd');
}

/** "All dates", "Last 30 days" or "1 Jan 2027 – 31 Jan 2027" */
export function formatDateRange(catalogue: Catalogue, range: DateRange | null): string {
  if (range?.startDate || range?.endDate) {
    return `${formatRangeEnd(range.startDate)} – ${formatRangeEnd(range.endDate)}`;
  }
  return findChoiceLabel(catalogue.relativeRanges, range?.relative) ?? t('reports.dateRange.all');
}
