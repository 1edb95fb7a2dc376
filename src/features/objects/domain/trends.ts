import type { Resource, Schemas } from '../../../shared/api/types';
import { groupBy, sortBy } from '../../../shared/domain/collections';
import { getNaturalSortKey } from '../../../shared/domain/text';

export type TrendReading = Schemas['MeasurementReading'] &
  Pick<Resource, 'measurementName' | 'unit'>;

export interface Trend {
  id: string;
  /** Oldest first. All have the same name and unit. */
  readings: TrendReading[];
}

export function isReading(resource: Resource): resource is Resource & TrendReading {
  return resource.measuredValue !== null;
}

/**
 * Returns each reading once. For the orders and events in `storedParentIds` only `storedReadings`
 * count, because the queue or a later pull may have removed a reading of `serverSeries`.
 */
export function mergeReadings(
  storedReadings: readonly TrendReading[],
  serverSeries: readonly Schemas['MeasurementSeries'][],
  storedParentIds: ReadonlySet<string>,
): TrendReading[] {
  const storedIds = new Set(storedReadings.map(({ id }) => id));
  const olderReadings = serverSeries
    .flatMap(({ readings, ...series }) => readings.map(reading => ({ ...reading, ...series })))
    .filter(({ id, parentId }) => !storedIds.has(id) && !storedParentIds.has(parentId));
  return [...olderReadings, ...storedReadings];
}

/** Returns one trend for each name and unit, sorted by name. */
export function buildTrends(readings: readonly TrendReading[]): Trend[] {
  const readingsByTrendId = groupBy(
    sortBy(readings, reading => Date.parse(reading.recordedAt)),
    ({ measurementName, unit }) => JSON.stringify([measurementName, unit]),
  );
  const trends = Array.from(readingsByTrendId, ([id, series]) => ({ id, readings: series }));
  return sortBy(trends, trend => getNaturalSortKey(trend.id));
}
