import { buildResource } from '../../../dev/fakeApi/records';
import { getLimitViolation } from '../../../src/shared/domain/decimals';
import { computeGaugeLayout, listRecentParts } from '../../../src/shared/domain/resources';

it.each([
  ['10', null],
  ['5', null],
  ['10.000001', { direction: 'above', difference: '0.000001' }],
  ['-18', { direction: 'below', difference: '23' }],
])('compares %s with the limits 5 to 10 exactly', (value, expected) => {
  expect(getLimitViolation(value, { lowerLimit: '5', upperLimit: '10' })).toEqual(expected);
});

it.each([
  ['7.5', '5', '10', { bandStart: 25, bandEnd: 75, marker: 50 }],
  ['1000', '5', '10', { bandStart: 25, bandEnd: 75, marker: 100 }],
  ['5', null, '10', { bandStart: 0, bandEnd: 50, marker: 25 }],
  ['-1', '0', null, { bandStart: 50, bandEnd: 100, marker: 0 }],
  ['5', '5', '5', { bandStart: 50, bandEnd: 50, marker: 50 }],
  [null, '5', '10', { bandStart: 25, bandEnd: 75, marker: null }],
])(
  'lays out the gauge for %s with the limits %s to %s',
  (value, lowerLimit, upperLimit, expected) => {
    expect(computeGaugeLayout(value, { lowerLimit, upperLimit })).toEqual(expected);
  },
);

it('lists each recent part once, the latest first', () => {
  const parts = listRecentParts([
    buildResource({ kind: 'part', partName: 'v-belt', recordedAt: '2027-02-01T08:00:00Z' }),
    buildResource({ kind: 'part', partName: 'Oil filter', recordedAt: '2027-02-02T08:00:00Z' }),
    buildResource({ kind: 'part', partName: 'V-belt', recordedAt: '2027-02-03T08:00:00Z' }),
    buildResource({ kind: 'time' }),
  ]);

  expect(parts.map(part => part.partName)).toEqual(['V-belt', 'Oil filter']);
});
