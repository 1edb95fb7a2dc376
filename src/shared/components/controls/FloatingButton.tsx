import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../../platform/PlatformContext';
import { buttonGradient, createStyles, radius, shadows, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';

const BUTTON_SIZE = 56;

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLabelVisible?: boolean;
}

export function FloatingButton({
  label,
  onPress,
  icon = 'plus',
  isLabelVisible = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { Gradient } = usePlatform();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Gradient colors={buttonGradient} style={styles.content}>
        <Icon name={icon} size={24} color="onPrimary" />
        {isLabelVisible && (
          <Typography variant="button" color="onPrimary">
            {label}
          </Typography>
        )}
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: BUTTON_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
}));
