import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '../../../shared/domain/collections';
import { t } from '../../../shared/i18n';
import type { QueueEntry } from '../../../shared/store/queue';
import {
  selectConflictedEntries,
  selectWaitingEntries,
} from '../../../shared/store/selectors/queue';
import { type Rejection, selectRejections } from '../../../shared/sync/rejections';
import { getConflictTargetId } from '../domain/conflicts';
import type { Conflict } from './useConflictViewModel';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type SyncItem = { id: string } & (
  | { type: 'heading'; title: string }
  | { type: 'rejection'; rejection: Rejection }
  | { type: 'conflict'; conflict: Conflict }
  | { type: 'waitingEntry'; entry: QueueEntry; position: RowPosition }
);

function buildSection(name: 'rejections' | 'conflicts' | 'waiting', items: SyncItem[]): SyncItem[] {
  return items.length === 0
    ? []
    : [{ id: name, type: 'heading', title: t(`sync.sections.${name}`) }, ...items];
}

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function buildConflictItems(conflictedEntries: readonly QueueEntry[]): SyncItem[] {
  return Array.from(
    groupBy(conflictedEntries, entry => getConflictTargetId(entry.operation)),
    ([targetId, entries]) => ({ id: targetId, type: 'conflict', conflict: { targetId, entries } }),
  );
}

/** The sections of the Sync screen as one list, which can hold hundreds of waiting entries. */
export const selectSyncItems = createSelector(
  [selectRejections, selectConflictedEntries, selectWaitingEntries],
  (rejections, conflictedEntries, waitingEntries) => [
    ...buildSection(
      'rejections',
      rejections.map(rejection => ({
        id: rejection.cause.operation.id,
        type: 'rejection',
        rejection,
      })),
    ),
    ...buildSection('conflicts', buildConflictItems(conflictedEntries)),
    ...buildSection(
      'waiting',
      waitingEntries.map((entry, index) => ({
        id: entry.operation.id,
        type: 'waitingEntry',
        entry,
        position: getRowPosition(index, waitingEntries.length),
      })),
    ),
  ],
);
