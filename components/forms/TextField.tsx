import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { ImeSafeInput, type ImeSafeInputProps } from './ImeSafeInput';
import { useInputBoxStyle } from './useInputBoxStyle';

type InputOptions = Pick<
  ImeSafeInputProps,
  'placeholder' | 'multiline' | 'keyboardType' | 'autoFocus' | 'autoCapitalize' | 'style'
>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputOptions
}: FieldProps<Values, Output> & InputOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: fieldState.invalid, isFocused });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ImeSafeInput
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[boxStyle, inputOptions.multiline && styles.multiline, style]}
        {...inputOptions}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 140, maxHeight: 320, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
