import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  isFilled?: boolean;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  isFilled = false,
  size = 40,
}: Props): ReactElement {
  const { fill, tint } = useTheme().tones[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: isFilled ? fill : tint }]}
    >
      <Icon name={icon} size={size * 0.55} color={isFilled ? 'onPrimary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
});
