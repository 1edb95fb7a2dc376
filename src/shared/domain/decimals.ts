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

export function isOutOfLimit(value: string, { lowerLimit, upperLimit }: Limits): boolean {
  return (
    (lowerLimit !== null && Big(value).lt(lowerLimit)) ||
    (upperLimit !== null && Big(value).gt(upperLimit))
  );
}
