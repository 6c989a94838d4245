import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/tokens';

// The height of the footer that is pinned above the keyboard, plus a row of suggestions or a hint below the input.
const KEYBOARD_OFFSET = 144;

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(field: View, container: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(container, (_left, top) => resolve(top)));
}

/** Keeps the focused input above the keyboard, and scrolls to the topmost error whenever `submitCount` changes. */
export function FormScrollView({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((offsets) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...offsets) - SPACING.lg),
        animated: !isMotionReduced,
      });
    });
  }, [submitCount, invalidFields, isMotionReduced]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: KEYBOARD_OFFSET,
  },
});
