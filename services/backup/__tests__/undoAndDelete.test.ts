import { settingsSchema } from '@/domain/settings';
import { writeDraft } from '@/services/draftStorage';
import { readSettings, writeSettings } from '@/services/settingsStorage';
import { fillEveryTable } from '@/test/builders/backup';
import { saveTestCustomer } from '@/test/builders/customers';
import {
  backUpDevice,
  createTestDevice,
  readAllRecords,
  restoreDevice,
  undoRestore,
} from '@/test/testDevice';

import { deleteAllData } from '../replaceData';

const OLD_SETTINGS = settingsSchema.parse({ closingDay: 20, language: 'ja' });

let device;
let oldRecords;
let backupBytes;

beforeEach(async () => {
  const source = await createTestDevice();
  await fillEveryTable(source, 'Restored');
  backupBytes = await backUpDevice(source);

  device = await createTestDevice();
  await fillEveryTable(device, 'Replaced');
  await writeSettings(device.services.keyValueStore, OLD_SETTINGS);
  oldRecords = await readAllRecords(device);
  await restoreDevice(device, backupBytes);
});

test('undoing returns the replaced rows and files', async () => {
  await undoRestore(device);

  expect(await readAllRecords(device)).toEqual(oldRecords);
});

test('undoing returns the replaced settings, and does not count as a backup', async () => {
  await undoRestore(device);

  expect(await readSettings(device.services.keyValueStore)).toEqual(OLD_SETTINGS);
});

test('undoing twice returns the work entered after the restore', async () => {
  await saveTestCustomer(device.database, { name: 'Entered later' });
  const expectedRecords = await readAllRecords(device);

  await undoRestore(device);
  await undoRestore(device);

  expect(await readAllRecords(device)).toEqual(expectedRecords);
});

test('a second restore deletes the files of the previous undo copy', async () => {
  await restoreDevice(device, backupBytes);

  const fileTexts = [...device.services.fileStore.storedFiles.values()].map((bytes) =>
    Buffer.from(bytes).toString(),
  );
  expect(fileTexts).toEqual(['Restored', 'Restored']);
});

describe('deleteAllData', () => {
  beforeEach(async () => {
    await writeDraft(device.services.keyValueStore, 'customer', {
      openedAt: '2027-04-14T00:00:00.000Z',
      values: { name: 'Draft' },
    });
    device.services.fileStore.addTemporaryFile('shared.zip', backupBytes);
    await deleteAllData(device.database, device.services, OLD_SETTINGS);
  });

  test('deletes every record', async () => {
    expect(Object.values(await readAllRecords(device)).flat()).toEqual([]);
  });

  test('deletes stored and temporary files', () => {
    const { storedFiles, temporaryFiles } = device.services.fileStore;

    expect([...storedFiles.keys(), ...temporaryFiles.keys()]).toEqual([]);
  });

  test('deletes drafts', async () => {
    expect(await device.services.keyValueStore.getAllKeys()).toEqual(['settings']);
  });

  test('deletes the undo copy', async () => {
    await expect(undoRestore(device)).rejects.toThrow('no undoSummary');
  });

  test('leaves no deleted text in the database file', () => {
    expect(Buffer.from(device.connection.exportBytes()).toString('latin1')).not.toMatch(/Replaced|Restored/);
  });

  test('resets every setting except the language', async () => {
    expect(await readSettings(device.services.keyValueStore)).toEqual(
      settingsSchema.parse({ language: 'ja' }),
    );
  });
});
