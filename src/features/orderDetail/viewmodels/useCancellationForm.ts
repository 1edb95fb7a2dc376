import { z } from 'zod';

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

  return useSubmitForm({
    schema: cancellationSchema,
    defaultValues: { note: '' },
    save: values => cancelOrder(session, orderId, values),
    successMessage: t('orderDetail.cancellation.done'),
    onSaved: onClose,
  });
}
