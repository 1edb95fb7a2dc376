import { isOutOfLimit, parseDecimal } from '../../../src/shared/domain/decimals';

it.each([
  ['10,5', '10.5'],
  ['−18', '-18'],
  [',5', '0.5'],
  ['0', '0'],
  ['1,000.5', null],
  ['1.0000001', null],
  ['1e3', null],
  ['', null],
])('reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each([
  ['5', false],
  ['10', false],
  ['10.000001', true],
  ['4.999999', true],
])('judges %s against limits 5 to 10 as out of limit: %p', (value, expected) => {
  expect(isOutOfLimit(value, { lowerLimit: '5', upperLimit: '10' })).toBe(expected);
});

it('ignores a missing limit', () => {
  expect(isOutOfLimit('-18', { lowerLimit: null, upperLimit: '0' })).toBe(false);
});
