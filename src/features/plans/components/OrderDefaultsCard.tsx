import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, ChipField } from '../../../shared/components';
import { UserField } from '../../../shared/components/records/UserPicker';
import { BoundField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { includesOutput, OUTPUTS, type PlanForm } from '../domain/planForm';
import { PresetField } from './PresetField';

const OUTPUT_OPTIONS = OUTPUTS.map(value => ({ value, label: t(`plans.outputs.${value}.label`) }));

/** Who gets each generated order, and whether it is printed or sent. */
export function OrderDefaultsCard({ form }: { form: PlanForm }): ReactElement {
  const output = useWatch({ control: form.control, name: 'output' });
  return (
    <Card title={t('plans.newOrders')} icon="clipboard-text-outline">
      <BoundField
        form={form}
        name="defaultAssigneeId"
        render={field => <UserField {...field} isClearable label={t('plans.form.assignee')} />}
      />
      <BoundField
        form={form}
        name="output"
        render={field => (
          <ChipField
            {...field}
            label={t('plans.form.output')}
            hint={t(`plans.outputs.${output}.description`)}
            options={OUTPUT_OPTIONS}
            onChange={value => {
              field.onChange(value);
              form.clearErrors('recipientGroupId');
            }}
          />
        )}
      />
      {includesOutput(output, 'email') && (
        <BoundField
          form={form}
          name="recipientGroupId"
          render={field => <PresetField {...field} table="recipients" />}
        />
      )}
      {includesOutput(output, 'print') && (
        <BoundField
          form={form}
          name="printerId"
          render={field => <PresetField {...field} table="printers" />}
        />
      )}
    </Card>
  );
}
