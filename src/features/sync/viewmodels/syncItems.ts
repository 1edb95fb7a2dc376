import { createSelector } from '@reduxjs/toolkit';

import type { Upload } from '../../../shared/domain/attachments';
import { groupBy } from '../../../shared/domain/collections';
import { t } from '../../../shared/i18n';
import type { QueueEntry } from '../../../shared/store/queue';
import {
  selectRejectedUploads,
  selectWaitingUploads,
} from '../../../shared/store/selectors/attachments';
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
  | { type: 'rejectedUpload'; upload: Upload }
  | { type: 'waitingUpload'; upload: Upload; position: RowPosition }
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

function buildRejectionItems(rejections: Rejection[], uploads: Upload[]): SyncItem[] {
  return [
    ...rejections.map<SyncItem>(rejection => ({
      id: rejection.cause.operation.id,
      type: 'rejection',
      rejection,
    })),
    ...uploads.map<SyncItem>(upload => ({ id: upload.id, type: 'rejectedUpload', upload })),
  ];
}

function buildWaitingItems(entries: QueueEntry[], uploads: Upload[]): SyncItem[] {
  const rowCount = entries.length + uploads.length;
  return [
    ...entries.map<SyncItem>((entry, index) => ({
      id: entry.operation.id,
      type: 'waitingEntry',
      entry,
      position: getRowPosition(index, rowCount),
    })),
    ...uploads.map<SyncItem>((upload, index) => ({
      id: upload.id,
      type: 'waitingUpload',
      upload,
      position: getRowPosition(entries.length + index, rowCount),
    })),
  ];
}

/** The sections of the Sync screen as one list, which can hold hundreds of waiting entries. */
export const selectSyncItems = createSelector(
  [
    selectRejections,
    selectConflictedEntries,
    selectWaitingEntries,
    selectRejectedUploads,
    selectWaitingUploads,
  ],
  (rejections, conflictedEntries, waitingEntries, rejectedUploads, waitingUploads) => [
    ...buildSection('rejections', buildRejectionItems(rejections, rejectedUploads)),
    ...buildSection('conflicts', buildConflictItems(conflictedEntries)),
    ...buildSection('waiting', buildWaitingItems(waitingEntries, waitingUploads)),
  ],
);
