import {
  type AttachmentItem,
  BYTES_PER_MEGABYTE,
  MAX_FILE_MEGABYTES,
} from '../../domain/attachments';
import { type Action, useAction } from '../../hooks/useAction';
import { buildSafeFileName } from '../../hooks/useFileSharing';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../session/SessionContext';
import { throwStorageError } from '../../store/persistence/JsonStorage';
import { loadAttachmentUri } from '../../uploads/attachmentRequests';
import { enqueueUpload } from '../../uploads/uploadActions';
import { useToast } from '..';

/** Returns the action that picks a PDF and adds it to the upload queue. */
export function useAddDocument(objectId: string): Action {
  const session = useSession();
  const { documentPicker } = usePlatform();
  const showToast = useToast();
  return useAction(async () => {
    const file = await documentPicker.chooseDocument('pdf');
    if (!file) {
      return;
    }
    if (file.byteSize > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      showToast(t('attachments.tooLarge', { megabytes: MAX_FILE_MEGABYTES }), 'error');
      return;
    }
    await enqueueUpload(session, file, {
      parentType: 'object',
      parentId: objectId,
      kind: 'document',
      isForDraft: false,
    });
    showToast(t('attachments.documentSaved'));
  });
}

/** Returns the action that opens `item` in the share sheet. A cached file needs no connection. */
export function useOpenDocument(item: AttachmentItem): Action {
  const session = useSession();
  const { sharing } = usePlatform();
  return useAction(async () => {
    const storedUri = await loadAttachmentUri(session, item, 'file');
    // The receiving app shows the file's name, and the stored file is named by its id.
    const name = buildSafeFileName(item.fileName.replace(/\.pdf$/i, ''), 'pdf');
    const uri = await session.files.saveCopy(storedUri, 'downloads', name).catch(throwStorageError);
    await sharing.shareFile({ uri, name, mediaType: 'application/pdf' }, item.fileName);
  });
}
