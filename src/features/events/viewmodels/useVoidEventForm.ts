import { z } from 'zod';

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
  return useSubmitForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    save: payload =>
      enqueueOperations(session, [{ type: 'event.void', recordId: eventId, payload }]),
    successMessage: t('events.voiding.done'),
    onSaved: onClose,
  });
}
