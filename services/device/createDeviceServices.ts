import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Share } from 'react-native';

import type { AppServices } from '../AppServices';
import { deviceDatePicker } from './datePicker';
import { createDeviceFileServices } from './fileServices';
import { playDeviceHaptic } from './haptics';
import { deviceLinkOpener } from './linkOpener';
import { createDeviceLockServices } from './lockServices';
import { createDeviceReminderServices } from './reminderServices';
import { openDeviceSqlConnection } from './sqlConnection';

export function createDeviceServices(): AppServices {
  return {
    ...createDeviceFileServices(),
    ...createDeviceLockServices(),
    ...createDeviceReminderServices(),
    openSqlConnection: openDeviceSqlConnection,
    keyValueStore: AsyncStorage,
    linkOpener: deviceLinkOpener,
    datePicker: deviceDatePicker,
    generateId: randomUUID,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    readClipboardText: () => getStringAsync(),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    playHaptic: playDeviceHaptic,
    hideSplashScreen,
  };
}
