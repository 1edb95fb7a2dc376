import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  Banner,
  BottomBar,
  Column,
  Icon,
  IconButton,
  Pill,
  Row,
  Typography,
} from '../../../shared/components';
import {
  describeUploadStatus,
  useAttachmentActions,
  useAttachmentUri,
} from '../../../shared/components/attachments';
import { type AttachmentItem, isUpload } from '../../../shared/domain/attachments';
import { t } from '../../../shared/i18n';
import { describeError } from '../../../shared/i18n/errors';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { formatRejectionReason } from '../../../shared/i18n/formatRejection';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectIsOnline } from '../../../shared/store/selectors/session';
import { type IndexStep, useZoomGesture } from '../viewmodels/useZoomGesture';

function LoadFailureBanner(props: { error: Error; onRetry: () => void }): ReactElement {
  return useAppSelector(selectIsOnline) ? (
    <Banner
      tone="danger"
      message={describeError(props.error)}
      action={{ label: t('common.retry'), onPress: props.onRetry }}
    />
  ) : (
    <Banner icon="cloud-off-outline" message={t('attachments.viewer.offline')} />
  );
}

function PhotoCaption({ photo }: { photo: AttachmentItem }): ReactElement {
  const author = useRecord('users', photo.createdBy);
  const { resend } = useAttachmentActions();
  const status = describeUploadStatus(photo);
  return (
    <>
      {isUpload(photo) && photo.error && (
        <Banner
          tone="danger"
          message={formatRejectionReason(photo.error)}
          action={{ label: t('attachments.resend'), onPress: () => resend.run(photo) }}
        />
      )}
      <Row wrap justify="center">
        <Typography variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(author?.displayName, formatInstant(photo.createdAt))}
        </Typography>
        {status && <Pill {...status} />}
      </Row>
    </>
  );
}

interface Props {
  photo: AttachmentItem;
  label: string;
  hasOtherPhotos: boolean;
  onStep: (step: IndexStep) => void;
}

/** One zoomable photo with its controls. The thumbnail shows until the full-size file has loaded. */
export function PhotoPage({ photo, label, hasOtherPhotos, onStep }: Props): ReactElement {
  const file = useAttachmentUri(photo, 'file');
  const thumbnail = useAttachmentUri(photo, 'thumbnail');
  const { gesture, animatedStyle, measureViewport, toggleZoom } = useZoomGesture(onStep);
  const uri = file.uri ?? thumbnail.uri;
  return (
    <Column fill>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport} onLayout={measureViewport}>
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
            {!!uri && (
              <Image
                accessible
                aria-label={label}
                source={{ uri }}
                resizeMode="contain"
                // Android would otherwise decode at the view's size, which blurs the zoomed photo.
                resizeMethod="none"
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
          {!file.uri && !file.error && (
            <ActivityIndicator aria-label={t('common.loading')} size="large" />
          )}
          {!uri && file.error && <Icon name="image-off-outline" size={64} />}
        </View>
      </GestureDetector>
      <BottomBar>
        {file.error && <LoadFailureBanner error={file.error} onRetry={file.reload} />}
        <PhotoCaption photo={photo} />
        <Row gap="xxl" justify="center">
          {hasOtherPhotos && (
            <IconButton
              variant="outlined"
              icon="chevron-left"
              label={t('attachments.viewer.previous')}
              onPress={() => onStep(-1)}
            />
          )}
          <IconButton
            variant="outlined"
            icon="magnify-plus-outline"
            label={t('attachments.viewer.zoom')}
            onPress={toggleZoom}
          />
          {hasOtherPhotos && (
            <IconButton
              variant="outlined"
              icon="chevron-right"
              label={t('attachments.viewer.next')}
              onPress={() => onStep(1)}
            />
          )}
        </Row>
      </BottomBar>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
