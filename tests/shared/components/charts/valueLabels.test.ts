import {
  positionBarLabel,
  positionLineLabel,
} from '../../../../src/shared/components/charts/valueLabels';

/** Points are 10 apart, and the value 0 is at y = 200. */
function buildPlot(values) {
  return {
    bottom: 200,
    points: values.map((value, index) => ({ x: index * 10, value })),
    scaleY: value => 200 - value,
  };
}

it.each([
  ['above a local maximum', [20, 50, 20], 138],
  ['below a local minimum', [80, 50, 80], 162],
  ['above a minimum that has no room below', [10, 0, 10], 183],
  ['nowhere on a steep slope', [0, 100, 200], null],
])('positions a line label %s', (_name, values, expectedY) => {
  expect(positionLineLabel(buildPlot(values), values[1], [5, 15])).toBe(expectedY);
});

it('positions the label of a negative bar above the zero line', () => {
  expect(positionBarLabel(buildPlot([-30]), -30, [-5, 5])).toBe(188);
});

it('omits a bar label that would cover a taller bar', () => {
  expect(positionBarLabel(buildPlot([80, 50]), 50, [0, 20])).toBeNull();
});
