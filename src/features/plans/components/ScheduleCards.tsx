import type { ReactElement } from 'react';

import {
  Card,
  DatePickerField,
  Icon,
  ListRow,
  OptionField,
  Row,
  RowCard,
} from '../../../shared/components';
import { BoundField, BoundTextField } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { INTERVAL_UNITS, type PlanForm, SCHEDULE_BASES } from '../domain/planForm';
import { DueDatePreview } from './DueDatePreview';

const UNIT_OPTIONS = INTERVAL_UNITS.map(value => ({ value, label: t(`plans.units.${value}`) }));

interface Props {
  form: PlanForm;
}

export function ScheduleCard({ form, planId }: Props & { planId?: string }): ReactElement {
  return (
    <Card title={t('plans.schedule')} icon="calendar-sync-outline">
      <Row gap="md" align="flex-start">
        <BoundTextField
          fill
          form={form}
          name="intervalValue"
          kind="integer"
          selectTextOnFocus
          label={t('plans.form.intervalValue')}
        />
        <BoundField
          form={form}
          name="intervalUnit"
          render={field => (
            <OptionField
              {...field}
              fill
              label={t('plans.form.intervalUnit')}
              options={UNIT_OPTIONS}
            />
          )}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <BoundField
          form={form}
          name="startDate"
          render={field => <DatePickerField {...field} fill label={t('plans.form.startDate')} />}
        />
        <BoundTextField
          fill
          form={form}
          name="leadDays"
          kind="integer"
          selectTextOnFocus
          label={t('plans.form.leadDays')}
        />
      </Row>
      <DueDatePreview form={form} planId={planId} />
    </Card>
  );
}

export function ScheduleBasisCard({ form }: Props): ReactElement {
  return (
    <BoundField
      form={form}
      name="scheduleBasis"
      render={({ value, onChange }) => (
        <RowCard title={t('plans.form.scheduleBasis')} icon="repeat">
          {SCHEDULE_BASES.map(basis => (
            <ListRow
              key={basis}
              role="radio"
              aria-checked={basis === value}
              title={t(`plans.bases.${basis}.title`)}
              subtitle={t(`plans.bases.${basis}.description`)}
              isTextComplete
              leading={
                basis === value ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" />
                )
              }
              onPress={() => onChange(basis)}
            />
          ))}
        </RowCard>
      )}
    />
  );
}
