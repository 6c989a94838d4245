import { settingsSchema, type Settings } from '@/domain/settings';

import type { KeyValueStore } from './KeyValueStore';

const SETTINGS_KEY = 'settings';

export async function readSettings(store: KeyValueStore): Promise<Settings> {
  const json = await store.getItem(SETTINGS_KEY);
  return settingsSchema.parse(JSON.parse(json ?? '{}'));
}

export function writeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settingsSchema.parse(settings)));
}
