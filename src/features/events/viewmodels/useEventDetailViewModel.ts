import type { Event } from '../../../shared/api/types';
import { type ServerQuery, useServerQuery } from '../../../shared/hooks/useServerQuery';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { HISTORY_WINDOW_MS } from '../../../shared/store/persistence/replicaStorage';
import { selectEvents } from '../../../shared/store/selectors/events';
import type { RootState } from '../../../shared/store/store';
import { selectEventRejection } from '../../../shared/sync/rejections';
import { loadEvent } from '../services/eventRequests';

interface EventDetailViewModel {
  event: Event | undefined;
  isRejected: boolean;
  /** Idle unless the replica lacks the event or its entries. */
  query: ServerQuery<void>;
}

/** An object's history can put an old event in the store without its resources and photos. */
function selectIsOutsideReplica(state: RootState, eventId: string): boolean {
  const event = selectEvents(state).get(eventId);
  return !event || Date.parse(event.receivedAt) < state.status.now - HISTORY_WINDOW_MS;
}

export function useEventDetailViewModel(eventId: string): EventDetailViewModel {
  const session = useSession();
  const event = useAppSelector(state => selectEvents(state).get(eventId));
  const isRejected = useAppSelector(state => selectEventRejection(state, eventId) !== undefined);
  const isOutsideReplica = useAppSelector(state => selectIsOutsideReplica(state, eventId));
  const query = useServerQuery(isOutsideReplica && !isRejected ? eventId : null, () =>
    loadEvent(session, eventId),
  );
  return { event, isRejected, query };
}
