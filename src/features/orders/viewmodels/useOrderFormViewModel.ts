import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useToast } from '../../../shared/components';
import { WORK_KINDS } from '../../../shared/components/records/options';
import {
  type FormOf,
  nameRule,
  optionalLongTextRule,
  requiredChoiceRule,
  useSubmitForm,
} from '../../../shared/forms';
import { useRecordCreation } from '../../../shared/hooks/useRecordCreation';
import { t } from '../../../shared/i18n';
import { formatOrderNumber } from '../../../shared/i18n/formatRecords';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation/routes';
import { updateOrder } from '../../../shared/session/orderRequests';
import { useAppSelector, useRecord } from '../../../shared/store/hooks';
import { selectToday } from '../../../shared/store/selectors/session';
import { createOrder } from '../services/orderRequests';

const orderSchema = z.object({
  objectId: requiredChoiceRule,
  title: nameRule,
  kind: z.enum(WORK_KINDS),
  description: optionalLongTextRule,
  dueDate: z.string(),
  assigneeId: z.string().nullable(),
});

interface OrderFormViewModel {
  form: FormOf<typeof orderSchema>;
  objectCode: string | undefined;
}

export function useOrderFormViewModel({ objectId }: RouteParams['OrderForm']): OrderFormViewModel {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const addOrder = useRecordCreation(createOrder, updateOrder);
  const form = useSubmitForm({
    schema: orderSchema,
    defaultValues: {
      objectId: objectId ?? null,
      title: '',
      kind: 'maintenance',
      description: '',
      dueDate: useAppSelector(selectToday),
      assigneeId: null,
    },
    save: values => addOrder(values, values.objectId),
    onSaved: order => {
      showToast(t('orders.form.saved', { number: formatOrderNumber(order) }));
      navigation.goBack();
    },
  });
  const object = useRecord('objects', useWatch({ control: form.control, name: 'objectId' }));
  return { form, objectCode: object?.code };
}
