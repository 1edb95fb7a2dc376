/** Every change of the upload queue is written to storage first and shown second. */
import { v4 as createUuid } from 'uuid';

import { type AttachmentParent, getStoredFileName, type Upload } from '../domain/attachments';
import type { PickedFile } from '../platform/PlatformAdapters';
import type { Session } from '../session/Session';
import { throwStorageError } from '../store/persistence/JsonStorage';
import { UPLOAD_PREFIX } from '../store/persistence/storedState';
import { selectUserId } from '../store/selectors/session';
import { uploadRemoved, uploadSaved } from '../store/uploads';

export async function saveUpload({ storage, store }: Session, upload: Upload): Promise<void> {
  await storage.saveValues({ [UPLOAD_PREFIX + upload.id]: upload });
  store.dispatch(uploadSaved(upload));
}

/** Once this resolves, a copy of `file` survives a restart and will be sent. */
export async function enqueueUpload(
  session: Session,
  file: PickedFile,
  values: AttachmentParent & Pick<Upload, 'kind' | 'isForDraft'>,
): Promise<void> {
  const upload: Upload = {
    ...values,
    id: createUuid(),
    fileName: file.name,
    mediaType: file.mediaType,
    byteSize: file.byteSize,
    createdBy: selectUserId(session.store.getState()),
    createdAt: new Date().toISOString(),
    error: null,
  };
  await session.files
    .saveCopy(file.uri, 'uploads', getStoredFileName(upload))
    .catch(throwStorageError);
  await saveUpload(session, upload);
  session.requestUploads();
}

export async function resendUpload(session: Session, upload: Upload): Promise<void> {
  await saveUpload(session, { ...upload, isForDraft: false, error: null });
  session.requestUploads();
}

/** Removes the entry before the file, so that no entry is ever left without its file. */
export async function removeUpload(
  { storage, store, files }: Session,
  upload: Upload,
): Promise<void> {
  await storage.removeValues([UPLOAD_PREFIX + upload.id]);
  store.dispatch(uploadRemoved(upload));
  await files.removeCopy('uploads', getStoredFileName(upload)).catch(throwStorageError);
}

export async function removeUploadsOfParents(
  session: Session,
  parentIds: readonly string[],
): Promise<void> {
  const { uploads } = session.store.getState();
  for (const upload of uploads.filter(({ parentId }) => parentIds.includes(parentId))) {
    await removeUpload(session, upload);
  }
}
