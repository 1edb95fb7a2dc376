import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, radius } from '../../theme';
import { ListRow, type ListRowProps } from '../layout/ListRow';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The row around it is the control. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconTone' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles wherever it is tapped. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  iconTone,
  style,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      icon={icon}
      iconTone={iconTone}
      style={style}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onPrimary },
}));
