import { type AttachmentItem, isUpload, type Upload } from '../../domain/attachments';
import { type Action, useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useSession } from '../../session/SessionContext';
import { useAppSelector } from '../../store/hooks';
import { selectCanPlan, selectUserId } from '../../store/selectors/session';
import { deleteAttachment } from '../../uploads/attachmentRequests';
import { removeUpload, resendUpload } from '../../uploads/uploadActions';
import { useConfirmation, useToast } from '..';

interface AttachmentActions {
  canRemove: (item: AttachmentItem) => boolean;
  confirmRemoval: Action<[AttachmentItem]>;
  resend: Action<[Upload]>;
}

/** With `isReadOnly`, only files that the server does not have yet can be removed. */
export function useAttachmentActions(isReadOnly = false): AttachmentActions {
  const session = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const canPlan = useAppSelector(selectCanPlan);
  const userId = useAppSelector(selectUserId);

  const confirmRemoval = useAction(async (item: AttachmentItem) => {
    const isConfirmed = await askConfirmation({
      title: t(`attachments.removal.${item.kind}`),
      message: t(`attachments.removal.${isUpload(item) ? 'uploadMessage' : 'attachmentMessage'}`),
      confirmLabel: t('attachments.removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // An upload may have finished while the confirmation was open.
    const { uploads, replica } = session.store.getState();
    const upload = uploads.find(({ id }) => id === item.id);
    if (upload) {
      await removeUpload(session, upload);
    }
    if (replica.tables.attachments.has(item.id)) {
      await deleteAttachment(session, item.id);
    }
    showToast(t('attachments.removal.done'));
  });

  return {
    canRemove: item => isUpload(item) || (!isReadOnly && (canPlan || item.createdBy === userId)),
    confirmRemoval,
    resend: useAction((upload: Upload) => resendUpload(session, upload)),
  };
}
