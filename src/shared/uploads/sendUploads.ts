import { ApiError } from '../api/ApiError';
import { LONG_TIMEOUT_MS } from '../api/client';
import type { Attachment, ErrorBody } from '../api/types';
import { getStoredFileName, type Upload } from '../domain/attachments';
import { t } from '../i18n';
import type { Session } from '../session/Session';
import { selectSendableUploads } from '../store/selectors/attachments';
import { selectIsOnline } from '../store/selectors/session';
import { applySavedRecord } from '../sync/recordActions';
import { deleteAttachment } from './attachmentRequests';
import { removeUpload, saveUpload } from './uploadActions';

/** The statuses for which the same request would fail again. */
const REJECTION_STATUSES = [400, 403, 404, 409, 413, 415, 422];
/** 160 kbit/s. A slower upload times out and starts again. */
const MIN_BYTES_PER_MS = 20;

/** Sends the uploads one at a time. Throws at the end if any of them has to be sent again later. */
export async function sendUploads(session: Session): Promise<void> {
  const errors: Error[] = [];
  for (const upload of selectSendableUploads(session.store.getState())) {
    if (selectIsOnline(session.store.getState()) && isQueued(session, upload)) {
      await sendUpload(session, upload).catch((error: Error) => errors.push(error));
    }
  }
  if (errors[0]) {
    throw errors[0];
  }
}

/** False if the user has removed `upload` since this run began. */
function isQueued({ store }: Session, upload: Upload): boolean {
  return store.getState().uploads.some(({ id }) => id === upload.id);
}

async function sendUpload(session: Session, upload: Upload): Promise<void> {
  const uri = await session.files.findUri('uploads', getStoredFileName(upload));
  if (uri === null) {
    const message = t('attachments.missingFile');
    return rejectUpload(session, upload, { code: 'file_missing', message, fields: {} });
  }
  try {
    // The replica already has the attachment if only the response to an earlier attempt was lost.
    const attachment =
      session.store.getState().replica.tables.attachments.get(upload.id) ??
      (await postUpload(session, upload, uri));
    if (isQueued(session, upload)) {
      applySavedRecord(session, 'attachments', attachment);
      await moveToDownloadCache(session, upload, uri);
    } else {
      await deleteAttachment(session, attachment.id);
    }
  } catch (error) {
    if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) {
      throw error;
    }
    const { code, message, fields } = error;
    await rejectUpload(session, upload, { code, message, fields });
  }
}

async function postUpload(session: Session, upload: Upload, uri: string): Promise<Attachment> {
  const form = new FormData();
  form.append('id', upload.id);
  form.append('parentType', upload.parentType);
  form.append('parentId', upload.parentId);
  const file = { uri, name: upload.fileName, mediaType: upload.mediaType };
  await session.files.appendToForm(form, 'file', file);
  return session.api.post('/attachments', {
    body: form,
    timeout: LONG_TIMEOUT_MS + Math.round(upload.byteSize / MIN_BYTES_PER_MS),
  });
}

async function moveToDownloadCache(session: Session, upload: Upload, uri: string): Promise<void> {
  // A failed copy only costs a download, and must not prevent freeing the file on full storage.
  await session.files.saveCopy(uri, 'downloads', getStoredFileName(upload)).catch(() => null);
  await removeUpload(session, upload);
}

async function rejectUpload(session: Session, upload: Upload, error: ErrorBody): Promise<void> {
  if (isQueued(session, upload)) {
    await saveUpload(session, { ...upload, error });
  }
}
