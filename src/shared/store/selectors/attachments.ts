import { createSelector } from '@reduxjs/toolkit';

import type { AttachmentItem, Upload } from '../../domain/attachments';
import { groupBy, sortBy } from '../../domain/collections';
import { getCreatedRecordIds } from '../../domain/operations';
import type { QueueEntry } from '../queue';
import type { RootState } from '../store';
import { selectRejectedEntries, selectWaitingEntries } from './queue';

const selectUploads = (state: RootState): readonly Upload[] => state.uploads;

function collectCreatedRecordIds(entries: readonly QueueEntry[]): Set<string> {
  return new Set(entries.flatMap(entry => getCreatedRecordIds(entry.operation)));
}

export const selectRejectedUploads = createSelector([selectUploads], uploads =>
  uploads.filter(upload => upload.error !== null),
);

/** Excludes the photos of events that are still drafts. */
export const selectWaitingUploads = createSelector(
  [
    selectUploads,
    (state: RootState) => state.queue,
    (state: RootState) => state.replica.tables.events,
  ],
  (uploads, queue, events) => {
    const queuedIds = collectCreatedRecordIds(queue);
    return uploads.filter(
      ({ error, isForDraft, parentId }) =>
        error === null && (!isForDraft || queuedIds.has(parentId) || events.has(parentId)),
    );
  },
);

/** The waiting uploads whose parent the server already has. */
export const selectSendableUploads = createSelector(
  [selectWaitingUploads, selectWaitingEntries, selectRejectedEntries],
  (uploads, waitingEntries, rejectedEntries) => {
    const unsentIds = collectCreatedRecordIds([...waitingEntries, ...rejectedEntries]);
    return uploads.filter(upload => !unsentIds.has(upload.parentId));
  },
);

const selectAttachmentsByParent = createSelector(
  [(state: RootState) => state.replica.tables.attachments],
  attachments => groupBy(attachments.values(), attachment => attachment.parentId),
);

/** The confirmed attachments of a record, oldest first, followed by its uploads. */
export const selectAttachmentsOfParent = createSelector(
  [selectAttachmentsByParent, selectUploads, (_state: RootState, parentId: string) => parentId],
  (attachmentsByParent, uploads, parentId): AttachmentItem[] => {
    const attachments = sortBy(attachmentsByParent.get(parentId) ?? [], row => row.createdAt);
    const confirmedIds = new Set(attachments.map(attachment => attachment.id));
    return [
      ...attachments,
      ...uploads.filter(upload => upload.parentId === parentId && !confirmedIds.has(upload.id)),
    ];
  },
);
