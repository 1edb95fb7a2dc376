import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { AttachmentItem } from '../../domain/attachments';
import { joinDetails } from '../../i18n/formatRecords';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles, radius, spacing } from '../../theme';
import { Icon, IconTile, Touchable } from '..';
import { describeUploadStatus } from './formatAttachments';
import { useAttachmentUri } from './useAttachmentUri';

interface Props {
  photo: AttachmentItem;
  /** The accessible name, without the upload status. */
  label: string;
  isReadOnly?: boolean;
}

/** A square as wide as its parent, which opens the viewer. */
export function PhotoThumbnail({ photo, label, isReadOnly = false }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { uri, error } = useAttachmentUri(photo, 'thumbnail');
  const status = describeUploadStatus(photo);
  const viewerParams = { parentId: photo.parentId, photoId: photo.id, isReadOnly };
  return (
    <Touchable
      aria-label={joinDetails(label, status?.label)}
      style={styles.tile}
      onPress={() => navigation.navigate('PhotoViewer', viewerParams)}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={error ? 'image-off-outline' : 'image-outline'} size={28} />
      )}
      {status && (
        <View style={styles.badge}>
          <IconTile icon={status.icon} tone={status.tone} size={30} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInset,
  },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
