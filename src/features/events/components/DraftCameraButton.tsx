import type { ReactElement } from 'react';

import { IconButton } from '../../../shared/components';
import { usePhotoCapture } from '../../../shared/components/attachments/usePhotoCapture';
import { t } from '../../../shared/i18n';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectAttachmentsOfParent } from '../../../shared/store/selectors/attachments';

/** Its badge confirms a new photo, because the photo card is usually scrolled out of view. */
export function DraftCameraButton({ eventId }: { eventId: string }): ReactElement {
  const addPhotos = usePhotoCapture({ parentType: 'event', parentId: eventId, isForDraft: true });
  const photoCount = useAppSelector(state => selectAttachmentsOfParent(state, eventId).length);
  return (
    <IconButton
      variant="outlined"
      icon="camera-outline"
      label={t('events.form.takePhoto', { count: photoCount })}
      badgeTone={photoCount > 0 ? 'success' : undefined}
      onPress={() => addPhotos.run('camera')}
    />
  );
}
