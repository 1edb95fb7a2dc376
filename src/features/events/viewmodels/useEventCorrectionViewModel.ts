import { useState } from 'react';

import type { OperationOf } from '../../../shared/domain/operations';
import { useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { selectToday } from '../../../shared/store/selectors/session';
import { type Rejection, resendRejection } from '../../../shared/sync/rejections';
import { createDraftFromOperation } from '../domain/drafts';
import {
  buildEventPayload,
  clearDeletedChoices,
  type EventForm,
  eventSchema,
} from '../domain/eventForm';

export interface EventCorrectionParams {
  rejection: Rejection;
  operation: OperationOf<'event.create'>;
}

export function useEventCorrectionViewModel({
  rejection,
  operation,
}: EventCorrectionParams): EventForm {
  const session = useSession();
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() => {
    const state = session.store.getState();
    const draft = createDraftFromOperation(operation, selectToday(state));
    return clearDeletedChoices(draft, state.replica.tables);
  });
  return useSubmitForm({
    schema: eventSchema,
    defaultValues,
    save: values =>
      resendRejection(session, rejection, { ...operation, payload: buildEventPayload(values) }),
    successMessage: t('sync.rejection.resent'),
    onSaved: navigation.goBack,
  });
}
