import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FieldFrame, Sheet, Typography } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { createStyles, radius, spacing } from '../../../../shared/theme';
import { formatCell } from '../../domain/formatReport';
import { layOutColumns } from '../../domain/tableLayout';
import type { ReportResult, ReportRow } from '../../domain/types';
import { DataRow, HeaderRow, ROW_PADDING, type Sorting, TotalsRow } from './TableRows';

type RenderRow = (row: ReportRow, index: number) => ReactElement;

interface Props {
  result: ReportResult;
  /** Makes the headers sort the table. */
  sorting?: Sorting;
  /** Puts the rows in a list that scrolls below the header. */
  renderBody?: (renderRow: RenderRow, totalsRow: ReactElement) => ReactNode;
}

/** A table that scrolls sideways. A tap on a row shows all its values in full. */
export function ReportTable({ result, sorting, renderBody }: Props): ReactElement {
  const styles = useStyles();
  const [openRow, setOpenRow] = useState<ReportRow | null>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columns = layOutColumns(result, fontScale);
  const width = columns.reduce((sum, column) => sum + column.width, 2 * ROW_PADDING);
  const isWiderThanScreen = width > windowWidth - 2 * spacing.lg;
  const renderRow: RenderRow = (row, index) => (
    <DataRow key={index} columns={columns} row={row} onPress={() => setOpenRow(row)} />
  );
  const totalsRow = <TotalsRow columns={columns} totals={result.totals} />;
  return (
    <View style={[styles.frame, renderBody && styles.scrollingFrame]}>
      <ScrollView
        horizontal
        persistentScrollbar
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.content, { width }]}>
          <HeaderRow columns={columns} sorting={sorting} />
          {renderBody?.(renderRow, totalsRow) ?? (
            <>
              {result.rows.map(renderRow)}
              {totalsRow}
            </>
          )}
        </View>
      </ScrollView>
      {isWiderThanScreen && (
        <Typography variant="caption" color="textSecondary" isCentered style={styles.scrollHint}>
          {t('reports.table.scrollHint', { columnCount: columns.length })}
        </Typography>
      )}
      {openRow && (
        <Sheet title={t('reports.table.rowDetails')} onClose={() => setOpenRow(null)}>
          {columns.map(column => (
            <FieldFrame key={column.key} label={column.label}>
              <Typography selectable>{formatCell(column, openRow)}</Typography>
            </FieldFrame>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  scrollingFrame: { flex: 1 },
  content: { flexGrow: 1 },
  scrollHint: { flexShrink: 0, padding: spacing.xs, borderTopWidth: 1, borderColor: colors.border },
}));
