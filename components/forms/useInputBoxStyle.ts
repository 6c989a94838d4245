import type { ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

type InputBoxStyle = Pick<
  ViewStyle,
  'minHeight' | 'borderWidth' | 'borderRadius' | 'paddingHorizontal' | 'backgroundColor' | 'borderColor'
>;

/** Returns the box shared by text inputs, the search field and picker fields. */
export function useInputBoxStyle({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): InputBoxStyle {
  const colors = useThemeColors();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return {
    minHeight: 46,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.dangerText : validBorderColor,
  };
}
