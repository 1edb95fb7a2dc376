import type { Attachment } from '../api/types';
import { getStoredFileName } from '../domain/attachments';
import type { Session } from '../session/Session';
import { throwStorageError } from '../store/persistence/JsonStorage';
import { applyDeletedRecord } from '../sync/recordActions';

export type FileVariant = 'file' | 'thumbnail';

/** Resolves to a local URI, after a download if needed. A full-size file serves as a thumbnail. */
export async function loadAttachmentUri(
  { api, files }: Session,
  item: Pick<Attachment, 'id' | 'kind'>,
  variant: FileVariant,
): Promise<string> {
  const fullSizeName = getStoredFileName(item);
  const name = variant === 'file' ? fullSizeName : `thumbnail-${fullSizeName}`;
  const storedUri =
    (await files.findUri('downloads', name)) ??
    (await files.findUri('uploads', fullSizeName)) ??
    (await files.findUri('downloads', fullSizeName));
  if (storedUri !== null) {
    return storedUri;
  }
  const download = await api.download('get', `/attachments/{id}/${variant}`, {
    path: { id: item.id },
  });
  return (await files.saveDownload({ ...download, name }).catch(throwStorageError)).uri;
}

export async function deleteAttachment(session: Session, id: string): Promise<void> {
  await session.api.delete('/attachments/{id}', { path: { id } });
  applyDeletedRecord(session, 'attachments', id);
}
