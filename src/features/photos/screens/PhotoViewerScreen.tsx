import type { ReactElement } from 'react';

import { FlatHeader, IconButton, Screen } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { RouteParams, ScreenProps } from '../../../shared/navigation/routes';
import { darkTheme, ThemeContext } from '../../../shared/theme';
import { PhotoPage } from '../components/PhotoPage';
import { usePhotoViewerViewModel } from '../viewmodels/usePhotoViewerViewModel';

function ViewerContent(params: RouteParams['PhotoViewer']): ReactElement | null {
  const viewer = usePhotoViewerViewModel(params);
  if (!viewer) {
    return null;
  }
  const { photo, photoIndex, photoCount, showAdjacentPhoto, confirmRemoval } = viewer;
  const title = t('attachments.photoPosition', { position: photoIndex + 1, total: photoCount });
  return (
    <>
      <FlatHeader
        title={title}
        leaveAction="close"
        accessory={
          confirmRemoval && (
            <IconButton
              variant="outlined"
              icon="trash-can-outline"
              color="danger"
              label={t('attachments.viewer.remove')}
              onPress={confirmRemoval}
            />
          )
        }
      />
      <PhotoPage
        key={photo.id}
        photo={photo}
        label={title}
        hasOtherPhotos={photoCount > 1}
        onStep={showAdjacentPhoto}
      />
    </>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <ThemeContext value={darkTheme}>
      <Screen>
        <ViewerContent {...route.params} />
      </Screen>
    </ThemeContext>
  );
}
