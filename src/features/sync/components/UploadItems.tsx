import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CardSegment,
  Column,
  Icon,
  ListRow,
  Row,
  Typography,
} from '../../../shared/components';
import { PhotoThumbnail, useAttachmentActions } from '../../../shared/components/attachments';
import type { Upload } from '../../../shared/domain/attachments';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { formatRejectionReason } from '../../../shared/i18n/formatRejection';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectUploadTitle } from '../viewmodels/describeUpload';
import type { RowPosition } from '../viewmodels/syncItems';
import { NoticeCard } from './NoticeCard';

export function WaitingUploadRow(props: { upload: Upload; position: RowPosition }): ReactElement {
  const { upload, position } = props;
  const title = useAppSelector(state => selectUploadTitle(state, upload));
  return (
    <CardSegment {...position}>
      <ListRow
        icon={upload.kind === 'photo' ? 'image-outline' : 'file-document-outline'}
        title={title}
        subtitle={formatInstant(upload.createdAt)}
        trailing={<Icon name="cloud-upload-outline" />}
      />
    </CardSegment>
  );
}

export function RejectedUploadCard({ upload }: { upload: Upload }): ReactElement {
  const title = useAppSelector(state => selectUploadTitle(state, upload));
  const { confirmRemoval, resend } = useAttachmentActions();
  return (
    <NoticeCard title={title} tone="danger">
      <Row gap="md">
        {upload.kind === 'photo' && (
          <View style={styles.thumbnail}>
            <PhotoThumbnail key={upload.id} photo={upload} label={t('attachments.photo')} />
          </View>
        )}
        <Column fill>
          <Typography>{formatRejectionReason(upload.error)}</Typography>
          <Typography variant="caption" color="textSecondary">
            {formatInstant(upload.createdAt)}
          </Typography>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          variant="secondary"
          label={t('attachments.discard')}
          onPress={() => confirmRemoval.run(upload)}
        />
        <Button fill label={t('attachments.resend')} onPress={() => resend.run(upload)} />
      </Row>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80 },
});
