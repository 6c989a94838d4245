import { createContext, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/tokens';

/** Receives the horizontal centre of a selected chip, relative to the scroll content. Null outside `ChipScroller`. */
export const SelectedChipContext = createContext<((centerX: number) => void) | null>(null);

/**
 * One row of chips that scrolls to the screen edges and centres the most recently selected chip.
 * Its parent must have gutter padding.
 */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [selectedCenterX, setSelectedCenterX] = useState<number | null>(null);

  useEffect(() => {
    if (selectedCenterX === null || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenterX - viewportWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenterX, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SelectedChipContext value={setSelectedCenterX}>{children}</SelectedChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
