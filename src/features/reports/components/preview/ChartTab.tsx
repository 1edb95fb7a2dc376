import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import type { Schemas } from '../../../../shared/api/types';
import { Button, Card, Column, ScrollContent, Typography } from '../../../../shared/components';
import { BarChart, LineChart } from '../../../../shared/components/charts';
import { t } from '../../../../shared/i18n';
import type { ReportResult } from '../../domain/types';
import type { ReportBuilderViewModel } from '../../viewmodels/useReportBuilderViewModel';
import { ReportTable } from './ReportTable';

const MAX_SUMMARY_ROW_COUNT = 12;

function ChartCard(props: { chart: Schemas['ReportChart']; isLine: boolean }): ReactElement {
  const { title, totalLabel, isTimeSeries, points, ticks, omittedCount } = props.chart;
  const orientation = isTimeSeries ? 'vertical' : 'horizontal';
  return (
    <Card>
      <Column accessible>
        <Typography variant="caption" color="textSecondary">
          {title}
        </Typography>
        <Typography variant="counter">{totalLabel}</Typography>
      </Column>
      {props.isLine ? (
        <LineChart title={title} points={points} ticks={ticks} />
      ) : (
        <BarChart title={title} points={points} ticks={ticks} orientation={orientation} />
      )}
      {omittedCount > 0 && (
        <Typography variant="caption" color="textSecondary">
          {t('reports.chart.omitted', { count: omittedCount })}
        </Typography>
      )}
    </Card>
  );
}

interface Props {
  builder: ReportBuilderViewModel;
  result: ReportResult;
}

export function ChartTab({ builder, result }: Props): ReactElement {
  const { editor, preview, changeTab } = builder;
  const { chart, rows, rowCount } = result;
  return (
    <ScrollContent
      refreshControl={<RefreshControl refreshing={false} onRefresh={preview.query.reload} />}
    >
      {chart && <ChartCard chart={chart} isLine={editor.definition.chart === 'line'} />}
      <ReportTable result={{ ...result, rows: rows.slice(0, MAX_SUMMARY_ROW_COUNT) }} />
      {rowCount > MAX_SUMMARY_ROW_COUNT && (
        <Button
          variant="secondary"
          label={t('reports.table.showAll', { rowCount })}
          onPress={() => changeTab('table')}
        />
      )}
    </ScrollContent>
  );
}
