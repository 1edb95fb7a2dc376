import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePlatform } from '../../platform/PlatformContext';
import {
  buttonGradient,
  createStyles,
  type ForegroundColor,
  radius,
  spacing,
  useForegroundColor,
} from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';

type Variant = 'primary' | 'secondary' | 'destructive';

const LABEL_COLORS: Record<Variant | 'disabled', ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onPrimary',
  disabled: 'neutral',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Variant;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`, and omits `icon` in a narrow window. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  fill = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { Gradient } = usePlatform();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  const indicatorColor = useForegroundColor(color);
  const isCompact = useIsNarrowWindow() && fill;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, styles[appearance], fill && styles.fill]}
    >
      {appearance === 'primary' && (
        <Gradient colors={buttonGradient} style={StyleSheet.absoluteFill} />
      )}
      {isPending && <ActivityIndicator aria-hidden color={indicatorColor} />}
      {icon && !isPending && !isCompact && <Icon name={icon} color={color} />}
      <Typography variant="button" color={color} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  destructive: { backgroundColor: colors.destructive },
  disabled: { backgroundColor: tones.neutral.tint },
}));
