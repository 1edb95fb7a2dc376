import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon, Touchable, Typography } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { createStyles, spacing, TOUCH_TARGET_SIZE } from '../../../../shared/theme';
import { formatCell, formatTotal } from '../../domain/formatReport';
import type { TableColumn } from '../../domain/tableLayout';
import type { Definition, ReportRow } from '../../domain/types';

export const ROW_PADDING = spacing.xs;

export interface Sorting {
  sort: Definition['sort'];
  onSort: (columnKey: string) => void;
}

interface RowProps {
  columns: readonly TableColumn[];
}

function getCellLayout({ width, growFactor, isNumeric }: TableColumn): ViewStyle {
  return { width, flexGrow: growFactor, justifyContent: isNumeric ? 'flex-end' : 'flex-start' };
}

type CellProps = ComponentProps<typeof Typography> & { column: TableColumn };

function CellText({ column, ...textProps }: CellProps): ReactElement {
  const styles = useStyles();
  return <Typography numberOfLines={3} style={column.isNumeric && styles.number} {...textProps} />;
}

function Cell(props: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, getCellLayout(props.column)]}>
      <CellText {...props} />
    </View>
  );
}

function HeaderCell({ column, sorting }: { column: TableColumn; sorting?: Sorting }): ReactElement {
  const styles = useStyles();
  const { key, label } = column;
  const textProps: CellProps = {
    column,
    variant: 'label',
    color: 'textSecondary',
    children: label,
  };
  if (!sorting || !column.isSortable) {
    return <Cell {...textProps} />;
  }
  const direction = sorting.sort?.column === key ? sorting.sort.direction : null;
  return (
    <Touchable
      aria-label={t(direction ? `reports.table.sorted.${direction}` : 'reports.table.sortBy', {
        label,
      })}
      style={[styles.cell, getCellLayout(column)]}
      onPress={() => sorting.onSort(key)}
    >
      <CellText {...textProps} color={direction ? 'primary' : 'textSecondary'} />
      {direction && (
        <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={12} color="primary" />
      )}
    </Touchable>
  );
}

export function HeaderRow({ columns, sorting }: RowProps & { sorting?: Sorting }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.insetRow]}>
      {columns.map(column => (
        <HeaderCell key={column.key} column={column} sorting={sorting} />
      ))}
    </View>
  );
}

export function DataRow({
  columns,
  row,
  onPress,
}: RowProps & { row: ReportRow; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const cells = columns.map(column => ({ column, text: formatCell(column, row) }));
  return (
    <Touchable
      aria-label={cells.map(({ column, text }) => `${column.label}: ${text}`).join(', ')}
      style={[styles.row, styles.separatedRow]}
      onPress={onPress}
    >
      {cells.map(({ column, text }) => (
        <Cell key={column.key} column={column} variant="caption">
          {text}
        </Cell>
      ))}
    </Touchable>
  );
}

/** The totals of all pages. It is absent if no column has one. */
export function TotalsRow({
  columns,
  totals,
}: RowProps & { totals: ReportRow }): ReactElement | null {
  const styles = useStyles();
  const descriptions = columns.flatMap(column => {
    const total = formatTotal(column, totals);
    return total ? `${column.aggregate?.label}: ${total}` : [];
  });
  if (descriptions.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={[t('reports.table.total'), ...descriptions].join(', ')}
      style={[styles.row, styles.separatedRow, styles.insetRow]}
    >
      {columns.map((column, index) => (
        <Cell key={column.key} column={column} variant="label">
          {formatTotal(column, totals) || (index === 0 && t('reports.table.total'))}
        </Cell>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: ROW_PADDING },
  insetRow: { backgroundColor: colors.surfaceInset },
  separatedRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
