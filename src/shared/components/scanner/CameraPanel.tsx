import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { EmptyState } from '..';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

/** The viewfinder, or the reason why the camera cannot run. */
export function CameraPanel({ onRead }: { onRead: (text: string) => void }): ReactElement | null {
  const { permission, requestAccess, openSystemSettings } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="danger"
        title={t('scan.cameraFailure.title')}
        message={t('scan.cameraFailure.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  switch (permission) {
    case null:
      return null;
    case 'undetermined':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('camera.explanationTitle')}
          message={t('camera.explanation')}
          action={{ label: t('camera.continue'), onPress: requestAccess.run }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t('camera.deniedTitle')}
          message={t('scan.denied')}
          action={{ label: t('camera.openSettings'), onPress: openSystemSettings.run }}
        />
      );
    case 'granted':
      return <Viewfinder onRead={onRead} onError={() => setHasFailed(true)} />;
  }
}
