import Big from 'big.js';

import type { ChartPoint, ChartTick } from './chartData';

const MAX_TICK_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

type Scale = (value: number) => number;

export function listValues(points: readonly ChartPoint[]): number[] {
  return points.map(point => point.value).filter(value => value !== null);
}

/** Maps the range of `values` linearly to `start`..`end`. An empty range maps to the middle. */
export function createScale(values: readonly number[], start: number, end: number): Scale {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return value => start + (end - start) * (span > 0 ? (value - min) / span : 0.5);
}

/** Returns a range of positive length that contains all `values`. */
function computeValueRange(values: readonly number[]): [min: number, max: number] {
  if (values.every(value => value === 0)) {
    return [0, 1];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = min === max ? Math.abs(min) / 10 : 0;
  return [min - padding, max + padding];
}

/** Returns round axis values that cover `values`. Decimal arithmetic keeps their labels exact. */
export function computeTicks(values: readonly number[]): ChartTick[] {
  const [min, max] = computeValueRange(values);
  const minStep = Big(max).minus(min).div(MAX_TICK_INTERVAL_COUNT);
  const magnitude = Big(`1e${minStep.e}`);
  const step = magnitude.times(
    STEP_FACTORS.find(factor => magnitude.times(factor).gte(minStep)) ?? 10,
  );
  const firstMultiple = Math.floor(Big(min).div(step).toNumber());
  const lastMultiple = Math.ceil(Big(max).div(step).toNumber());
  return Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, index) => {
    const value = step.times(firstMultiple + index);
    return { value: value.toNumber(), label: value.toFixed() };
  });
}

export interface PlottedPoint extends ChartPoint {
  x: number;
}

/** The geometry of a chart, in points from its top left corner. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  points: readonly PlottedPoint[];
  scaleY: Scale;
}

/** Positions `points` from `startX` to `endX`: by `timestamp` if all have one, otherwise evenly. */
export function positionPoints(
  points: readonly ChartPoint[],
  startX: number,
  endX: number,
): PlottedPoint[] {
  const isSpacedByTime = points.every(point => point.timestamp !== undefined);
  const getCoordinate = ({ timestamp = 0 }: ChartPoint, index: number): number =>
    isSpacedByTime ? timestamp : index;
  const scaleX = createScale(points.map(getCoordinate), startX, endX);
  return points.map((point, index) => ({ ...point, x: scaleX(getCoordinate(point, index)) }));
}

/** Returns the first point with the highest value and the first with the lowest. */
export function findExtremes<Point extends ChartPoint>(
  points: readonly Point[],
): { highest?: Point; lowest?: Point } {
  const values = listValues(points);
  const max = Math.max(...values);
  const min = Math.min(...values);
  return {
    highest: points.find(point => point.value === max),
    lowest: points.find(point => point.value === min),
  };
}

/** Keeps each label that overlaps none kept before it. `x` is the centre of a label. */
export function removeOverlappingLabels<Label extends { x: number; width: number }>(
  labels: readonly Label[],
): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    if (keptLabels.every(kept => Math.abs(kept.x - label.x) >= (kept.width + label.width) / 2)) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}

/** Returns the SVG path through `points`. A null value interrupts the line. */
export function buildLinePath(points: readonly PlottedPoint[], scaleY: Scale): string {
  return points
    .flatMap(({ x, value }, index) => {
      const command = typeof points[index - 1]?.value === 'number' ? 'L' : 'M';
      return value === null ? [] : `${command}${x} ${scaleY(value)}`;
    })
    .join(' ');
}
