/** Input rules that several forms share. The limits are those of the API. */
import Big from 'big.js';
import { z } from 'zod';

import { type Limits, parseDecimal } from '../domain/decimals';
import { t } from '../i18n';

export function buildOptionalTextRule(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, t('forms.tooLong', { maxLength }));
}

export function buildRequiredTextRule(maxLength: number): z.ZodString {
  return buildOptionalTextRule(maxLength).min(1, t('forms.required'));
}

export function buildIntegerRule(min: number, max: number): z.ZodType<number, string> {
  const message = t('forms.integerRange', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

export const codeRule = buildRequiredTextRule(20);
export const nameRule = buildRequiredTextRule(120);
export const optionalNameRule = buildOptionalTextRule(120);
export const unitRule = buildOptionalTextRule(20);
export const longTextRule = buildRequiredTextRule(4000);
export const optionalLongTextRule = buildOptionalTextRule(4000);

export const emailRule = z
  .string()
  .trim()
  .min(1, t('forms.required'))
  .regex(z.regexes.unicodeEmail, t('forms.invalidEmail'));

export const passwordRule = z.string().min(1, t('forms.required'));
export const newPasswordRule = z.string().min(8, t('forms.tooShort', { minLength: 8 }));

/** For a picker whose value starts as null. */
export const requiredChoiceRule = z
  .string()
  .nullable()
  .pipe(z.string(t('forms.chooseOne')));

export const decimalRule = z
  .string()
  .transform(parseDecimal)
  .pipe(z.string(t('forms.invalidDecimal')));

/** Empty text gives null. */
export const optionalDecimalRule = z
  .string()
  .refine(text => text.trim() === '' || parseDecimal(text) !== null, t('forms.invalidDecimal'))
  .transform(parseDecimal);

/** For an object with `lowerLimit` and `upperLimit`. */
export const limitOrderCheck = z.refine<Limits>(
  ({ lowerLimit, upperLimit }) =>
    lowerLimit === null || upperLimit === null || Big(lowerLimit).lte(upperLimit),
  {
    path: ['lowerLimit'],
    message: t('resources.form.limitsReversed'),
    when: ({ issues }) => issues.length === 0,
  },
);
