import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ForegroundColor, spacing } from '../../theme';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';

interface Props {
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
}

export function TextButton({ label, onPress, color = 'primary' }: Props): ReactElement {
  return (
    <Touchable hitSlop={spacing.md} onPress={onPress} style={styles.button}>
      <Typography variant="bodyStrong" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: spacing.xxl },
});
