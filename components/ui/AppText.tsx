import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular figures, for amounts and counts. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Avoids an orphan on the last line, as UILabel does.
      lineBreakStrategyIOS="standard"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
