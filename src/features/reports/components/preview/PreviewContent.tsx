import type { ComponentProps, ReactElement } from 'react';

import { EmptyState, ScrollContent } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { isRunnable } from '../../domain/definition';
import type { ReportBuilderViewModel } from '../../viewmodels/useReportBuilderViewModel';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { ChartTab } from './ChartTab';
import { TableTab } from './TableTab';

/** Returns what the user must change before the tab can show anything, or null. */
function findEmptyState(builder: ReportBuilderViewModel): ComponentProps<typeof EmptyState> | null {
  const { definition, setDefinition, setSheet } = builder.editor;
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
  const emptyState = findEmptyState(builder);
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
      <QueryPlaceholder query={query} shape={builder.tab === 'chart' ? 'card' : 'row'} />
    </ScrollContent>
  );
}
