import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/tokens';
import type { ProgressStore } from '@/hooks/useProgressStore';

import { AppText } from './AppText';
import { ProgressBar } from '../charts/ProgressBar';

/** The state of a long operation. It has the height of a button, so that it can replace one. */
export function ProgressStatus({ label, progress }: { label: string; progress: ProgressStore }): ReactNode {
  const fraction = useStore(progress);
  return (
    <View style={styles.status}>
      <AppText variant="label" color="textSecondary" isCentered isNumeric>
        {label} {Math.floor(fraction * 100)}%
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%', minHeight: 48, justifyContent: 'center', gap: SPACING.sm },
});
