import { act, render } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import { openDatabase, type Database } from '@/database/Database';
import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import { settingsSchema, type Settings } from '@/domain/settings';
import { writeSettings } from '@/services/settingsStorage';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FaultInjectingSqlConnection } from './fakes/FaultInjectingSqlConnection';
import { flushUpdates } from './screenActions';
import { DEFAULT_NOW } from './testDatabase';

interface TestAppOptions {
  /** The local time at which the fake clock starts. */
  now?: string;
  languageCode?: string;
  settings?: Partial<Settings>;
}

export interface TestApp {
  services: FakeServices;
  connection: FaultInjectingSqlConnection;
  /** For set-up before `launch` and for assertions. The mounted app is not notified of its commits. */
  database: Database;
  /** Mounts the app. A second call unmounts it first, like a killed process; the stored data remains. */
  launch(): Promise<void>;
  changeAppState(state: AppStateStatus): Promise<void>;
}

function installFakeAppState(): TestApp['changeAppState'] {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async (state) => {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach((listener) => listener(state)));
    await flushUpdates();
  };
}

/** Prepares the real `App` with fake services, in-memory SQLite and fake timers. */
export async function createTestApp({
  now = DEFAULT_NOW,
  languageCode = 'en',
  settings,
}: TestAppOptions = {}): Promise<TestApp> {
  const connection = new FaultInjectingSqlConnection(await openMemorySqlConnection());
  const services = createFakeServices(connection, languageCode);
  if (settings) await writeSettings(services.keyValueStore, settingsSchema.parse(settings));
  jest.useFakeTimers({ now: new Date(now) });
  let unmountApp: (() => void) | undefined;

  return {
    services,
    connection,
    database: await openDatabase(connection),
    changeAppState: installFakeAppState(),
    async launch() {
      unmountApp?.();
      unmountApp = render(<App services={services} />).unmount;
      await flushUpdates();
    },
  };
}
