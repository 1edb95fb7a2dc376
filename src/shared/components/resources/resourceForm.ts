import Big from 'big.js';
import { z } from 'zod';

import type { Resource } from '../../api/types';
import { formatDecimal, formatOptionalDecimal, parseDecimal } from '../../domain/decimals';
import {
  buildIntegerRule,
  buildRequiredTextRule,
  decimalRule,
  type FormOf,
  limitOrderCheck,
  nameRule,
  omitUnchangedValues,
  optionalDecimalRule,
  optionalNameRule,
  requiredChoiceRule,
  unitRule,
} from '../../forms';
import { t } from '../../i18n';

const MAX_MINUTES = 1440;
const MAX_MEASUREMENT_NAME_LENGTH = 500;

export const resourceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('time'),
    personId: requiredChoiceRule,
    minutes: buildIntegerRule(1, MAX_MINUTES),
  }),
  z.object({
    kind: z.literal('part'),
    partName: nameRule,
    partNo: optionalNameRule,
    quantity: decimalRule.refine(
      quantity => Big(quantity).gt(0),
      t('resources.form.quantityNotPositive'),
    ),
    unit: unitRule,
  }),
  z
    .object({
      kind: z.literal('measurement'),
      measurementName: buildRequiredTextRule(MAX_MEASUREMENT_NAME_LENGTH),
      measuredValue: decimalRule,
      unit: unitRule,
      lowerLimit: optionalDecimalRule,
      upperLimit: optionalDecimalRule,
      toolObjectId: z.string().nullable(),
    })
    .check(limitOrderCheck),
  z.object({ kind: z.literal('tool'), toolObjectId: requiredChoiceRule }),
]);

export type ResourceForm = FormOf<typeof resourceSchema>;

/** The fields that belong to one kind of resource, as the API takes them. */
export type ResourceValues = z.output<typeof resourceSchema>;

/** A stored resource, or the presets of a new one. */
export type InitialResource = Pick<Resource, 'kind'> & Partial<Resource>;

/** Fills the fields of every kind, because the user can switch between kinds. */
export function buildResourceInput(resource: InitialResource): z.input<typeof resourceSchema> {
  return {
    kind: resource.kind,
    personId: resource.personId ?? null,
    minutes: String(resource.minutes ?? ''),
    partName: resource.partName ?? '',
    partNo: resource.partNo ?? '',
    quantity: formatDecimal(resource.quantity ?? '1'),
    unit: resource.unit ?? '',
    measurementName: resource.measurementName ?? '',
    measuredValue: formatOptionalDecimal(resource.measuredValue),
    lowerLimit: formatOptionalDecimal(resource.lowerLimit),
    upperLimit: formatOptionalDecimal(resource.upperLimit),
    toolObjectId: resource.toolObjectId ?? null,
  };
}

/** Like `omitUnchangedValues`, but the stored decimals' trailing zeros are no difference. */
export function buildResourceChanges(
  resource: Resource,
  values: ResourceValues,
): Partial<ResourceValues> {
  return omitUnchangedValues(values, {
    ...resource,
    quantity: parseDecimal(resource.quantity ?? ''),
    measuredValue: parseDecimal(resource.measuredValue ?? ''),
    lowerLimit: parseDecimal(resource.lowerLimit ?? ''),
    upperLimit: parseDecimal(resource.upperLimit ?? ''),
  });
}
