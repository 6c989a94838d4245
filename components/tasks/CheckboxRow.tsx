import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CheckboxRowProps {
  /** The accessible name of the checkbox. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
  /** A `ListRow`. */
  children: ReactNode;
}

/** Puts a checkbox before a row, as a separate touch target. */
export function CheckboxRow({ label, isChecked, onToggle, children }: CheckboxRowProps): ReactNode {
  const colors = useThemeColors();
  const circleColors = isChecked
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.controlBorder };

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <View style={[styles.circle, circleColors]}>
          {isChecked && <Icon name="checkmark" size={16} color="onFill" />}
        </View>
      </Touchable>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { zIndex: 1, justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  // The checkbox covers the left padding of ListRow.
  content: { flex: 1, marginLeft: -SPACING.lg },
});
