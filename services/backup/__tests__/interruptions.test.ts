import { openDatabase } from '@/database/Database';
import { findRestoreState } from '@/database/repositories/restoreState';
import { MemoryKeyValueStore } from '@/dev/stand-ins/MemoryKeyValueStore';
import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import { settingsSchema } from '@/domain/settings';
import { listDrafts, writeDraft } from '@/services/draftStorage';
import { readSettings, writeSettings } from '@/services/settingsStorage';
import { startApp } from '@/services/startApp';
import { fillEveryTable } from '@/test/builders/backup';
import {
  backUpDevice,
  createTestDevice,
  readAllRecords,
  restoreDevice,
  undoRestore,
} from '@/test/testDevice';

import { deleteAllData } from '../replaceData';

const READ_METHOD_PATTERN = /^(get|read|list|find)/;

/** Numbers the writes of the objects that it wraps, and fails those for which `shouldFail` returns true. */
class WriteInterceptor {
  writeCount = 0;
  hasCommitted = false;

  constructor(private readonly shouldFail: (writeIndex: number) => boolean) {}

  wrapObject(target) {
    return new Proxy(target, {
      get:
        (_, methodName) =>
        (...values) =>
          this.callMethod(target, methodName, values),
    });
  }

  private async callMethod(target, methodName, values) {
    const isRead = READ_METHOD_PATTERN.test(methodName) || /^\s*(SELECT|PRAGMA)/i.test(values[0]);
    if (!isRead) {
      const writeIndex = this.writeCount++;
      if (this.shouldFail(writeIndex)) throw new Error(`Injected a failure at writeIndex ${writeIndex}`);
    }
    this.hasCommitted ||= values[0] === 'COMMIT';
    return target[methodName](...values);
  }
}

async function createFilledDevice(customerName, closingDay) {
  const device = await createTestDevice();
  await fillEveryTable(device, customerName);
  await writeSettings(device.services.keyValueStore, settingsSchema.parse({ closingDay }));
  return device;
}

async function cloneDevice({ connection, services }) {
  const clone = await createTestDevice(connection.exportBytes());
  for (const [filePath, bytes] of services.fileStore.storedFiles) {
    await clone.services.fileStore.writeFile(filePath, bytes);
  }
  for (const key of await services.keyValueStore.getAllKeys()) {
    await clone.services.keyValueStore.setItem(key, await services.keyValueStore.getItem(key));
  }
  return clone;
}

/** Starts a new process on the device's storage, which discards an open transaction, and returns all its data. */
async function readStateAfterRestart({ connection, services }) {
  await connection.executeScript('ROLLBACK').catch(() => {});
  const { database, settings } = await startApp({
    ...services,
    secureStore: new MemoryKeyValueStore(),
    openSqlConnection: () => openMemorySqlConnection(connection.exportBytes()),
  });
  return {
    records: await readAllRecords({ database, services }),
    fileContents: [...services.fileStore.storedFiles.values()].map(String).sort(),
    settings,
    storedSettings: await readSettings(services.keyValueStore),
    drafts: await listDrafts(services.keyValueStore, 'customer'),
    restoreState: await database.runRead(findRestoreState),
  };
}

let oldDevice;
let newBackupBytes;

beforeAll(async () => {
  // The old data includes a draft and the undo copy of an earlier restore.
  oldDevice = await createFilledDevice('Oldest', 10);
  await restoreDevice(oldDevice, await backUpDevice(await createFilledDevice('Old', 15)));
  await writeDraft(oldDevice.services.keyValueStore, 'customer', {
    openedAt: '2027-04-14T00:00:00.000Z',
    values: { name: 'Draft' },
  });
  newBackupBytes = await backUpDevice(await createFilledDevice('New', 20));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function runWithFailures(runOperation, shouldFail) {
  const device = await cloneDevice(oldDevice);
  const interceptor = new WriteInterceptor(shouldFail);
  const database = await openDatabase(interceptor.wrapObject(device.connection));
  const services = {
    ...device.services,
    fileStore: interceptor.wrapObject(device.services.fileStore),
    keyValueStore: interceptor.wrapObject(device.services.keyValueStore),
  };
  const [{ status }] = await Promise.allSettled([runOperation({ database, services })]);
  const { writeCount, hasCommitted } = interceptor;
  return { device, writeCount, hasCommitted, hasSucceeded: status === 'fulfilled' };
}

describe.each([
  ['a restore', (device) => restoreDevice(device, newBackupBytes)],
  ['an undo', undoRestore],
  [
    'a deletion of all data',
    ({ database, services }) => deleteAllData(database, services, settingsSchema.parse({})),
  ],
])('during %s', (_, runOperation) => {
  let oldState;
  let newState;
  let writeIndexes;

  beforeAll(async () => {
    const { device, writeCount } = await runWithFailures(runOperation, () => false);
    oldState = await readStateAfterRestart(await cloneDevice(oldDevice));
    newState = await readStateAfterRestart(device);
    writeIndexes = [...Array(writeCount).keys()];
  });

  test.each(['records', 'settings', 'drafts'])('an uninterrupted run changes the %s', (partName) => {
    expect(newState[partName]).not.toEqual(oldState[partName]);
  });

  test('a failure of any one write gives the old data with an error, or the new data without one', async () => {
    for (const failingIndex of writeIndexes) {
      const { device, hasSucceeded } = await runWithFailures(runOperation, (index) => index === failingIndex);

      expect(await readStateAfterRestart(device)).toEqual(hasSucceeded ? newState : oldState);
    }
  });

  test('a process killed at any write gives the old data before the commit, and the new data after it', async () => {
    for (const killIndex of writeIndexes) {
      const { device, hasCommitted } = await runWithFailures(runOperation, (index) => index >= killIndex);

      expect(await readStateAfterRestart(device)).toEqual(hasCommitted ? newState : oldState);
    }
  });
});

test('a failed restore deletes its staged files without a restart', async () => {
  const device = await cloneDevice(oldDevice);
  await device.connection.executeScript(
    "CREATE TRIGGER fail_last_write BEFORE UPDATE ON restore_state BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  await expect(restoreDevice(device, newBackupBytes)).rejects.toThrow();

  expect(device.services.fileStore.storedFiles).toEqual(oldDevice.services.fileStore.storedFiles);
});

test('the app starts with the restored settings while the key-value store still rejects writes', async () => {
  const device = await cloneDevice(oldDevice);
  jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await restoreDevice(device, newBackupBytes);

  const { settings } = await readStateAfterRestart(device);

  expect(settings.closingDay).toBe(20);
});
