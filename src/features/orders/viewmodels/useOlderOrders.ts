import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { addCalendarDays, toIsoDate } from '../../../shared/domain/dates';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { HISTORY_WINDOW_MS } from '../../../shared/store/persistence/replicaStorage';
import type { RootState } from '../../../shared/store/store';
import { UNASSIGNED_KEY } from '../domain/workFilter';
import type { WorkListCriteria } from '../domain/workList';
import { loadClosedOrders } from '../services/orderRequests';

const PAGE_SIZE = 100;
/** The server pages by `receivedAt`, which follows the closing day if the phone was offline. */
const SYNC_DELAY_MARGIN_DAYS = 7;

export interface OlderOrders {
  /** The request for the latest page. */
  query: ServerQuery<unknown>;
  /** False while the server may hold matching orders that the store lacks. */
  isComplete: boolean;
  loadNextPage: (() => void) | undefined;
}

/** Returns the first day whose closed orders are all in the replica. */
function selectFirstReplicatedDay(state: RootState): string {
  return addCalendarDays(toIsoDate(new Date(state.status.now - HISTORY_WINDOW_MS)), 1);
}

/** While the Done tab is shown, pages the closed orders that precede the replica into the store. */
export function useOlderOrders({ tab, query, filter, period }: WorkListCriteria): OlderOrders {
  const session = useSession();
  const firstReplicatedDay = useAppSelector(selectFirstReplicatedDay);
  const endDay =
    period && period.lastDay < firstReplicatedDay
      ? addCalendarDays(period.lastDay, SYNC_DELAY_MARGIN_DAYS)
      : firstReplicatedDay;
  const parameters = {
    receivedBefore: parseISO(endDay).toISOString(),
    search: useDebouncedValue(query.trim()),
    assigneeId:
      filter.assigneeKey === UNASSIGNED_KEY ? undefined : (filter.assigneeKey ?? undefined),
    limit: PAGE_SIZE,
  };
  const parametersKey = JSON.stringify(parameters);
  const [paging, setPaging] = useState({ parametersKey, offset: 0 });
  const offset = paging.parametersKey === parametersKey ? paging.offset : 0;

  const firstDay = period?.firstDay ?? '';
  const isEnabled = tab === 'done' && firstDay < firstReplicatedDay;
  const page = useServerQuery(isEnabled ? [parametersKey, offset, firstDay] : null, async () => {
    const { next, results } = await loadClosedOrders(session, { ...parameters, offset });
    const oldestReceivedAt = results.at(-1)?.receivedAt ?? '';
    return { hasNextPage: Boolean(next) && oldestReceivedAt >= firstDay };
  });
  const hasNextPage = page.status === 'success' && page.data.hasNextPage;

  return {
    query: page,
    isComplete: !isEnabled || (page.status === 'success' && !hasNextPage),
    loadNextPage: hasNextPage
      ? () => setPaging({ parametersKey, offset: offset + PAGE_SIZE })
      : undefined,
  };
}
