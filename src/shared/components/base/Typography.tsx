import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ForegroundColor,
  type TextVariant,
  typography,
  useForegroundColor,
} from '../../theme';

export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const colorStyle = { color: useForegroundColor(color) };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], colorStyle, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
