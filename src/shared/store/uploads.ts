import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Upload } from '../domain/attachments';
import { sortBy } from '../domain/collections';

export const uploadSaved = createAction<Upload>('uploads/saved');
export const uploadRemoved = createAction<Upload>('uploads/removed');

export function sortUploads(uploads: Iterable<Upload>): Upload[] {
  return sortBy(uploads, upload => upload.createdAt);
}

export function uploadsReducer(
  uploads: readonly Upload[] = [],
  action: UnknownAction,
): readonly Upload[] {
  if (uploadSaved.match(action)) {
    return sortUploads([...omitUpload(uploads, action.payload), action.payload]);
  }
  if (uploadRemoved.match(action)) {
    return omitUpload(uploads, action.payload);
  }
  return uploads;
}

function omitUpload(uploads: readonly Upload[], { id }: Upload): Upload[] {
  return uploads.filter(upload => upload.id !== id);
}
