import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Row, SegmentedControl } from '../../../shared/components';
import { BoundField, BoundTextField, FormSheet } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { MAX_STEP_COUNT } from '../domain/stepForm';
import { type StepFormParams, useStepFormViewModel } from '../viewmodels/useStepFormViewModel';

const KIND_OPTIONS = (['check', 'measurement'] as const).map(value => ({
  value,
  label: t(`plans.step.kinds.${value}`),
}));
const LIMIT_NAMES = ['lowerLimit', 'upperLimit'] as const;

interface Props extends StepFormParams {
  /** Counts from 1. */
  stepNumber: number;
}

export function StepFormSheet({ stepNumber, ...params }: Props): ReactElement {
  const { form, saveAndReset } = useStepFormViewModel(params);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const canAddAnother = !params.step && stepNumber < MAX_STEP_COUNT;
  return (
    <FormSheet
      form={form}
      title={t('plans.step.title', { stepNumber })}
      submitLabel={t('plans.step.submit')}
      onClose={params.onClose}
      alternativeButton={
        canAddAnother && (
          <Button
            variant="secondary"
            label={t('plans.step.addAnother')}
            onPress={saveAndReset.run}
          />
        )
      }
    >
      <BoundField
        form={form}
        name="kind"
        render={field => <SegmentedControl {...field} options={KIND_OPTIONS} />}
      />
      <BoundTextField
        form={form}
        name="text"
        nextName={kind === 'measurement' ? 'unit' : undefined}
        submitsOnReturn
        label={t(`plans.step.textLabels.${kind}`)}
      />
      {kind === 'measurement' && (
        <>
          <BoundTextField
            form={form}
            name="unit"
            nextName="lowerLimit"
            kind="unit"
            label={t('resources.form.unit')}
          />
          <Row gap="md" align="flex-start">
            {LIMIT_NAMES.map((name, index) => (
              <BoundTextField
                key={name}
                fill
                form={form}
                name={name}
                nextName={LIMIT_NAMES[index + 1]}
                kind="signedDecimal"
                label={t(`resources.form.${name}`)}
                placeholder={t('resources.form.optional')}
              />
            ))}
          </Row>
        </>
      )}
    </FormSheet>
  );
}
