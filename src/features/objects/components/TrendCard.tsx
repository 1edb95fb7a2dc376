import { memo, type ReactElement } from 'react';

import { Card, Column, Row, Typography } from '../../../shared/components';
import { type ChartPoint, LineChart } from '../../../shared/components/charts';
import { OutOfLimitPill } from '../../../shared/components/records/RecordPills';
import { formatLimits, formatQuantity } from '../../../shared/components/resources';
import { t } from '../../../shared/i18n';
import { formatDay, formatFullDate } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import type { Trend, TrendReading } from '../domain/trends';

function buildChartPoint({
  recordedAt,
  measuredValue,
  unit,
  outOfLimit,
}: TrendReading): ChartPoint {
  return {
    label: formatFullDate(recordedAt),
    shortLabel: formatDay(recordedAt),
    value: Number(measuredValue),
    valueLabel: formatQuantity(measuredValue, unit),
    timestamp: Date.parse(recordedAt),
    isOutOfLimit: outOfLimit,
  };
}

function parseLimit(limit: string | null): number | null {
  return limit === null ? null : Number(limit);
}

/** The band shows the limits of the latest reading. Each point is flagged by its own limits. */
export const TrendCard = memo(function TrendCard({ trend }: { trend: Trend }): ReactElement | null {
  const latest = trend.readings.at(-1);
  if (!latest) {
    return null;
  }
  return (
    <Card>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Typography role="heading" variant="cardTitle">
            {latest.measurementName}
          </Typography>
          <Row>
            {latest.outOfLimit && <OutOfLimitPill />}
            <Typography variant="heading" color={latest.outOfLimit ? 'danger' : 'text'}>
              {formatQuantity(latest.measuredValue, latest.unit)}
            </Typography>
          </Row>
        </Row>
        <Typography variant="caption" color="textSecondary">
          {joinDetails(
            t('objects.trends.readingCount', { count: trend.readings.length }),
            t('objects.trends.latestOn', { date: formatDay(latest.recordedAt) }),
            formatLimits(latest),
          )}
        </Typography>
      </Column>
      <LineChart
        // The list recycles this card, and a new key resets the chart's selected point.
        key={trend.id}
        title={latest.measurementName}
        points={trend.readings.map(buildChartPoint)}
        limitBand={{ lower: parseLimit(latest.lowerLimit), upper: parseLimit(latest.upperLimit) }}
      />
    </Card>
  );
});
