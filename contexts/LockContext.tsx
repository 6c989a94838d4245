import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import type { LockRecord } from '@/domain/lock';

import { createLockStore, type LockState } from './lockStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const LockContext = createContext<StoreApi<LockState> | null>(null);

export function LockProvider({
  initialRecord,
  children,
}: PropsWithChildren<{ initialRecord: LockRecord | null }>): ReactNode {
  const services = useServices();
  const [store] = useState(() => createLockStore(services, initialRecord));
  const isEnabled = useStore(store, (state) => state.record !== null);

  useEffect(() => {
    // `inactive` is ignored, because the Face ID prompt itself causes it.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') store.getState().enterBackground();
      if (appState === 'active') store.getState().enterForeground();
    });
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    services
      .setAppSwitcherProtection(isEnabled)
      .catch((error: unknown) => console.warn(`setAppSwitcherProtection(${isEnabled}) failed`, error));
  }, [services, isEnabled]);

  return <LockContext value={store}>{children}</LockContext>;
}

export function useLockStore<Selection>(selector: (state: LockState) => Selection): Selection {
  return useStore(useRequiredContext(LockContext, 'LockContext'), selector);
}

/**
 * Returns whether the lock hides the app. With the lock enabled, that includes all time in the background,
 * because only the resume determines whether authentication is needed.
 */
export function useIsLocked(): boolean {
  return useLockStore(
    (state) => state.needsAuthentication || (state.record !== null && state.backgroundStart !== null),
  );
}
