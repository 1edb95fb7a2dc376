import { z } from 'zod';

import type { StepResult } from '../../../shared/api/types';
import { useFaultOffer } from '../../../shared/components/resources';
import { type FormOf, optionalLongTextRule, useSubmitForm } from '../../../shared/forms';
import { t } from '../../../shared/i18n';
import { useSession } from '../../../shared/session/SessionContext';
import { changeStep } from '../services/orderOperations';

export const OUTCOME_CHOICES = ['ok', 'not_ok', 'not_applicable', 'unmarked'] as const;

const stepSchema = z
  .object({ outcome: z.enum(OUTCOME_CHOICES), note: optionalLongTextRule })
  .refine(({ outcome, note }) => outcome !== 'not_ok' || note !== '', {
    path: ['note'],
    message: t('orderDetail.checklist.noteRequired'),
  });

export interface StepParams {
  orderId: string;
  objectId: string;
  step: StepResult;
}

export function useStepForm(
  { orderId, objectId, step }: StepParams,
  onClose: () => void,
): FormOf<typeof stepSchema> {
  const session = useSession();
  const { offerFaultEntry } = useFaultOffer();
  return useSubmitForm({
    schema: stepSchema,
    defaultValues: { outcome: step.outcome ?? 'unmarked', note: step.note },
    save: async ({ outcome: choice, note }) => {
      const outcome = choice === 'unmarked' ? null : choice;
      // An unchanged outcome is left out, so that the step keeps who marked it.
      const change = { stepId: step.id, note, ...(outcome !== step.outcome && { outcome }) };
      await changeStep(session, orderId, change);
      return change;
    },
    onSaved: ({ outcome, note }) => {
      onClose();
      if (outcome === 'not_ok') {
        offerFaultEntry({
          objectId,
          workOrderId: orderId,
          description: `${step.text} – ${note}`,
          hasFollowUp: true,
        });
      }
    },
  });
}
