import type { ReactElement } from 'react';

import { ChipField, Typography } from '../../../shared/components';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { OUTCOME_CHOICES, type StepParams, useStepForm } from '../viewmodels/useStepForm';

const OUTCOME_OPTIONS = OUTCOME_CHOICES.map(value => ({
  value,
  label: t(`records.stepOutcomes.${value}`),
}));

export function StepSheet({
  onClose,
  ...params
}: StepParams & { onClose: () => void }): ReactElement {
  const form = useStepForm(params, onClose);
  return (
    <FormSheet
      form={form}
      title={t('orderDetail.checklist.stepTitle')}
      submitLabel={t('common.save')}
      offlineBehaviour="queued"
      onClose={onClose}
    >
      <Typography variant="cardTitle">{params.step.text}</Typography>
      <BoundField
        form={form}
        name="outcome"
        render={field => (
          <ChipField
            {...field}
            options={OUTCOME_OPTIONS}
            label={t('orderDetail.checklist.outcome')}
          />
        )}
      />
      <BoundTextField form={form} name="note" multiline label={t('orderDetail.checklist.note')} />
    </FormSheet>
  );
}
