import { v4 as createUuid } from 'uuid';

import { type FormOf, useSubmitForm } from '../../../shared/forms';
import { type Action, useAction } from '../../../shared/hooks/useAction';
import { buildPlanStep, buildStepInput, type PlanStep, stepSchema } from '../domain/stepForm';

export interface StepFormParams {
  /** The step to edit. Without it the form adds a step. */
  step?: PlanStep;
  onSave: (step: PlanStep) => void;
  onClose: () => void;
}

interface StepFormViewModel {
  form: FormOf<typeof stepSchema>;
  /** Adds the step and empties the form for the next one. */
  saveAndReset: Action;
}

export function useStepFormViewModel({ step, onSave, onClose }: StepFormParams): StepFormViewModel {
  const form = useSubmitForm({
    schema: stepSchema,
    defaultValues: buildStepInput(step),
    save: async values => onSave(buildPlanStep(step?.id ?? createUuid(), values)),
    onSaved: onClose,
  });
  const saveAndReset = useAction(() =>
    form.handleSubmit(values => {
      onSave(buildPlanStep(createUuid(), values));
      form.reset(undefined, { keepFieldsRef: true });
      form.setFocus('text');
    })(),
  );
  return { form, saveAndReset };
}
