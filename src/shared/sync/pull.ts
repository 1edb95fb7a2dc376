import { LONG_TIMEOUT_MS } from '../api/client';
import type { ChangePage } from '../api/types';
import type { Session } from '../session/Session';
import { saveReplicaPage } from '../store/persistence/replicaStorage';
import { pageReceived, replicaReducer } from '../store/replica';
import { selectAcknowledgedEntries } from '../store/selectors/queue';
import { removeQueueEntries, saveQueueEntries } from './queueActions';

/** Reads pages until the replica is current. Each page is stored, so an interrupted pull resumes. */
export async function pullChanges(session: Session): Promise<void> {
  let page: ChangePage;
  do {
    const { cursor } = session.store.getState().replica;
    page = await session.api.get('/sync/changes', { query: { cursor }, timeout: LONG_TIMEOUT_MS });
    if (page.reset) {
      await requeueAcknowledgedEntries(session);
    }
    await storePage(session, page);
  } while (page.hasMore);
  await settleAcknowledgedEntries(session);
}

/** Stores the page before showing it, so that the cursor in memory never passes the stored one. */
async function storePage({ store, storage }: Session, page: ChangePage): Promise<void> {
  const action = pageReceived({ page, receivedAt: new Date().toISOString() });
  await saveReplicaPage(storage, replicaReducer(store.getState().replica, action), page);
  store.dispatch(action);
}

/** A restored backup may lack acknowledged operations. If it has them, the replay changes nothing. */
async function requeueAcknowledgedEntries(session: Session): Promise<void> {
  const entries = selectAcknowledgedEntries(session.store.getState());
  if (entries.length > 0) {
    await saveQueueEntries(
      session,
      entries.map(entry => ({ ...entry, status: 'waiting' })),
    );
    session.requestSync();
  }
}

/** The replica now holds the results of these entries. Only their conflict notices remain. */
async function settleAcknowledgedEntries(session: Session): Promise<void> {
  const entries = selectAcknowledgedEntries(session.store.getState());
  const conflictedEntries = entries.filter(entry => entry.hasConflict);
  await removeQueueEntries(
    session,
    entries.filter(entry => !entry.hasConflict),
  );
  await saveQueueEntries(
    session,
    conflictedEntries.map(entry => ({ ...entry, status: 'conflicted' })),
  );
}
