import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  /** Text, which may contain nested `AppText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end, such as a badge or an amount. */
  trailing?: ReactNode;
  /** Buttons. They are siblings of the row's own target, so that screen readers reach them. */
  actions?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  children,
  leading,
  trailing,
  actions,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const contentStyle = [styles.content, Boolean(actions) && styles.contentBeforeActions];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  contentBeforeActions: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
});
