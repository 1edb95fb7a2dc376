import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { Typography } from '../base/Typography';
import type { ChartProps } from './chartData';
import { ChartLabels, useLabelWidthEstimate } from './ChartLabels';
import { createScale, type Plot, positionPoints } from './chartLayout';
import { describeChart, describePoint } from './describeChart';
import { LABEL_HEIGHT, type PositionValueLabel } from './valueLabels';

const CHART_HEIGHT = 210;
const MIN_EDGE_INSET = 8;
const MAX_POINT_COUNT_WITHOUT_HINT = 6;

interface Props extends Required<ChartProps> {
  positionValueLabel: PositionValueLabel;
  /** Returns the SVG elements that are drawn over the grid. */
  renderMarks: (plot: Plot) => ReactNode;
}

/** The grid, labels and accessible summary of a chart. A tap shows the nearest point's value. */
export function ChartFrame({
  title,
  points,
  ticks,
  positionValueLabel,
  renderMarks,
}: Props): ReactElement {
  const { colors } = useTheme();
  const estimateWidth = useLabelWidthEstimate();
  // Until it is measured, the chart assumes the inner width of a card.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * (spacing.lg + spacing.md));
  const [selectedIndex, setSelectedIndex] = useState(-1);

  const left = Math.max(...ticks.map(tick => estimateWidth(tick.label))) + spacing.xs;
  const top = LABEL_HEIGHT;
  const bottom = CHART_HEIGHT - LABEL_HEIGHT - spacing.xs;
  const edgeInset = Math.max((width - left) / points.length / 2, MIN_EDGE_INSET);
  const tickValues = ticks.map(tick => tick.value);
  const plot: Plot = {
    left,
    right: width,
    top,
    bottom,
    points: positionPoints(points, left + edgeInset, width - edgeInset),
    scaleY: createScale(tickValues, bottom, top),
  };
  const selectedPoint = plot.points[selectedIndex];

  function selectNearestPoint(x: number): void {
    const distances = plot.points.map(point => Math.abs(point.x - x));
    setSelectedIndex(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View accessible role="img" aria-label={describeChart(title, points)}>
      <View
        testID="chart-plot"
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => selectNearestPoint(event.nativeEvent.locationX)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          {tickValues.map(plot.scaleY).map(y => (
            <Line key={y} x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {width > left && renderMarks(plot)}
          {selectedPoint && (
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={top}
              y2={bottom}
              stroke={colors.controlOutline}
            />
          )}
        </Svg>
        <ChartLabels plot={plot} ticks={ticks} positionValueLabel={positionValueLabel} />
      </View>
      {(selectedPoint !== undefined || points.length > MAX_POINT_COUNT_WITHOUT_HINT) && (
        <Typography variant="caption" color={selectedPoint ? 'text' : 'textSecondary'} isCentered>
          {selectedPoint ? describePoint(selectedPoint) : t('charts.tapHint')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes `locationX` relative to this view instead of the child under the finger.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
