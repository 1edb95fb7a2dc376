/** Every change of the queue is written to storage first and shown second. */
import { v4 as createUuid } from 'uuid';

import type { OperationDraft } from '../domain/operations';
import type { Session } from '../session/Session';
import { QUEUE_PREFIX } from '../store/persistence/storedState';
import { queueEntriesRemoved, queueEntriesSaved, type QueueEntry } from '../store/queue';

function getStorageKey(entry: QueueEntry): string {
  return `${QUEUE_PREFIX}${entry.sequence}`;
}

export async function saveQueueEntries(
  { storage, store }: Session,
  entries: readonly QueueEntry[],
): Promise<void> {
  if (entries.length > 0) {
    await storage.saveValues(
      Object.fromEntries(entries.map(entry => [getStorageKey(entry), entry])),
    );
    store.dispatch(queueEntriesSaved(entries));
  }
}

export async function removeQueueEntries(
  { storage, store }: Session,
  entries: readonly QueueEntry[],
): Promise<void> {
  if (entries.length > 0) {
    await storage.removeValues(entries.map(getStorageKey));
    store.dispatch(queueEntriesRemoved(entries));
  }
}

function buildWaitingEntry(
  sequence: number,
  draft: OperationDraft,
  recordedAt: string,
): QueueEntry {
  const operation = { ...draft, id: createUuid(), recordedAt };
  return {
    sequence,
    operation,
    status: 'waiting',
    hasConflict: false,
    failureCount: 0,
    error: null,
  };
}

/** Stores all `drafts` or none. Once this resolves they survive a restart and will be sent. */
export async function enqueueOperations(
  session: Session,
  drafts: readonly OperationDraft[],
): Promise<void> {
  const recordedAt = new Date().toISOString();
  await session.runExclusive(() => {
    const firstSequence = (session.store.getState().queue.at(-1)?.sequence ?? 0) + 1;
    return saveQueueEntries(
      session,
      drafts.map((draft, index) => buildWaitingEntry(firstSequence + index, draft, recordedAt)),
    );
  });
  session.requestSync();
}

/** Queues rejected `entries` again, edited or not, with new operation ids and the same record ids. */
export async function resendQueueEntries(
  session: Session,
  entries: readonly QueueEntry[],
): Promise<void> {
  await saveQueueEntries(
    session,
    entries.map(({ sequence, operation }) =>
      buildWaitingEntry(sequence, operation, operation.recordedAt),
    ),
  );
  session.requestSync();
}
