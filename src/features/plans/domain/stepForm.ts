import { z } from 'zod';

import type { Schemas } from '../../../shared/api/types';
import { formatOptionalDecimal } from '../../../shared/domain/decimals';
import {
  buildRequiredTextRule,
  limitOrderCheck,
  optionalDecimalRule,
  unitRule,
} from '../../../shared/forms';

export type PlanStep = Schemas['PlanStep'];

export const MAX_STEP_COUNT = 200;

const stepTextRule = buildRequiredTextRule(500);

export const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('check'), text: stepTextRule }),
  z
    .object({
      kind: z.literal('measurement'),
      text: stepTextRule,
      unit: unitRule,
      lowerLimit: optionalDecimalRule,
      upperLimit: optionalDecimalRule,
    })
    .check(limitOrderCheck),
]);

/** Fills the fields of both kinds, because the user can switch between them. */
export function buildStepInput(step: PlanStep | undefined): z.input<typeof stepSchema> {
  return {
    kind: step?.measurement ? 'measurement' : 'check',
    text: step?.text ?? '',
    unit: step?.measurement?.unit ?? '',
    lowerLimit: formatOptionalDecimal(step?.measurement?.lowerLimit),
    upperLimit: formatOptionalDecimal(step?.measurement?.upperLimit),
  };
}

export function buildPlanStep(id: string, values: z.output<typeof stepSchema>): PlanStep {
  if (values.kind === 'check') {
    return { id, text: values.text, measurement: null };
  }
  const { text, unit, lowerLimit, upperLimit } = values;
  return { id, text, measurement: { unit, lowerLimit, upperLimit } };
}
