import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectResourcesOfParent } from '../../../shared/store/selectors/resources';
import { isReplicated, isVoided } from '../domain/history';
import { buildTrends, isReading, mergeReadings, type Trend } from '../domain/trends';
import { fetchMeasurementSeries } from '../services/historyRequests';
import { selectStoredEntries, selectWindowStart } from './objectSelectors';

interface Trends {
  trends: Trend[];
  /** The request for the readings that precede the replica. */
  trendQuery: ServerQuery<unknown>;
}

/** Requests the server's readings only while `isVisible`. */
export function useTrends(objectId: string, isVisible: boolean): Trends {
  const entries = useAppSelector(state => selectStoredEntries(state, objectId));
  const windowStart = useAppSelector(selectWindowStart);
  const storedReadings = useAppSelector(
    state =>
      entries
        .filter(entry => !isVoided(entry))
        .flatMap(entry => selectResourcesOfParent(state, entry.id))
        .filter(isReading),
    shallowEqual,
  );
  const trendQuery = useServerQuery(isVisible ? objectId : null, fetchMeasurementSeries);
  const serverSeries = trendQuery.status === 'success' ? trendQuery.data.results : undefined;

  const trends = useMemo(() => {
    const storedParentIds = new Set(
      entries
        .filter(entry => isReplicated(entry, windowStart) || isVoided(entry))
        .map(({ id }) => id),
    );
    return buildTrends(mergeReadings(storedReadings, serverSeries ?? [], storedParentIds));
  }, [entries, windowStart, storedReadings, serverSeries]);
  return { trends, trendQuery };
}
