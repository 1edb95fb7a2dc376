import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getCreatedRecordIds, getRequiredRecordIds, type Operation } from '../../domain/operations';
import type { QueueEntry, QueueStatus } from '../queue';
import type { RootState } from '../store';

const selectQueue = (state: RootState): readonly QueueEntry[] => state.queue;

function createEntrySelector(status: QueueStatus): (state: RootState) => QueueEntry[] {
  return createSelector([selectQueue], entries => entries.filter(entry => entry.status === status));
}

export const selectWaitingEntries = createEntrySelector('waiting');
export const selectAcknowledgedEntries = createEntrySelector('acknowledged');
export const selectRejectedEntries = createEntrySelector('rejected');
export const selectConflictedEntries = createEntrySelector('conflicted');

/**
 * Selects the operations that screens show on top of the replica and whose type matches
 * `typePattern`. The list keeps its identity while other operations are added or removed.
 */
export function createOperationSelector(typePattern: RegExp): (state: RootState) => Operation[] {
  return createSelector(
    [selectQueue],
    entries =>
      entries
        .filter(({ status }) => status === 'waiting' || status === 'acknowledged')
        .map(({ operation }) => operation)
        .filter(({ type }) => typePattern.test(type)),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

/** The ids of the orders, events and resources that have a change waiting to sync. */
export const selectWaitingRecordIds = createSelector(
  [selectWaitingEntries],
  (entries): ReadonlySet<string> =>
    new Set(
      entries.flatMap(({ operation }) => [
        ...getCreatedRecordIds(operation),
        ...getRequiredRecordIds(operation),
      ]),
    ),
);
