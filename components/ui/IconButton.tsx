import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { background: null, foreground: 'primaryText' },
  surface: { background: 'surface', foreground: 'primaryText' },
  primary: { background: 'primary', foreground: 'onFill' },
  tonal: { background: 'primaryBackground', foreground: 'primaryText' },
  neutral: { background: 'surfaceSecondary', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useThemeColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...touchableProps}>
      <View style={[styles.centered, styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={background ? 20 : 24} color={foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, borderRadius: RADIUS.round },
});
