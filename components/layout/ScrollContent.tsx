import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { ScrollEndPaddingContext } from './ScreenLayout';

interface ScrollContentProps {
  /** The space between children. Pass 0 when `SectionHeader` separates them. */
  gap?: number;
  children: ReactNode;
}

/** The scrolling body of a detail or settings screen. */
export function ScrollContent({ gap = SPACING.md, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useContext(ScrollEndPaddingContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
});
