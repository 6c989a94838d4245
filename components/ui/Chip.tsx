import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action or a menu. */
  role?: 'button' | 'radio' | 'checkbox';
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  leadingIcon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const colors = useThemeColors();
  const foreground = isSelected ? 'onFill' : 'textSecondary';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, pillColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={14} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** One row of chips that scrolls to the screen edges. Its parent must have gutter padding. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines, for forms. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
