import { Mutex } from 'async-mutex';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { KeyValueStore } from '@/services/KeyValueStore';
import { writeSettings } from '@/services/settingsStorage';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsState {
  settings: Settings;
  /** Stores `changes` and then publishes them. If storing fails, it rejects and the settings are unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<StoreApi<SettingsState> | null>(null);

function createSettingsStore(
  keyValueStore: KeyValueStore,
  initialSettings: Settings,
): StoreApi<SettingsState> {
  const mutex = new Mutex();
  return createStore((setState, getState) => ({
    settings: initialSettings,
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...getState().settings, ...changes };
        await writeSettings(keyValueStore, settings);
        setState({ settings });
      }),
  }));
}

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>): ReactNode {
  const { keyValueStore } = useServices();
  const [store] = useState(() => createSettingsStore(keyValueStore, initialSettings));
  return <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useStore(useRequiredContext(SettingsContext, 'SettingsContext'));
}
