import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, typography, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../base/Typography';
import { IsInsideSheetContext } from '../sheets/SheetFrame';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's wrapper, which forwards to a `TextInput`.
const KeyboardAwareInput = BottomSheetTextInput as ComponentType<BareInputProps>;

/**
 * A sheet's content receives new props one render late, through a portal. The input therefore
 * shows typed text from its own state; otherwise the cursor would jump to the end.
 */
function SheetInput({ value, onChangeText, ...props }: BareInputProps): ReactElement {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return (
    <KeyboardAwareInput
      {...props}
      value={text}
      onChangeText={typedText => {
        setText(typedText);
        onChangeText?.(typedText);
      }}
    />
  );
}

/** A themed text input without a frame. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInsideSheetContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS leaves a multiline input behind the keyboard if the input has its own scrolling.
      scrollEnabled={props.multiline ? false : undefined}
      style={[styles.input, { color: colors.text }, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
