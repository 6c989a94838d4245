import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';

/** A labelled, selectable value on a detail screen. */
export function PropertyRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
