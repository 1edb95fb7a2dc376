import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Typography } from '../base/Typography';
import { Column, Row } from '../layout/Flex';
import type { ChartProps } from './chartData';
import { ChartFrame } from './ChartFrame';
import { computeTicks, createScale, listValues, type Plot } from './chartLayout';
import { describeChart } from './describeChart';
import { positionBarLabel } from './valueLabels';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 48;
const HORIZONTAL_BAR_HEIGHT = 12;
const CORNER_RADIUS = 5;

function VerticalBars({ plot }: { plot: Plot }): ReactElement[] {
  const { left, right, points, scaleY } = plot;
  const { fill } = useTheme().tones.info;
  const width = Math.min(((right - left) / points.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return points.map(({ x, value }, index) => (
    <Rect
      key={index}
      x={x - width / 2}
      y={scaleY(Math.max(value ?? 0, 0))}
      width={width}
      height={Math.abs(scaleY(value ?? 0) - scaleY(0))}
      rx={Math.min(CORNER_RADIUS, width / 4)}
      fill={fill}
    />
  ));
}

function HorizontalBarChart({ title, points }: ChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const values = [0, ...listValues(points)];
  const scalePercent = createScale(values, 0, 100);
  const shape = { height: HORIZONTAL_BAR_HEIGHT, rx: CORNER_RADIUS };
  return (
    <Column gap="md" accessible role="img" aria-label={describeChart(title, points)}>
      {points.map(({ label, value, valueLabel }, index) => (
        <Column gap="xs" key={index}>
          <Row align="flex-end">
            <Column fill>
              <Typography variant="caption" numberOfLines={2}>
                {label}
              </Typography>
            </Column>
            <Typography variant="label">{valueLabel}</Typography>
          </Row>
          <Svg width="100%" height={HORIZONTAL_BAR_HEIGHT}>
            <Rect {...shape} width="100%" fill={colors.surfaceInset} />
            <Rect
              {...shape}
              x={`${scalePercent(Math.min(value ?? 0, 0))}%`}
              width={`${Math.abs(scalePercent(value ?? 0) - scalePercent(0))}%`}
              fill={tones.info.fill}
            />
          </Svg>
        </Column>
      ))}
    </Column>
  );
}

interface Props extends ChartProps {
  /** "horizontal" gives each bar a row with its full label and value, and needs no `ticks`. */
  orientation?: 'vertical' | 'horizontal';
}

export function BarChart({ title, points, ticks, orientation = 'vertical' }: Props): ReactElement {
  if (orientation === 'horizontal') {
    return <HorizontalBarChart title={title} points={points} />;
  }
  return (
    <ChartFrame
      title={title}
      points={points}
      ticks={ticks ?? computeTicks([0, ...listValues(points)])}
      positionValueLabel={positionBarLabel}
      renderMarks={plot => <VerticalBars plot={plot} />}
    />
  );
}
