import { NetworkError } from '../api/ApiError';
import type { Session } from '../session/Session';
import { syncFinished, syncStarted } from '../store/status';
import { pullChanges } from './pull';
import { pushQueue } from './push';

/** Pushes the queue, then pulls. Records the outcome in the store, and throws on failure. */
export async function runSyncCycle(session: Session): Promise<void> {
  session.store.dispatch(syncStarted());
  let error = await captureError(pushQueue(session));
  // An operation that the server cannot process yet must not keep the replica stale.
  if (!(error instanceof NetworkError)) {
    error = (await captureError(pullChanges(session))) ?? error;
  }
  session.store.dispatch(syncFinished(error));
  if (error) {
    throw error;
  }
}

/** Syncs, asks the server to create the orders that have fallen due, and fetches them. */
export async function syncAndGenerateOrders(session: Session): Promise<void> {
  await session.syncNow();
  // A failure needs no handling here, because the server also generates orders every hour.
  const result = await session.api.post('/generate').catch(() => null);
  if (result && result.createdCount > 0) {
    await session.syncNow();
  }
}

function captureError(task: Promise<void>): Promise<Error | null> {
  return task.then(
    () => null,
    (error: Error) => error,
  );
}
