import { z } from 'zod';

import type { MaintenanceObject, ObjectType, Schemas } from '../../../shared/api/types';
import { OBJECT_STATUSES, OBJECT_TYPES } from '../../../shared/components/records/options';
import {
  codeRule,
  nameRule,
  optionalDecimalRule,
  optionalLongTextRule,
  optionalNameRule,
} from '../../../shared/forms/rules';
import { t } from '../../../shared/i18n';

const MAX_POSITION = 1_000_000;

/** The type of a new object, by the type of its parent. Other parents give "machine". */
const DEFAULT_CHILD_TYPES: Partial<Record<ObjectType, ObjectType>> = {
  site: 'building',
  machine: 'assembly',
  assembly: 'assembly',
};

export const CHILD_ACTIONS = ['keep', 'retire', 'move_up'] as const;
export const ORDER_ACTIONS = ['keep', 'cancel'] as const;
export const DEFAULT_RETIREMENT: Schemas['RetirementRequest'] = {
  children: 'keep',
  orders: 'keep',
};

export const retirementRule = z.object({
  children: z.enum(CHILD_ACTIONS),
  orders: z.enum(ORDER_ACTIONS),
});

const positionRule = optionalDecimalRule
  .transform(decimal => (decimal === null ? null : Number(decimal)))
  .refine(
    position => position === null || (position >= 0 && position <= MAX_POSITION),
    t('objects.form.positionRange'),
  );

export const objectSchema = z
  .object({
    code: codeRule,
    name: nameRule,
    type: z.enum(OBJECT_TYPES),
    parentId: z.string().nullable(),
    status: z.enum(OBJECT_STATUSES),
    manufacturer: optionalNameRule,
    serialNo: optionalNameRule,
    notes: optionalLongTextRule,
    navX: positionRule,
    navY: positionRule,
    retirement: retirementRule,
  })
  .superRefine(({ navX, navY }, context) => {
    if ((navX === null) !== (navY === null)) {
      context.addIssue({
        code: 'custom',
        path: [navX === null ? 'navX' : 'navY'],
        message: t('objects.form.positionIncomplete'),
      });
    }
  });

type ObjectValues = Omit<z.output<typeof objectSchema>, 'retirement'>;

export function buildNewObjectValues(parent: MaintenanceObject | undefined): ObjectValues {
  return {
    code: '',
    name: '',
    type: parent ? (DEFAULT_CHILD_TYPES[parent.type] ?? 'machine') : 'site',
    parentId: parent?.id ?? null,
    status: 'active',
    manufacturer: '',
    serialNo: '',
    notes: '',
    navX: null,
    navY: null,
  };
}

/** Rounds the position, because a dragged tile has more decimals than the form accepts. */
export function getEditableValues(object: MaintenanceObject): ObjectValues {
  const { navX, navY } = object;
  return {
    ...object,
    navX: navX === null ? null : Math.round(navX),
    navY: navY === null ? null : Math.round(navY),
  };
}

export function buildFormInput(values: ObjectValues): z.input<typeof objectSchema> {
  return {
    ...values,
    navX: String(values.navX ?? ''),
    navY: String(values.navY ?? ''),
    retirement: DEFAULT_RETIREMENT,
  };
}
