import { UnexpectedResponseError } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { dependsOn } from '../domain/operations';
import type { Session } from '../session/Session';
import type { QueueEntry } from '../store/queue';
import { selectWaitingEntries } from '../store/selectors/queue';
import { saveQueueEntries } from './queueActions';

const BATCH_SIZE = 100;
const PUSH_TIMEOUT_MS = 30_000;
const MAX_FAILURE_COUNT = 5;

/** Sends the waiting operations in order. Throws if one of them has to be sent again later. */
export async function pushQueue(session: Session): Promise<void> {
  for (;;) {
    await saveQueueEntries(session, rejectDependents(session.store.getState().queue));
    const batch = selectWaitingEntries(session.store.getState()).slice(0, BATCH_SIZE);
    if (batch.length === 0) {
      return;
    }
    await pushBatch(session, batch);
  }
}

async function pushBatch(session: Session, batch: readonly QueueEntry[]): Promise<void> {
  const { results } = await session.api.post('/sync', {
    body: { operations: batch.map(entry => entry.operation) },
    timeout: PUSH_TIMEOUT_MS,
  });
  const resultsById = new Map(results.map(result => [result.id, result]));
  const entries = batch.map(entry => applyResult(entry, resultsById.get(entry.operation.id)));
  await saveQueueEntries(session, entries);
  const unansweredEntry = entries.find(entry => entry.status === 'waiting');
  if (unansweredEntry) {
    throw new UnexpectedResponseError(
      `The server did not process ${unansweredEntry.operation.type}.`,
    );
  }
}

function applyResult(
  entry: QueueEntry,
  result: Schemas['OperationResult'] | undefined,
): QueueEntry {
  switch (result?.status) {
    case 'applied':
      return { ...entry, status: 'acknowledged', hasConflict: result.conflict, error: null };
    case 'rejected':
      return { ...entry, status: 'rejected', hasConflict: result.conflict, error: result.error };
    case 'failed': {
      const failureCount = entry.failureCount + 1;
      const status = failureCount < MAX_FAILURE_COUNT ? 'waiting' : 'rejected';
      return { ...entry, status, failureCount, error: result.error };
    }
    case undefined:
      return entry;
  }
}

/** Returns, as rejected, each waiting entry that needs a record whose creation was rejected. */
function rejectDependents(queue: readonly QueueEntry[]): QueueEntry[] {
  const rejectedEntries = queue.filter(entry => entry.status === 'rejected');
  const dependents: QueueEntry[] = [];
  for (const entry of queue.filter(({ status }) => status === 'waiting')) {
    const cause = [...rejectedEntries, ...dependents].find(other =>
      dependsOn(entry.operation, other.operation),
    );
    if (cause) {
      dependents.push({ ...entry, status: 'rejected', error: cause.error });
    }
  }
  return dependents;
}
