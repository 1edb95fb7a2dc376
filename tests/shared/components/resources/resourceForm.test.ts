import { buildResource } from '../../../../dev/fakeApi/records';
import {
  buildResourceChanges,
  buildResourceInput,
  formatLimits,
  resourceSchema,
} from '../../../../src/shared/components/resources';

const VALID_INPUT = {
  personId: 'user-1',
  minutes: '30',
  partName: 'V-belt',
  measurementName: 'Temperature',
  measuredValue: '7',
};

function parseInput(kind, input = {}) {
  return resourceSchema.safeParse({ ...buildResourceInput({ kind }), ...VALID_INPUT, ...input });
}

it('keeps only the fields of the chosen kind', () => {
  expect(parseInput('time').data).toEqual({ kind: 'time', personId: 'user-1', minutes: 30 });
});

it.each([
  ['10,5', '10.5'],
  ['-18', '-18'],
  ['0', '0'],
])('reads the measured value %s as %s', (measuredValue, expected) => {
  expect(parseInput('measurement', { measuredValue }).data.measuredValue).toBe(expected);
});

it.each([
  ['time', { minutes: '0' }, 'Enter a whole number from 1 to 1440.'],
  ['time', { minutes: '1441' }, 'Enter a whole number from 1 to 1440.'],
  ['part', { quantity: '0' }, 'Enter a quantity greater than 0.'],
  ['part', { quantity: 'two' }, 'Enter a number with at most 6 decimals.'],
  [
    'measurement',
    { lowerLimit: '10', upperLimit: '5' },
    'The lower limit is above the upper limit.',
  ],
  [
    'measurement',
    { lowerLimit: 'low', upperLimit: '5' },
    'Enter a number with at most 6 decimals.',
  ],
  ['tool', {}, 'Choose one.'],
])('refuses a %s entry with %j', (kind, input, message) => {
  expect(parseInput(kind, input).error.issues).toMatchObject([{ message }]);
});

it('does not count trailing zeros as a change', () => {
  const resource = buildResource({ kind: 'part', partName: 'Belt', quantity: '1.000000' });

  expect(buildResourceChanges(resource, parseInput('part').data)).toEqual({ partName: 'V-belt' });
});

it.each([
  ['5.000000', '10.500000', 'limits 5–10.5'],
  ['-25', '-18', 'limits -25 to -18'],
  ['0', null, 'at least 0'],
  [null, '10', 'at most 10'],
  [null, null, ''],
])('formats the limits %s and %s as "%s"', (lowerLimit, upperLimit, expected) => {
  expect(formatLimits({ lowerLimit, upperLimit })).toBe(expected);
});
