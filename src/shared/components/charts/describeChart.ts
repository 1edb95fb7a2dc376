import { t } from '../../i18n';
import type { ChartPoint } from './chartData';
import { findExtremes } from './chartLayout';

const MAX_LISTED_POINT_COUNT = 12;

export function describePoint({ label, value, valueLabel, isOutOfLimit }: ChartPoint): string {
  return t(isOutOfLimit ? 'charts.pointOutOfLimit' : 'charts.point', {
    label,
    value: value === null ? t('charts.noValue') : valueLabel,
  });
}

/** Returns the accessible summary: every point of a short series, or the extremes of a long one. */
export function describeChart(title: string, points: readonly ChartPoint[]): string {
  const pointsWithValue = points.filter(point => point.value !== null);
  const { highest, lowest } = findExtremes(pointsWithValue);
  const last = pointsWithValue.at(-1);
  if (!highest || !lowest || !last) {
    return t('charts.emptySummary', { title });
  }
  if (pointsWithValue.length <= MAX_LISTED_POINT_COUNT) {
    return t('charts.summary', { title, points: pointsWithValue.map(describePoint).join('; ') });
  }
  return t('charts.longSummary', {
    title,
    valueCount: pointsWithValue.length,
    highest: describePoint(highest),
    lowest: describePoint(lowest),
    last: describePoint(last),
  });
}
