import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type AttachmentItem, isUpload } from '../../domain/attachments';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/formatRecords';
import { formatRejectionReason } from '../../i18n/formatRejection';
import { useAppSelector } from '../../store/hooks';
import { selectAttachmentsOfParent } from '../../store/selectors/attachments';
import { selectCanPlan } from '../../store/selectors/session';
import { IconButton, ListRow, Pill, Row, RowCard, Typography } from '..';
import { describeUploadStatus, formatByteSize } from './formatAttachments';
import { useAttachmentActions } from './useAttachmentActions';
import { useAddDocument, useOpenDocument } from './useDocumentActions';

function DocumentRow(props: { item: AttachmentItem; isReadOnly: boolean }): ReactElement {
  const { item, isReadOnly } = props;
  const openFile = useOpenDocument(item);
  const { canRemove, confirmRemoval } = useAttachmentActions(isReadOnly);
  const status = describeUploadStatus(item);
  const details = joinDetails(formatByteSize(item.byteSize), formatDay(item.createdAt));
  return (
    <Row gap="xs">
      <ListRow
        icon="file-document-outline"
        title={item.fileName}
        subtitle={openFile.isPending ? t('common.loading') : details}
        aria-busy={openFile.isPending}
        style={styles.document}
        onPress={openFile.run}
      >
        {status && (
          <Row>
            <Pill {...status} />
          </Row>
        )}
        {isUpload(item) && item.error && (
          <Typography variant="caption" color="danger">
            {formatRejectionReason(item.error)}
          </Typography>
        )}
      </ListRow>
      {canRemove(item) && (
        <IconButton
          icon="trash-can-outline"
          label={t('attachments.removal.action', { name: item.fileName })}
          onPress={() => confirmRemoval.run(item)}
        />
      )}
    </Row>
  );
}

interface Props {
  objectId: string;
  isReadOnly: boolean;
}

export function DocumentCard({ objectId, isReadOnly }: Props): ReactElement | null {
  const addFile = useAddDocument(objectId);
  const canAdd = useAppSelector(selectCanPlan) && !isReadOnly;
  const items = useAppSelector(state => selectAttachmentsOfParent(state, objectId));
  const documents = items.filter(item => item.kind === 'document');
  if (!canAdd && documents.length === 0) {
    return null;
  }
  return (
    <RowCard title={t('attachments.documents')} icon="paperclip">
      {documents.map(item => (
        <DocumentRow key={item.id} item={item} isReadOnly={isReadOnly} />
      ))}
      {canAdd && (
        <ListRow
          icon="plus"
          title={t('attachments.addDocument')}
          subtitle={documents.length === 0 ? t('attachments.noDocuments') : undefined}
          onPress={addFile.run}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
