import { addressListRule } from '../../../src/features/presets/domain/addressList';

function getErrorMessage(text) {
  return addressListRule.safeParse(text).error?.issues[0].message;
}

it.each([
  ['commas', 'alex@example.com,jo@example.com'],
  ['semicolons', 'alex@example.com; jo@example.com;'],
  ['line breaks', 'alex@example.com\r\n\r\njo@example.com\n'],
  ['spreadsheet cells', 'alex@example.com\tjo@example.com'],
  ['display names', 'Alex Reed <alex@example.com>, Jörg Keller <jo@example.com>'],
  ['surnames first', 'Reed, Alex <alex@example.com>; Keller, Jo <jo@example.com>'],
  ['quoted names', '"Reed, Alex; QA" <alex@example.com>, "Jo @ Depot" <jo@example.com>'],
  ['quoted addresses', `'alex@example.com'; "jo@example.com"`],
  [
    'addresses as names',
    'Alex@example.com <alex@example.com>; jo@example.com<mailto:jo@example.com>',
  ],
])('reads a list with %s', (_, text) => {
  expect(addressListRule.parse(text)).toEqual(['alex@example.com', 'jo@example.com']);
});

it('keeps an apostrophe in an address', () => {
  expect(addressListRule.parse("Pat O'Neil <o'neil@example.com>")).toEqual(["o'neil@example.com"]);
});

it.each([
  ['alex@example.com; jo@example', 'jo@example'],
  ['Jo Keller <jo@>', 'jo@'],
  ['Jo Keller; Alex <alex@example.com>', 'Jo Keller'],
  ['jo.example.com, Alex <alex@example.com>', 'jo.example.com'],
  ['jo@example.com Alex <alex@example.com>', 'jo@example.com Alex <alex@example.com>'],
])('names the invalid entry of %s', (text, expectedEntry) => {
  expect(getErrorMessage(text)).toBe(`“${expectedEntry}” is not a valid e-mail address.`);
});

it('names every invalid entry', () => {
  expect(getErrorMessage('alex, sam@example.com, jo')).toBe(
    'These are not valid e-mail addresses: “alex”, “jo”.',
  );
});

it('refuses a list of separators only', () => {
  expect(getErrorMessage(' ;, ')).toBe('Add at least one e-mail address.');
});

it('refuses 51 addresses', () => {
  const addresses = Array.from({ length: 51 }, (_, index) => `user${index}@example.com`);

  expect(getErrorMessage(addresses.join())).toBe('A group can have at most 50 addresses.');
});

it('refuses text above the length limit', () => {
  expect(getErrorMessage('a'.repeat(1_000_000))).toBe('Use at most 15000 characters.');
});
