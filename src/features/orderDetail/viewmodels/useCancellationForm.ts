import { z } from 'zod';

import { useToast } from '../../../shared/components';
import { type FormOf, longTextRule, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { cancelOrder } from '../services/orderOperations';

const cancellationSchema = z.object({ note: longTextRule });

export function useCancellationForm(
  orderId: string,
  onClose: () => void,
): FormOf<typeof cancellationSchema> {
  const session = useSession();
  const showToast = useToast();
  return useSubmitForm({
    schema: cancellationSchema,
    defaultValues: { note: '' },
    save: values => cancelOrder(session, orderId, values),
    onSaved: () => {
      showToast(t('orderDetail.cancellation.done'));
      onClose();
    },
  });
}
