import type { ComponentProps, ReactElement } from 'react';

import { EmptyState, QueryPlaceholder, ScrollContent } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useAppSelector } from '../../../../shared/store/hooks';
import type { Tables } from '../../../../shared/store/tables';
import { isRunnable } from '../../domain/definition';
import { removeDeletedRecords } from '../../domain/filterValues';
import type { ReportBuilderViewModel } from '../../viewmodels/useReportBuilderViewModel';
import { ChartTab } from './ChartTab';
import { TableTab } from './TableTab';

/** Returns what the user must change before the tab can show anything, or null. */
function findEmptyState(
  builder: ReportBuilderViewModel,
  tables: Tables,
): ComponentProps<typeof EmptyState> | null {
  const { source, definition, setDefinition, setSheet } = builder.editor;
  const { query } = builder.preview;
  const noChart = { icon: 'chart-bar', title: t('reports.chart.emptyTitle') } as const;
  if (builder.tab === 'chart' && definition.groupBy === null) {
    return {
      ...noChart,
      message: t('reports.chart.ungrouped'),
      action: {
        label: t('reports.chart.chooseGrouping'),
        onPress: () => setSheet({ kind: 'grouping' }),
      },
    };
  }
  if (builder.tab === 'chart' && definition.chart === 'none') {
    return {
      ...noChart,
      message: t('reports.chart.disabled'),
      action: {
        label: t('reports.chart.add'),
        onPress: () => setDefinition({ ...definition, chart: 'bar' }),
      },
    };
  }
  if (!isRunnable(definition)) {
    return {
      icon: 'view-column-outline',
      title: t('reports.columns.emptyTitle'),
      message: t('reports.columns.required'),
      action: { label: t('reports.columns.choose'), onPress: () => setSheet({ kind: 'columns' }) },
    };
  }
  const repairedDefinition = removeDeletedRecords(source, definition, tables);
  if (query.status === 'error' && repairedDefinition !== definition) {
    return {
      icon: 'filter-variant-remove',
      tone: 'warning',
      title: t('reports.filters.stale.title'),
      message: t('reports.filters.stale.message'),
      action: {
        label: t('reports.filters.stale.remove'),
        onPress: () => setDefinition(repairedDefinition),
      },
    };
  }
  if (query.status === 'success' && query.data.rowCount === 0) {
    return {
      icon: 'table-search',
      tone: 'neutral',
      title: t('reports.noRows.title'),
      message: t('reports.noRows.message'),
      secondaryAction: {
        label: t('reports.noRows.changeSetup'),
        onPress: () => builder.changeTab('setup'),
      },
    };
  }
  return null;
}

export function PreviewContent({ builder }: { builder: ReportBuilderViewModel }): ReactElement {
  const { query, result } = builder.preview;
  const tables = useAppSelector(state => state.replica.tables);
  const emptyState = findEmptyState(builder, tables);
  if (emptyState) {
    return (
      <ScrollContent>
        <EmptyState {...emptyState} />
      </ScrollContent>
    );
  }
  if (builder.tab === 'chart' && query.status === 'success') {
    return <ChartTab builder={builder} result={query.data} />;
  }
  if (builder.tab === 'table' && result) {
    return <TableTab builder={builder} result={result} />;
  }
  return (
    <ScrollContent>
      <QueryPlaceholder
        query={query}
        offlineMessage={t('reports.offline')}
        shape={builder.tab === 'chart' ? 'card' : 'row'}
      />
    </ScrollContent>
  );
}
