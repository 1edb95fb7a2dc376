import type { Plot } from './chartLayout';

export const LABEL_HEIGHT = 22;
const LABEL_OFFSET = LABEL_HEIGHT / 2 + 1;
const MAX_DISTANCE_FROM_POINT = 1.5 * LABEL_HEIGHT;

type Span = readonly [startX: number, endX: number];

/** Returns the centre y of the label of `value` that covers `span`, or null if no position is free. */
export type PositionValueLabel = (plot: Plot, value: number, span: Span) => number | null;

/** Positions the label above its bar, or above the zero line for a negative `value`. */
export const positionBarLabel: PositionValueLabel = ({ points, scaleY }, value, [startX, endX]) => {
  const topValue = Math.max(value, 0);
  const coversTallerBar = points.some(
    point => point.x >= startX && point.x <= endX && (point.value ?? 0) > topValue,
  );
  return coversTallerBar ? null : scaleY(topValue) - LABEL_OFFSET;
};

/** Returns the values at both ends of each line segment, after clipping it to `span`. */
function listClippedValues({ points }: Plot, [startX, endX]: Span): number[] {
  return points.flatMap(({ x, value }, index) => {
    const next = points[index + 1];
    if (!next || value === null || next.value === null || next.x < startX || x > endX) {
      return [];
    }
    const slope = next.x === x ? 0 : (next.value - value) / (next.x - x);
    return [Math.max(x, startX), Math.min(next.x, endX)].map(edgeX => value + slope * (edgeX - x));
  });
}

/** Positions the label above or below the line, whichever is nearer to its point. */
export const positionLineLabel: PositionValueLabel = (plot, value, span) => {
  const values = [value, ...listClippedValues(plot, span)];
  const pointY = plot.scaleY(value);
  const aboveY = plot.scaleY(Math.max(...values)) - LABEL_OFFSET;
  const belowY = plot.scaleY(Math.min(...values)) + LABEL_OFFSET;
  const y = belowY < plot.bottom && belowY - pointY < pointY - aboveY ? belowY : aboveY;
  return Math.abs(y - pointY) > MAX_DISTANCE_FROM_POINT ? null : y;
};
