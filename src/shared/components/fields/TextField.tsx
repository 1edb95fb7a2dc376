import { type ReactElement, useState } from 'react';
import { Platform, type TextInputProps, View } from 'react-native';

import { t } from '../../i18n';
import { Icon, type IconName } from '../base/Icon';
import { IconButton } from '../controls/IconButton';
import { BareInput, type BareInputProps } from './BareInput';
import { type FieldBinding, FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings for each kind of content. */
export const INPUT_KINDS = {
  text: {},
  code: { autoCapitalize: 'characters', autoCorrect: false },
  unit: VERBATIM,
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  url: { ...VERBATIM, keyboardType: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The numeric keypads of iOS have no minus sign.
  signedDecimal: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldBinding<string>,
    FieldFrameProps,
    Omit<BareInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur'> {
  kind?: keyof typeof INPUT_KINDS;
  icon?: IconName;
}

export function TextField({
  label,
  hint,
  error,
  fill,
  kind = 'text',
  icon,
  onChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  return (
    <FieldFrame label={label} hint={hint} error={error} fill={fill}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} />}
        <BareInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...INPUT_KINDS[kind]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
