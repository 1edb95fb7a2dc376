import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ErrorBody } from '../api/types';
import type { Operation } from '../domain/operations';

/**
 * - `waiting`: the server has not answered for it.
 * - `acknowledged`: applied, and shown from the queue until a pull has delivered its result.
 * - `rejected`: listed under "Not saved" until the user sends it again or discards it.
 * - `conflicted`: applied over another device's edit, and listed until the user dismisses it.
 */
export type QueueStatus = 'waiting' | 'acknowledged' | 'rejected' | 'conflicted';

export interface QueueEntry {
  /** Identifies the entry and orders the queue. It stays the same when the entry is sent again. */
  sequence: number;
  operation: Operation;
  status: QueueStatus;
  hasConflict: boolean;
  /** How often the server failed unexpectedly on this operation. */
  failureCount: number;
  error: ErrorBody | null;
}

export const queueEntriesSaved = createAction<readonly QueueEntry[]>('queue/entriesSaved');
export const queueEntriesRemoved = createAction<readonly QueueEntry[]>('queue/entriesRemoved');

export function queueReducer(
  entries: readonly QueueEntry[] = [],
  action: UnknownAction,
): readonly QueueEntry[] {
  if (queueEntriesSaved.match(action)) {
    return sortEntries([...omitEntries(entries, action.payload), ...action.payload]);
  }
  if (queueEntriesRemoved.match(action)) {
    return omitEntries(entries, action.payload);
  }
  return entries;
}

export function sortEntries(entries: QueueEntry[]): QueueEntry[] {
  return entries.sort((first, second) => first.sequence - second.sequence);
}

function omitEntries(
  entries: readonly QueueEntry[],
  omittedEntries: readonly QueueEntry[],
): QueueEntry[] {
  const omittedSequences = new Set(omittedEntries.map(entry => entry.sequence));
  return entries.filter(entry => !omittedSequences.has(entry.sequence));
}
