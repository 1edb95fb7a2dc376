import type { ReactElement } from 'react';

import type { AttachmentParent } from '../../domain/attachments';
import { t } from '../../i18n';
import { IconButton } from '..';
import { usePhotoCapture } from './usePhotoCapture';

export function AddPhotoButton(parent: AttachmentParent): ReactElement {
  const addPhotos = usePhotoCapture(parent);
  return (
    <IconButton
      variant="outlined"
      icon="camera-outline"
      label={t('attachments.takePhoto')}
      onPress={() => addPhotos.run('camera')}
    />
  );
}
