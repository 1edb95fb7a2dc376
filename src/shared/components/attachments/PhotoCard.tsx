import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUpload } from '../../domain/attachments';
import { t } from '../../i18n';
import { formatRejectionReason } from '../../i18n/formatRejection';
import { useAppSelector } from '../../store/hooks';
import { selectAttachmentsOfParent } from '../../store/selectors/attachments';
import { spacing } from '../../theme';
import { Banner, Button, Card, Row } from '..';
import { PhotoThumbnail } from './PhotoThumbnail';
import { type PhotoTarget, usePhotoCapture } from './usePhotoCapture';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-plus-outline' },
  { source: 'library', icon: 'image-plus-outline' },
] as const;

interface Props extends PhotoTarget {
  isReadOnly?: boolean;
}

export function PhotoCard({ isReadOnly = false, ...target }: Props): ReactElement | null {
  const addPhotos = usePhotoCapture(target);
  const items = useAppSelector(state => selectAttachmentsOfParent(state, target.parentId));
  const photos = items.filter(item => item.kind === 'photo');
  if (isReadOnly && photos.length === 0) {
    return null;
  }
  return (
    <Card title={t('attachments.photos')} icon="image-multiple-outline">
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoThumbnail
                photo={photo}
                label={t('attachments.photoPosition', {
                  position: index + 1,
                  total: photos.length,
                })}
                isReadOnly={isReadOnly}
              />
            </View>
          ))}
        </View>
      )}
      {photos.map(
        (photo, index) =>
          isUpload(photo) &&
          photo.error && (
            <Banner
              key={photo.id}
              tone="danger"
              title={t('attachments.photoRejected', { position: index + 1 })}
              message={formatRejectionReason(photo.error)}
            />
          ),
      )}
      {!isReadOnly && (
        <Row wrap>
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <View key={source} style={styles.sourceButton}>
              <Button
                variant="secondary"
                icon={icon}
                label={t(`attachments.sources.${source}`)}
                onPress={() => addPhotos.run(source)}
              />
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  sourceButton: { flexGrow: 1 },
  cell: { width: '33.33%', padding: spacing.xs },
});
