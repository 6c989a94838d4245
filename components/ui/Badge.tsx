import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[TONES[tone].background], borderColor: colors.surface }]}
    >
      <AppText variant="badge" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The border is visible only outside a card, where the tint alone would not outline the badge.
  badge: { borderWidth: 1, borderRadius: RADIUS.round, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
