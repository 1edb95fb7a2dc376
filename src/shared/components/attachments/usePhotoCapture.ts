import type { AttachmentParent } from '../../domain/attachments';
import { type Action, useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import type { PhotoSource } from '../../platform/PhotoPicker';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../session/SessionContext';
import { enqueueUpload } from '../../uploads/uploadActions';
import { useConfirmation, useToast } from '..';

export interface PhotoTarget extends AttachmentParent {
  /** Set if `parentId` is an unsaved event. Its photos are sent only after it is saved. */
  isForDraft?: boolean;
}

/** Returns the action that picks photos and adds them to the upload queue. */
export function usePhotoCapture({
  parentType,
  parentId,
  isForDraft = false,
}: PhotoTarget): Action<[PhotoSource]> {
  const session = useSession();
  const { camera, photoPicker } = usePlatform();
  const showToast = useToast();
  const askConfirmation = useConfirmation();

  async function offerPermissionSettings(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('camera.deniedTitle'),
      message: t('attachments.cameraDenied'),
      confirmLabel: t('camera.openSettings'),
    });
    if (isConfirmed) {
      await camera.openPermissionSettings();
    }
  }

  async function obtainCameraAccess(): Promise<boolean> {
    const permission = await camera.getPermission();
    if (permission === 'undetermined') {
      const isConfirmed = await askConfirmation({
        title: t('camera.explanationTitle'),
        message: t('camera.explanation'),
        confirmLabel: t('camera.continue'),
      });
      return isConfirmed && (await camera.requestPermission()) === 'granted';
    }
    if (permission === 'denied') {
      await offerPermissionSettings();
    }
    return permission === 'granted';
  }

  return useAction(async (source: PhotoSource) => {
    if (source === 'camera' && !(await obtainCameraAccess())) {
      return;
    }
    const photos = await photoPicker.pickPhotos(source);
    for (const photo of photos) {
      await enqueueUpload(session, photo, { parentType, parentId, isForDraft, kind: 'photo' });
    }
    if (photos.length > 0 && !isForDraft) {
      showToast(t('attachments.photosSaved', { count: photos.length }));
    }
  });
}
