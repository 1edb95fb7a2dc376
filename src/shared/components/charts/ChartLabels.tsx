import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from '../base/Typography';
import type { ChartTick } from './chartData';
import {
  findExtremes,
  type PlottedPoint,
  removeOverlappingLabels,
  type Scale,
} from './chartLayout';

export const LABEL_HEIGHT = 22;
const MAX_LABEL_FONT_SCALE = 1.3;
const MAX_LABEL_LENGTH = 14;
const CHARACTER_WIDTH = 7;

/** The geometry of a chart, in points from its top left corner. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  points: readonly PlottedPoint[];
  scaleY: Scale;
}

/** Returns a function that estimates a label's width at the phone's text size, with its margin. */
export function useLabelWidthEstimate(): (text: string) => number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  return text => Math.min(text.length, MAX_LABEL_LENGTH) * CHARACTER_WIDTH * fontScale + spacing.sm;
}

interface LabelProps {
  kind: 'tick' | 'category' | 'value' | 'violation';
  text: string;
  /** The centre of the label. */
  x: number;
  y: number;
  width: number;
}

const LABEL_COLORS = {
  tick: 'textSecondary',
  category: 'textSecondary',
  value: 'text',
  violation: 'danger',
} as const;

function Label({ kind, text, x, y, width }: LabelProps): ReactElement {
  // The box is twice the estimated width, so that wide glyphs are not truncated.
  const left = kind === 'tick' ? x - 1.5 * width : x - width;
  const frame = { left, top: y - LABEL_HEIGHT / 2, width: 2 * width };
  return (
    <View style={[styles.label, kind === 'tick' && styles.tickLabel, frame]}>
      <Typography
        variant="pill"
        color={LABEL_COLORS[kind]}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={(kind === 'tick' || kind === 'category') && styles.axisText}
      >
        {text}
      </Typography>
    </View>
  );
}

interface Props {
  plot: Plot;
  ticks: readonly ChartTick[];
  /** Value labels stay above this axis value, such as the baseline of bars. */
  minLabelValue?: number;
}

/** Labels both axes and the values. If not all values fit, it labels the extremes and the last. */
export function ChartLabels({ plot, ticks, minLabelValue = -Infinity }: Props): ReactElement {
  const { left, right, bottom, points, scaleY } = plot;
  const estimateWidth = useLabelWidthEstimate();
  const clampX = (x: number, width: number): number => Math.min(x, right + spacing.sm - width / 2);

  function buildValueLabel({ x, value, valueLabel, isOutOfLimit }: PlottedPoint): LabelProps {
    const width = estimateWidth(valueLabel);
    return {
      kind: isOutOfLimit ? 'violation' : 'value',
      text: valueLabel,
      x: Math.max(clampX(x, width), left - spacing.xs + width / 2),
      y: scaleY(Math.max(value ?? 0, minLabelValue)) - LABEL_HEIGHT / 2 - 1,
      width,
    };
  }

  function buildValueLabels(): LabelProps[] {
    const pointsWithValue = points.filter(point => point.value !== null);
    const labels = removeOverlappingLabels(pointsWithValue.map(buildValueLabel));
    if (labels.length === pointsWithValue.length) {
      return labels;
    }
    const { highest, lowest } = findExtremes(points);
    const keyPoints = [highest, pointsWithValue.at(-1), lowest].filter(point => !!point);
    return removeOverlappingLabels(keyPoints.map(buildValueLabel));
  }

  // One width for all categories keeps the interval between their labels regular.
  const categoryWidth = Math.max(...points.map(point => estimateWidth(point.shortLabel)));
  const categoryLabels = points.map<LabelProps>(point => ({
    kind: 'category',
    text: point.shortLabel,
    x: clampX(point.x, categoryWidth),
    y: bottom + LABEL_HEIGHT / 2 + spacing.xs,
    width: categoryWidth + spacing.xs,
  }));
  const tickLabels = ticks.map<LabelProps>(tick => ({
    kind: 'tick',
    text: tick.label,
    x: left / 2,
    y: scaleY(tick.value),
    width: left,
  }));
  const labels = [
    ...tickLabels,
    ...removeOverlappingLabels(categoryLabels.reverse()),
    ...buildValueLabels(),
  ];
  return (
    <>
      {labels.map((label, index) => (
        <Label key={index} {...label} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    height: LABEL_HEIGHT,
  },
  tickLabel: { alignItems: 'flex-end', paddingRight: spacing.sm },
  axisText: { fontWeight: '400' },
});
