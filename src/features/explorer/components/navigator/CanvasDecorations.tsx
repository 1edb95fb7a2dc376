import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { createStyles, radius, spacing, useTheme } from '../../../../shared/theme';
import type { PanAxis } from './usePanAxis';

const DOT_SPACING = 20;
const MIN_THUMB_LENGTH = 32;
const TRACK_INSET = spacing.lg;

/** The dots cover only the viewport. Shifting them by less than one period makes them look endless. */
export function DotGrid({ xAxis, yAxis }: { xAxis: PanAxis; yAxis: PanAxis }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { offset: offsetX } = xAxis;
  const { offset: offsetY } = yAxis;
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(offsetX.get() % DOT_SPACING) },
      { translateY: -(offsetY.get() % DOT_SPACING) },
    ],
  }));
  const size = {
    width: xAxis.viewportLength + DOT_SPACING,
    height: yAxis.viewportLength + DOT_SPACING,
  };
  return (
    <Animated.View aria-hidden style={[styles.overlay, translation]}>
      <Svg {...size}>
        <Defs>
          <Pattern id="dots" width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
            <Circle
              cx={DOT_SPACING / 2}
              cy={DOT_SPACING / 2}
              r={1}
              fill={colors.controlOutline}
              fillOpacity={0.45}
            />
          </Pattern>
        </Defs>
        <Rect {...size} fill="url(#dots)" />
      </Svg>
    </Animated.View>
  );
}

interface ScrollIndicatorProps {
  axis: PanAxis;
  isHorizontal?: boolean;
}

/** Shows that the canvas extends beyond the viewport on `axis`. */
export function ScrollIndicator({
  axis,
  isHorizontal = false,
}: ScrollIndicatorProps): ReactElement | null {
  const styles = useStyles();
  const { offset, maxOffset, viewportLength, contentLength } = axis;
  const trackLength = viewportLength - 2 * TRACK_INSET;
  const thumbLength = Math.max(MIN_THUMB_LENGTH, (trackLength * viewportLength) / contentLength);
  const translation = useAnimatedStyle(() => {
    const start = maxOffset > 0 ? (offset.get() / maxOffset) * (trackLength - thumbLength) : 0;
    return { transform: [isHorizontal ? { translateX: start } : { translateY: start }] };
  });
  if (maxOffset === 0) {
    return null;
  }
  const shape = isHorizontal
    ? [styles.horizontal, { width: thumbLength }]
    : [styles.vertical, { height: thumbLength }];
  return <Animated.View style={[styles.overlay, styles.thumb, shape, translation]} />;
}

const useStyles = createStyles(({ tones }) => ({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  thumb: { borderRadius: radius.round, backgroundColor: tones.neutral.fill, opacity: 0.7 },
  horizontal: { left: TRACK_INSET, bottom: 3, height: 3 },
  vertical: { top: TRACK_INSET, right: 3, width: 3 },
}));
