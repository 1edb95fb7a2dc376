import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../PlatformAdapters';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * The native view is only a background. On iOS the interop layer would inset it by the padding of
 * `style`, and so offset its children twice.
 */
export function Gradient({ colors, style, children }: GradientProps): ReactElement {
  return (
    <View style={[style, styles.container]}>
      <LinearGradient
        colors={[...colors]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
