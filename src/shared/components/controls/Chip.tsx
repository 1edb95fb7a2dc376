import type { ReactElement } from 'react';

import { createStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Typography } from '../base/Typography';

interface Props extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'aria-label'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="label" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
