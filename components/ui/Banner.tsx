import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { LabeledAction } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  actions?: LabeledAction[];
}

export function Banner({ tone, icon, message, actions = [] }: BannerProps): ReactNode {
  const colors = useThemeColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <AppText variant="secondary" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            // In a toast, the swipe handler would otherwise cancel a tap that moves by 2 pt.
            <TextButton key={action.label} cancelable={false} color={foreground} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.md,
  },
  content: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.md },
});
