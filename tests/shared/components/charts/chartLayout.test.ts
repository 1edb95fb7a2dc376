import {
  buildLinePath,
  computeTicks,
  positionPoints,
  removeOverlappingLabels,
} from '../../../../src/shared/components/charts/chartLayout';

it.each([
  ['counts', [0, 66], ['0', '20', '40', '60', '80']],
  ['negative values', [-18, 4], ['-20', '-10', '0', '10']],
  ['decimals', [0.1, 0.4], ['0.1', '0.2', '0.3', '0.4']],
  ['a single value', [10], ['9', '9.5', '10', '10.5', '11']],
  ['no values', [], ['0', '0.5', '1']],
])('computes round ticks for %s', (_name, values, expectedLabels) => {
  expect(computeTicks(values).map(tick => tick.label)).toEqual(expectedLabels);
});

it.each([
  ['evenly without timestamps', [{}, {}, {}], [0, 50, 100]],
  ['by timestamp', [{ timestamp: 10 }, { timestamp: 11 }, { timestamp: 20 }], [0, 10, 100]],
  ['in the middle if there is only one', [{ timestamp: 10 }], [50]],
])('positions points %s', (_name, points, expectedPositions) => {
  expect(positionPoints(points, 0, 100).map(point => point.x)).toEqual(expectedPositions);
});

it('removes a label that overlaps an earlier one', () => {
  const labels = [0, 20, 40].map(x => ({ x, width: 30 }));

  expect(removeOverlappingLabels(labels).map(label => label.x)).toEqual([0, 40]);
});

it('interrupts the line at a null value', () => {
  const points = [5, 0, null, 7].map((value, x) => ({ x, value }));

  expect(buildLinePath(points, value => value)).toBe('M0 5 L1 0 M3 7');
});
