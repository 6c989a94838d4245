import { openDatabase } from '@/database/Database';
import type { AppServices } from '@/services/AppServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { clear as clearIndexedDb } from 'idb-keyval';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewFileServices } from './fileServices';
import { createPreviewLockServices } from './lockServices';
import { openPersistentSqlConnection } from './persistentSqlConnection';
import { createPreviewReminderServices } from './reminderServices';
import { reportStandInAction } from './standInLog';
import { generateDataSet } from '../data/generateDataSet';
import type { PreviewOptions } from '../previewOptions';

const SIMULATED_CALL_DURATION_MS = 1000;

async function openPreviewUrl(url: string): Promise<boolean> {
  reportStandInAction(`Opened ${decodeURI(url)}`);
  if (url.startsWith('tel:')) {
    // The browser's AppState reports `active` on this event, as a phone does after the call ends.
    setTimeout(() => document.dispatchEvent(new Event('visibilitychange')), SIMULATED_CALL_DURATION_MS);
  }
  return true;
}

export function createPreviewServices({ resetDataSet, languageCode }: PreviewOptions): AppServices {
  const storageReset = resetDataSet ? clearIndexedDb() : Promise.resolve();

  const services: AppServices = {
    ...createPreviewFileServices(),
    ...createPreviewLockServices(),
    ...createPreviewReminderServices(),
    async openSqlConnection() {
      await storageReset;
      const { connection, isNew } = await openPersistentSqlConnection();
      if (isNew) {
        await generateDataSet(await openDatabase(connection), services, {
          name: resetDataSet ?? 'sample',
          seed: 1,
          now: new Date(),
        });
      }
      return connection;
    },
    keyValueStore: AsyncStorage,
    linkOpener: { openUrl: openPreviewUrl },
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    generateId: () => crypto.randomUUID(),
    getLanguageCodes: () => [languageCode],
    readClipboardText: () => getStringAsync(),
    async copyText(text) {
      await setStringAsync(text);
      reportStandInAction(`Copied ${text}`);
    },
    shareText: async (text) => reportStandInAction(`Shared ${text}`),
    playHaptic: (kind) => console.debug(`Haptic: ${kind}`),
    hideSplashScreen: () => console.debug('Splash screen hidden'),
  };
  return services;
}
