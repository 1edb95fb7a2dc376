import { z } from 'zod';

import type { MaintenancePlan } from '../../../shared/api/types';
import { WORK_KINDS } from '../../../shared/components/records/options';
import { buildIntegerRule, type FormOf, nameRule, requiredChoiceRule } from '../../../shared/forms';
import type { PlanStep } from './stepForm';

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export const SCHEDULE_BASES = ['due_date', 'completion_date'] as const;
export const OUTPUTS = ['none', 'print', 'email', 'both'] as const;

export const intervalValueRule = buildIntegerRule(1, 999);
export const leadDaysRule = buildIntegerRule(0, 90);

export function includesOutput(
  output: MaintenancePlan['output'],
  channel: 'print' | 'email',
): boolean {
  return output === channel || output === 'both';
}

export const planSchema = z
  .object({
    objectId: requiredChoiceRule,
    title: nameRule,
    kind: z.enum(WORK_KINDS),
    intervalValue: intervalValueRule,
    intervalUnit: z.enum(INTERVAL_UNITS),
    startDate: z.string(),
    leadDays: leadDaysRule,
    scheduleBasis: z.enum(SCHEDULE_BASES),
    // `stepSchema` has validated each step in its own sheet.
    steps: z.array(z.custom<PlanStep>()),
    defaultAssigneeId: z.string().nullable(),
    output: z.enum(OUTPUTS),
    recipientGroupId: z.string().nullable(),
    printerId: z.string().nullable(),
    isCalibration: z.boolean(),
    certificateDate: z.string().nullable(),
    active: z.boolean(),
  })
  // A hidden field keeps its value in the form, but that value is not saved.
  .transform(values => ({
    ...values,
    recipientGroupId: includesOutput(values.output, 'email') ? values.recipientGroupId : null,
    printerId: includesOutput(values.output, 'print') ? values.printerId : null,
    certificateDate: values.isCalibration ? values.certificateDate : null,
  }));

export type PlanForm = FormOf<typeof planSchema>;
type PlanInput = z.input<typeof planSchema>;

export function buildNewPlanInput(objectId: string | null, today: string): PlanInput {
  return {
    objectId,
    title: '',
    kind: 'inspection',
    intervalValue: '1',
    intervalUnit: 'month',
    startDate: today,
    leadDays: '0',
    scheduleBasis: 'due_date',
    steps: [],
    defaultAssigneeId: null,
    output: 'none',
    recipientGroupId: null,
    printerId: null,
    isCalibration: false,
    certificateDate: null,
    active: true,
  };
}

export function buildStoredPlanInput(plan: MaintenancePlan): PlanInput {
  return { ...plan, intervalValue: String(plan.intervalValue), leadDays: String(plan.leadDays) };
}
