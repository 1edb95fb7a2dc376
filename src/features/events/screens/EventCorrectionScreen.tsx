import { type ReactElement, useState } from 'react';

import { Banner, MissingRecordScreen } from '../../../shared/components';
import { FormScreen } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { formatRejectionReason } from '../../../shared/i18n/formatRejection';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useAppSelector } from '../../../shared/store/hooks';
import { selectIsReplicaComplete } from '../../../shared/store/selectors/session';
import { selectEventRejection } from '../../../shared/sync/rejections';
import { EventFields } from '../components/EventFields';
import {
  type EventCorrectionParams,
  useEventCorrectionViewModel,
} from '../viewmodels/useEventCorrectionViewModel';

function EventCorrectionForm(params: EventCorrectionParams): ReactElement {
  const form = useEventCorrectionViewModel(params);
  return (
    <FormScreen
      form={form}
      title={t('events.form.correctionTitle')}
      offlineBehaviour="queued"
      submitLabel={t('sync.rejection.resend')}
    >
      <Banner tone="danger" message={formatRejectionReason(params.rejection.cause.error)} />
      <EventFields form={form} />
    </FormScreen>
  );
}

export function EventCorrectionScreen({ route }: ScreenProps<'EventCorrection'>): ReactElement {
  const { store } = useSession();
  const isReplicaComplete = useAppSelector(selectIsReplicaComplete);
  // Read once, because sending again ends the rejection while the form is still shown.
  const [rejection] = useState(() => selectEventRejection(store.getState(), route.params.eventId));
  const operation = rejection?.cause.operation;
  if (!isReplicaComplete || !rejection || operation?.type !== 'event.create') {
    return <MissingRecordScreen title={t('events.form.correctionTitle')} />;
  }
  return <EventCorrectionForm rejection={rejection} operation={operation} />;
}
