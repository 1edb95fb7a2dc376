import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Marks the pill as a status. */
  hasDot?: boolean;
}

export function Pill({ label, tone = 'primary', icon, hasDot = false }: PillProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: text }]} />}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Typography variant="pill" color={tone} numberOfLines={1}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.round },
});
