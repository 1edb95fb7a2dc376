import { buildOptionalTextRule } from '../../../shared/forms/rules';
import { t } from '../../../shared/i18n';

const MAX_ADDRESS_COUNT = 50;
const MAX_TEXT_LENGTH = 15_000;
const QUOTED_DISPLAY_NAME = /"[^"\n]*"(?= *<)/g;
const NAMED_ADDRESS = /^([^<]*)<(?:mailto:)?([^<>]+)>$/;
const SURROUNDING_QUOTES = /^(["'])(.*)\1$/;
const ADDRESS_FRAGMENT = /@|\w\.\w\w/;
const COMPLETE_ADDRESS = /^[^\s@<>]+@[^\s@<>.]+(\.[^\s@<>.]+)+$/;

/** Splits at commas. Outlook writes `Reed, Alex <address>` unquoted, so `Reed` is no entry. */
function splitAtCommas(line: string): string[] {
  const parts = line.split(',').map(part => part.trim());
  return parts.filter((part, index) => {
    const isSurname =
      !ADDRESS_FRAGMENT.test(part) &&
      !NAMED_ADDRESS.test(part) &&
      NAMED_ADDRESS.test(parts[index + 1] ?? '');
    return part !== '' && !isSurname;
  });
}

function extractAddress(entry: string): string {
  const [, displayName = '', address] = NAMED_ADDRESS.exec(entry) ?? [];
  // Another address before the bracket means a missing separator, which validation must report.
  if (
    address === undefined ||
    displayName.toLowerCase().replace(address.toLowerCase(), '').includes('@')
  ) {
    return entry.replace(SURROUNDING_QUOTES, '$2');
  }
  return address.trim();
}

/** Returns the entries of a typed or pasted list without display names. They may be invalid. */
function parseAddressList(text: string): string[] {
  return text
    .replace(QUOTED_DISPLAY_NAME, '')
    .split(/[;\r\n\t]/)
    .flatMap(splitAtCommas)
    .map(extractAddress);
}

function findListError(addresses: string[]): string | undefined {
  if (addresses.length === 0) {
    return t('presets.addresses.missing');
  }
  if (addresses.length > MAX_ADDRESS_COUNT) {
    return t('presets.addresses.tooMany', { maxCount: MAX_ADDRESS_COUNT });
  }
  const invalidAddresses = addresses
    .filter(address => !COMPLETE_ADDRESS.test(address))
    .map(address => t('presets.addresses.quoted', { address }));
  if (invalidAddresses.length > 0) {
    return t('presets.addresses.invalid', {
      count: invalidAddresses.length,
      addresses: invalidAddresses.join(', '),
    });
  }
  return undefined;
}

export const addressListRule = buildOptionalTextRule(MAX_TEXT_LENGTH)
  .transform(parseAddressList)
  .superRefine((addresses, context) => {
    const message = findListError(addresses);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
