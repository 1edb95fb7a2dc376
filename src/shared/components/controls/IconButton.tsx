import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  type ForegroundColor,
  radius,
  type Tone,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';

type Variant = 'plain' | 'outlined' | 'header';

const ICON_COLORS: Record<Variant, ForegroundColor> = {
  plain: 'textSecondary',
  outlined: 'primary',
  header: 'onPrimary',
};
const HEADER_BUTTON_SIZE = 44;

interface Props {
  icon: IconName;
  /** The accessible name. It must also state what `badgeTone` signals. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  color?: ForegroundColor;
  badgeTone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeTone,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      hitSlop={variant === 'header' ? (TOUCH_TARGET_SIZE - HEADER_BUTTON_SIZE) / 2 : 0}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[variant]} />
      {badgeTone && <View style={[styles.badge, { backgroundColor: tones[badgeTone].fill }]} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radius.input,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  header: {
    width: HEADER_BUTTON_SIZE,
    height: HEADER_BUTTON_SIZE,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.headerSurface,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radius.round,
  },
}));
