import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING, type ColorName } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onFill' },
  tonal: { background: 'primaryBackground', foreground: 'primaryText' },
  neutral: { background: 'surfaceSecondary', foreground: 'text' },
  surface: { background: 'surface', foreground: 'primaryText' },
  danger: { background: 'danger', foreground: 'onFill' },
  dangerSurface: { background: 'surface', foreground: 'dangerText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Fills the free width of a row, such as a screen's footer. */
  isFlexible?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isFlexible,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        background === 'surface' && styles.raised,
        isFlexible && styles.flexible,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="section" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  flexible: { flex: 1, minWidth: 96 },
  raised: { boxShadow: CARD_SHADOW },
  label: { flexShrink: 1 },
});
