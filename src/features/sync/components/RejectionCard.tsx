import type { ReactElement } from 'react';

import { Button, Row, Typography } from '../../../shared/components';
import type { Operation } from '../../../shared/domain/operations';
import { t } from '../../../shared/i18n';
import { formatInstant } from '../../../shared/i18n/formatDates';
import { joinDetails } from '../../../shared/i18n/formatRecords';
import { formatRejectionReason } from '../../../shared/i18n/formatRejection';
import type { Rejection } from '../../../shared/sync/rejections';
import { useOperationDescription } from '../viewmodels/useOperationDescription';
import { useRejectionViewModel } from '../viewmodels/useRejectionViewModel';
import { ContentBox } from './ContentBox';
import { NoticeCard } from './NoticeCard';

function DependentBox({ operation }: { operation: Operation }): ReactElement {
  const { title, content, details } = useOperationDescription(operation);
  return <ContentBox title={title} details={joinDetails(content, details)} />;
}

interface Props {
  rejection: Rejection;
  onEdit: (rejection: Rejection) => void;
}

export function RejectionCard({ rejection, onEdit }: Props): ReactElement {
  const { cause, dependents } = rejection;
  const { title, content, details } = useOperationDescription(cause.operation);
  const { recoveryButton, confirmDiscard } = useRejectionViewModel(rejection, onEdit);
  return (
    <NoticeCard title={title} tone="danger">
      <ContentBox
        title={content}
        details={joinDetails(details, formatInstant(cause.operation.recordedAt))}
      />
      {dependents.length > 0 && (
        <Typography variant="label" color="textSecondary">
          {t('sync.rejection.dependents', { count: dependents.length })}
        </Typography>
      )}
      {dependents.map(({ sequence, operation }) => (
        <DependentBox key={sequence} operation={operation} />
      ))}
      <Typography>{formatRejectionReason(cause.error)}</Typography>
      <Row align="stretch">
        <Button
          variant="secondary"
          label={t('sync.rejection.discard')}
          onPress={confirmDiscard.run}
        />
        <Button fill {...recoveryButton} />
      </Row>
    </NoticeCard>
  );
}
