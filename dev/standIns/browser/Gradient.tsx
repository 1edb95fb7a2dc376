import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from '../../../src/shared/platform/PlatformAdapters';

export function Gradient({ colors, style, children }: GradientProps): ReactElement {
  const background = { backgroundImage: `linear-gradient(to bottom right, ${colors.join()})` };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}
