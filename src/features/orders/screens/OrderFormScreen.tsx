import type { ReactElement } from 'react';

import { Card, DatePickerField, SegmentedControl } from '../../../shared/components';
import { ObjectField } from '../../../shared/components/records/ObjectPicker';
import { WORK_KIND_OPTIONS } from '../../../shared/components/records/options';
import { UserField } from '../../../shared/components/records/UserPicker';
import { BoundField, BoundTextField, FormScreen } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOrderFormViewModel } from '../viewmodels/useOrderFormViewModel';

export function OrderFormScreen({ route }: ScreenProps<'OrderForm'>): ReactElement {
  const { form, objectCode } = useOrderFormViewModel(route.params);
  return (
    <FormScreen
      form={form}
      title={t('orders.form.title')}
      badge={objectCode}
      submitLabel={t('orders.form.submit')}
    >
      <Card title={t('orders.form.work')} icon="clipboard-text-outline">
        <BoundField
          form={form}
          name="objectId"
          render={field => <ObjectField {...field} label={t('records.object')} />}
        />
        <BoundTextField
          form={form}
          name="title"
          nextName="description"
          label={t('orders.form.orderTitle')}
        />
        <BoundField
          form={form}
          name="kind"
          render={field => <SegmentedControl {...field} options={WORK_KIND_OPTIONS} />}
        />
        <BoundTextField
          form={form}
          name="description"
          multiline
          label={t('orders.form.description')}
        />
      </Card>
      <Card title={t('orders.form.schedule')} icon="calendar-clock-outline">
        <BoundField
          form={form}
          name="dueDate"
          render={field => <DatePickerField {...field} label={t('orders.form.dueDate')} />}
        />
        <BoundField
          form={form}
          name="assigneeId"
          render={field => <UserField {...field} isClearable label={t('records.assignee')} />}
        />
      </Card>
    </FormScreen>
  );
}
