import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from '../base/Typography';
import type { ChartTick } from './chartData';
import { findExtremes, type Plot, type PlottedPoint, removeOverlappingLabels } from './chartLayout';
import { LABEL_HEIGHT, type PositionValueLabel } from './valueLabels';

const MAX_LABEL_FONT_SCALE = 1.3;
const MAX_LABEL_LENGTH = 14;
const CHARACTER_WIDTH = 7;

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
  positionValueLabel: PositionValueLabel;
}

/** Labels both axes and the values. If not all values fit, it labels the extremes and the last. */
export function ChartLabels({ plot, ticks, positionValueLabel }: Props): ReactElement {
  const { left, right, bottom, points, scaleY } = plot;
  const estimateWidth = useLabelWidthEstimate();
  const clampX = (x: number, width: number): number => Math.min(x, right + spacing.sm - width / 2);

  /** The list is empty if the label would cover other marks. */
  function buildValueLabel(point: PlottedPoint): LabelProps[] {
    const { value, valueLabel: text, isOutOfLimit } = point;
    const width = estimateWidth(text);
    const x = Math.max(clampX(point.x, width), left - spacing.xs + width / 2);
    const halfTextWidth = (width - spacing.sm) / 2;
    const y = positionValueLabel(plot, value ?? 0, [x - halfTextWidth, x + halfTextWidth]);
    return y === null ? [] : [{ kind: isOutOfLimit ? 'violation' : 'value', text, x, y, width }];
  }

  function buildValueLabels(): LabelProps[] {
    const pointsWithValue = points.filter(point => point.value !== null);
    const labels = removeOverlappingLabels(pointsWithValue.flatMap(buildValueLabel));
    if (labels.length === pointsWithValue.length) {
      return labels;
    }
    const { highest, lowest } = findExtremes(points);
    const keyPoints = [highest, pointsWithValue.at(-1), lowest].filter(point => !!point);
    return removeOverlappingLabels(keyPoints.flatMap(buildValueLabel));
  }

  // One width for all categories keeps the interval between their labels regular.
  const categoryWidth = Math.max(...points.map(point => estimateWidth(point.shortLabel)));
  const categoryLabels = points.map<LabelProps>(point => ({
    kind: 'category',
    text: point.shortLabel,
    x: clampX(point.x, estimateWidth(point.shortLabel)),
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
