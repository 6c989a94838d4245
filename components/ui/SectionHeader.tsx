import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/constants/tokens';
import type { LabeledAction } from '@/hooks/useToast';
import { formatNumber } from '@/utils/numberFormat';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  color?: ColorName;
  action?: LabeledAction;
  /** Content at the end in place of `action`. */
  trailing?: ReactNode;
}

/** Its height includes the spacing above and below, so it needs no gap around it. */
export function SectionHeader({ title, count, color, action, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color={color} style={styles.title}>
        {count === undefined ? title : `${title} ${formatNumber(count)}`}
      </AppText>
      {action && <TextButton aria-label={`${action.label}, ${title}`} style={styles.action} {...action} />}
      {trailing}
    </View>
  );
}

/** A remark below the card of a section. */
export function SectionFooter({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footer}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  action: { justifyContent: 'flex-end' },
  footer: { paddingVertical: SPACING.sm },
});
