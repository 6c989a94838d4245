import { useContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { SelectedChipContext } from './ChipScroller';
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

/** Reports a selected chip's position to its `ChipScroller`. Returns the chip's `onLayout` handler. */
function useScrollIntoView(isSelected: boolean): ((event: LayoutChangeEvent) => void) | undefined {
  const reportSelectedCenterX = useContext(SelectedChipContext);
  const [centerX, setCenterX] = useState<number | null>(null);

  useEffect(() => {
    if (isSelected && centerX !== null) reportSelectedCenterX?.(centerX);
  }, [isSelected, centerX, reportSelectedCenterX]);

  if (reportSelectedCenterX === null) return undefined;
  return ({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2);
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
  const handleLayout = useScrollIntoView(isSelected);
  const foreground = isSelected ? 'onFill' : 'textSecondary';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onLayout={handleLayout}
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
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
