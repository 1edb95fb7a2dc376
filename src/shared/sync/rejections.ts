import { createSelector } from '@reduxjs/toolkit';

import {
  dependsOn,
  getCreatedRecordIds,
  getRequiredRecordIds,
  type Operation,
} from '../domain/operations';
import type { Session } from '../session/Session';
import type { QueueEntry } from '../store/queue';
import { selectRejectedEntries } from '../store/selectors/queue';
import type { RootState } from '../store/store';
import { removeUploadsOfParents } from '../uploads/uploadActions';
import { removeQueueEntries, resendQueueEntries } from './queueActions';

/** A rejected entry with the later entries that were rejected for the same reason. */
export interface Rejection {
  cause: QueueEntry;
  dependents: QueueEntry[];
}

/** Done is final, so sending such an entry again cannot succeed. */
export function isForDoneOrder({ error }: QueueEntry): boolean {
  return error?.code === 'order_done';
}

function isForSameDoneOrder(entry: QueueEntry, otherEntry: QueueEntry): boolean {
  const [targetId] = getRequiredRecordIds(entry.operation);
  const [otherTargetId] = getRequiredRecordIds(otherEntry.operation);
  return isForDoneOrder(entry) && isForDoneOrder(otherEntry) && targetId === otherTargetId;
}

export function listRejectedEntries({ cause, dependents }: Rejection): QueueEntry[] {
  return [cause, ...dependents];
}

export function groupRejectedEntries(entries: readonly QueueEntry[]): Rejection[] {
  const rejections: Rejection[] = [];
  for (const entry of entries) {
    const rejection = rejections.find(
      candidate =>
        isForSameDoneOrder(entry, candidate.cause) ||
        listRejectedEntries(candidate).some(other => dependsOn(entry.operation, other.operation)),
    );
    if (rejection) {
      rejection.dependents.push(entry);
    } else {
      rejections.push({ cause: entry, dependents: [] });
    }
  }
  return rejections;
}

export const selectRejections = createSelector([selectRejectedEntries], groupRejectedEntries);

export const selectEventRejection = (state: RootState, eventId: string): Rejection | undefined =>
  selectRejections(state).find(
    ({ cause: { operation } }) =>
      operation.type === 'event.create' && operation.recordId === eventId,
  );

/** Queues the cause and its dependents again. `operation` is the cause after an edit. */
export function resendRejection(
  session: Session,
  { cause, dependents }: Rejection,
  operation: Operation = cause.operation,
): Promise<void> {
  return resendQueueEntries(session, [{ ...cause, operation }, ...dependents]);
}

/** Also removes the photos of the records that the discarded entries would have created. */
export async function discardRejection(session: Session, rejection: Rejection): Promise<void> {
  const entries = listRejectedEntries(rejection);
  const createdIds = entries.flatMap(entry => getCreatedRecordIds(entry.operation));
  await removeUploadsOfParents(session, createdIds);
  await removeQueueEntries(session, entries);
}
