import { z } from 'zod';

import { useToast } from '../../../shared/components';
import { type FormOf, longTextRule, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { enqueueOperations } from '../../../shared/sync/queueActions';

const voidSchema = z.object({ reason: longTextRule });

export interface VoidEventParams {
  eventId: string;
  onClose: () => void;
}

export function useVoidEventForm({ eventId, onClose }: VoidEventParams): FormOf<typeof voidSchema> {
  const session = useSession();
  const showToast = useToast();
  return useSubmitForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    save: payload =>
      enqueueOperations(session, [{ type: 'event.void', recordId: eventId, payload }]),
    onSaved: () => {
      showToast(t('events.voiding.done'));
      onClose();
    },
  });
}
