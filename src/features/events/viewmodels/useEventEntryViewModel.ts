import { useWatch } from 'react-hook-form';

import { describeLimitFault, useFaultOffer } from '../../../shared/components/resources';
import { isOutOfLimit } from '../../../shared/domain/decimals';
import { useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/session/SessionContext';
import { useRecord } from '../../../shared/store/hooks';
import { enqueueOperations } from '../../../shared/sync/queueActions';
import { discardRejection, selectRejections } from '../../../shared/sync/rejections';
import {
  buildEventOperations,
  type EventForm,
  eventSchema,
  type EventValues,
} from '../domain/eventForm';
import { useDraftAutosave } from './useDraftAutosave';
import type { OpenedDraft } from './useDraftSelection';
import { useEventDrafts } from './useEventDrafts';

interface EventEntryViewModel {
  form: EventForm;
  objectCode: string | undefined;
  discardDraft: () => void;
}

export function useEventEntryViewModel(openedDraft: OpenedDraft): EventEntryViewModel {
  const { initialDraft } = openedDraft;
  const session = useSession();
  const navigation = useAppNavigation();
  const { offerFaultEntry } = useFaultOffer();
  const { removeDraft, discardDraft } = useEventDrafts();

  function offerFaultForReadings({ type, objectId, workOrderId, resources }: EventValues): void {
    const findings = resources
      .map(resource => resource.values)
      .filter(values => values.kind === 'measurement')
      .filter(measurement => isOutOfLimit(measurement.measuredValue, measurement))
      .map(describeLimitFault);
    if (type !== 'fault' && findings.length > 0) {
      offerFaultEntry({
        objectId,
        workOrderId: workOrderId ?? undefined,
        description: findings.join('\n'),
      });
    }
  }

  async function saveEvent(values: EventValues): Promise<EventValues> {
    await enqueueOperations(session, buildEventOperations(values));
    const replacedRejection = selectRejections(session.store.getState()).find(
      ({ cause }) => cause.operation.id === values.id,
    );
    if (replacedRejection) {
      await discardRejection(session, replacedRejection);
    }
    return values;
  }

  const form = useSubmitForm({
    schema: eventSchema,
    defaultValues: initialDraft,
    save: saveEvent,
    successMessage: t('events.form.saved'),
    onSaved: values => {
      removeDraft(values.id);
      navigation.goBack();
      offerFaultForReadings(values);
    },
  });
  useDraftAutosave(form, openedDraft);

  const object = useRecord('objects', useWatch({ control: form.control, name: 'objectId' }));
  return { form, objectCode: object?.code, discardDraft: () => discardDraft.run(initialDraft.id) };
}
