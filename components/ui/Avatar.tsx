import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, type Tone } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  icon?: IconName;
  initial?: string;
  tone?: Tone;
  isLarge?: boolean;
}

/** A tinted circle with an `icon` or an `initial`. */
export function Avatar({ icon, initial, tone = 'primary', isLarge }: AvatarProps): ReactNode {
  const colors = useThemeColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isLarge && styles.large,
        { backgroundColor: colors[background], borderColor: colors.surface },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={isLarge ? 28 : 20} color={foreground} />
      ) : (
        <AppText variant={isLarge ? 'recordName' : 'section'} color={foreground} allowFontScaling={false}>
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The border separates the tint from the light screen background, which has almost the same colour.
  large: { width: 64, height: 64, borderWidth: 4 },
});
