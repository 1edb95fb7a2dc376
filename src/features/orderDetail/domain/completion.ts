import type { StepResult, WorkOrder } from '../../../shared/api/types';

export interface MissingInput {
  unmarkedSteps: StepResult[];
  needsFeedbackCode: boolean;
}

/** Returns what `order` lacks for completion, or null if it can be completed. */
export function findMissingInput(order: WorkOrder): MissingInput | null {
  const unmarkedSteps = order.stepResults.filter(step => !step.done);
  const needsFeedbackCode = order.feedbackCodeId === null;
  return unmarkedSteps.length > 0 || needsFeedbackCode
    ? { unmarkedSteps, needsFeedbackCode }
    : null;
}
