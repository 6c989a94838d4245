import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLocked, useLockStore } from '@/contexts/LockContext';

import { LockScreen } from './LockScreen';

/**
 * Hides `children`, which include every screen, sheet and toast, while the app is locked. They mount at the
 * first unlock and then stay mounted, so that a form keeps its input.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const isLocked = useIsLocked();
  const needsAuthentication = useLockStore((state) => state.needsAuthentication);
  const timeoutCount = useLockStore((state) => state.timeoutCount);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      <View
        testID="lockable-content"
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {/* The key repeats the biometric prompt when an already locked app resumes. */}
      {needsAuthentication && <LockScreen key={timeoutCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: none` would destroy the native views, along with their scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
