import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

const KEYBOARDS_WITHOUT_RETURN_KEY = ['number-pad', 'decimal-pad', 'phone-pad'];

/** `maxLength` is omitted because it truncates text during IME composition. */
export interface ImeSafeInputProps extends Omit<TextInputProps, 'defaultValue' | 'maxLength'> {
  value: string;
  onChangeText(text: string): void;
}

/**
 * A text input with a controlled interface and an uncontrolled native view. Writing typed text back to the
 * view breaks Japanese composition on iOS, so the view is remounted only when `value` changes to text that
 * the user did not type.
 */
export function ImeSafeInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  autoFocus,
  style,
  ...inputProps
}: ImeSafeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  // The native view reverts to `defaultValue` when its text attributes change, as on a switch to dark mode.
  const textAttributes = `${colors.text}:${useWindowDimensions().fontScale}`;
  const [nativeView, setNativeView] = useState({
    revision: 0,
    initialText: value,
    textAttributes,
    autoFocus,
  });
  const [nativeText, setNativeText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const [isFocused, setIsFocused] = useState(false);

  const isValueReplaced = value !== previousValue && value !== nativeText;
  if (value !== previousValue) setPreviousValue(value);
  if (isValueReplaced || textAttributes !== nativeView.textAttributes) {
    setNativeText(value);
    setNativeView({
      revision: nativeView.revision + 1,
      initialText: value,
      textAttributes,
      autoFocus: isFocused,
    });
  }

  // With these props, iOS adds a Done bar above a keyboard that has no return key.
  const doneBarProps: TextInputProps = KEYBOARDS_WITHOUT_RETURN_KEY.includes(inputProps.keyboardType ?? '')
    ? { returnKeyType: 'done', inputAccessoryViewButtonLabel: t('common.done') }
    : {};

  return (
    <TextInput
      key={nativeView.revision}
      defaultValue={nativeView.initialText}
      onChangeText={(text) => {
        setNativeText(text);
        onChangeText(text);
      }}
      autoFocus={nativeView.autoFocus}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.text }, style]}
      {...doneBarProps}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, fontSize: TYPOGRAPHY.body.fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});
