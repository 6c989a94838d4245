import { Mutex } from 'async-mutex';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Database } from '@/database/Database';
import type { Settings } from '@/domain/settings';
import { applyPendingSettings } from '@/services/backup/replaceData';
import type { KeyValueStore } from '@/services/KeyValueStore';
import { writeSettings } from '@/services/settingsStorage';

import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsState {
  settings: Settings;
  /** Stores `changes` and then publishes them. If storing fails, it rejects and the settings are unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Runs `replaceData`, which stores the settings that it returns, with no update in between. Then publishes them. */
  replaceSettings(replaceData: (currentSettings: Settings) => Promise<Settings>): Promise<void>;
}

const SettingsContext = createContext<StoreApi<SettingsState> | null>(null);

function createSettingsStore(
  database: Database,
  keyValueStore: KeyValueStore,
  initialSettings: Settings,
): StoreApi<SettingsState> {
  const mutex = new Mutex();
  return createStore((setState, getState) => ({
    settings: initialSettings,
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...getState().settings, ...changes };
        // Settings that remained pending would overwrite this update at the next launch.
        await applyPendingSettings(database, keyValueStore);
        await writeSettings(keyValueStore, settings);
        setState({ settings });
      }),
    replaceSettings: (replaceData) =>
      mutex.runExclusive(async () => setState({ settings: await replaceData(getState().settings) })),
  }));
}

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>): ReactNode {
  const database = useDatabase();
  const { keyValueStore } = useServices();
  const [store] = useState(() => createSettingsStore(database, keyValueStore, initialSettings));
  return <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useStore(useRequiredContext(SettingsContext, 'SettingsContext'));
}
