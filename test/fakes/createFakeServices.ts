import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import type { SqlConnection } from '@/database/SqlConnection';
import { MemoryKeyValueStore } from '@/dev/stand-ins/MemoryKeyValueStore';
import type { AppServices } from '@/services/AppServices';

import { FakeDatePicker } from './FakeDatePicker';
import { FakeLinkOpener } from './FakeLinkOpener';
import { createFakeFileServices, type FakeFileServices } from './fileServices';
import { createFakeLockServices, type FakeLockServices } from './lockServices';
import { createFakeReminderServices, type FakeReminderServices } from './reminderServices';

export type FakeServices = AppServices &
  FakeFileServices &
  FakeLockServices &
  FakeReminderServices & { linkOpener: FakeLinkOpener };

export function createFakeServices(connection: SqlConnection, languageCode: string): FakeServices {
  return {
    ...createFakeFileServices(),
    ...createFakeLockServices(),
    ...createFakeReminderServices(),
    openSqlConnection: async () => connection,
    keyValueStore: new MemoryKeyValueStore(),
    linkOpener: new FakeLinkOpener(),
    datePicker: { presentation: Platform.OS === 'android' ? 'dialog' : 'inline', Component: FakeDatePicker },
    generateId: randomUUID,
    getLanguageCodes: () => [languageCode],
    readClipboardText: jest.fn(async () => ''),
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}
