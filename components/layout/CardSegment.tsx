import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS } from '@/constants/tokens';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Divider } from '../ui/Card';

/** One row of a virtualized section. Consecutive segments look like one `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
