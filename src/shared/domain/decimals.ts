/** Decimals travel as strings and are compared exactly. */
import Big from 'big.js';

const DECIMAL_PATTERN = /^-?(\d{1,12}(\.\d{0,6})?|\.\d{1,6})$/;

export interface Limits {
  lowerLimit: string | null;
  upperLimit: string | null;
}

/** Reads typed text such as "10,5". Returns null unless it is a number with at most 6 decimals. */
export function parseDecimal(text: string): string | null {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-').replace(/^\+/, '');
  return DECIMAL_PATTERN.test(normalizedText) ? formatDecimal(normalizedText) : null;
}

/** Drops trailing zeros: "12.500000" becomes "12.5". */
export function formatDecimal(value: string): string {
  return Big(value).toFixed();
}

export function formatOptionalDecimal(value: string | null | undefined): string {
  return value ? formatDecimal(value) : '';
}

interface LimitViolation {
  direction: 'above' | 'below';
  difference: string;
}

export function getLimitViolation(
  value: string,
  { lowerLimit, upperLimit }: Limits,
): LimitViolation | null {
  if (upperLimit !== null && Big(value).gt(upperLimit)) {
    return { direction: 'above', difference: Big(value).minus(upperLimit).toFixed() };
  }
  if (lowerLimit !== null && Big(value).lt(lowerLimit)) {
    return { direction: 'below', difference: Big(lowerLimit).minus(value).toFixed() };
  }
  return null;
}

export function isOutOfLimit(value: string, limits: Limits): boolean {
  return getLimitViolation(value, limits) !== null;
}
