import { act, fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { findRestoreState } from '@/database/repositories/restoreState';
import { settingsSchema } from '@/domain/settings';
import { readLockRecord } from '@/services/lock/lockStorage';
import { readSettings, writeSettings } from '@/services/settingsStorage';
import {
  chooseBackupFile,
  deleteAllThroughScreens,
  openBackupScreen,
  restoreThroughScreens,
} from '@/test/backupActions';
import { fillEveryTable } from '@/test/builders/backup';
import { saveTestCustomer } from '@/test/builders/customers';
import { enableTestLock } from '@/test/builders/lock';
import { saveTestTask } from '@/test/builders/tasks';
import { flushUpdates, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { toInstant } from '@/test/testDatabase';
import { backUpDevice, createTestDevice, readAllRecords } from '@/test/testDevice';

const OLD_NAMES = ['Aoba Bakery', 'Hamakaze Hotel'];

let app;
let backupBytes;
let japaneseBackupBytes;

async function createBackupBytes(settings) {
  const source = await createTestDevice();
  await fillEveryTable(source);
  await writeSettings(source.services.keyValueStore, settingsSchema.parse(settings));
  return backUpDevice(source);
}

async function readCustomerNames() {
  return (await readAllRecords(app)).customers.map(({ name }) => name);
}

function getReminderTitles() {
  return [...app.services.notificationScheduler.notificationsByTaskId.values()].map(({ title }) => title);
}

beforeAll(async () => {
  backupBytes = await createBackupBytes({ closingDay: 20 });
  japaneseBackupBytes = await createBackupBytes({ language: 'ja' });
});

beforeEach(async () => {
  app = await createTestApp();
  for (const name of OLD_NAMES) await saveTestCustomer(app.database, { name });
  await saveTestTask(app.database, { title: 'Old task', dueAt: toInstant('2027-04-15T10:00') });
  await app.launch();
});

describe('restoring', () => {
  beforeEach(openBackupScreen);

  test("shows the backup's date and counts beside the current counts", async () => {
    await pressButton('Restore a backup');
    await chooseBackupFile(app, backupBytes);

    expect(screen.getByText('Wed, Apr 14 9:41')).toBeOnTheScreen();
    expect(screen.getByLabelText('Customers: 2 now, 1 after')).toBeOnTheScreen();
    expect(screen.getByLabelText('Orders: 0 now, 1 after')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    await pressButton('Restore a backup');
    await chooseBackupFile(app, backupBytes);
    await pressButton('Restore this backup');
    await pressButton('Cancel');

    expect(await readCustomerNames()).toEqual(OLD_NAMES);
  });

  test('shows the cause of a refusal and deletes the picked copy', async () => {
    await pressButton('Restore a backup');
    await chooseBackupFile(app, backupBytes.slice(0, 500));

    expect(screen.getByText(/^This file is incomplete or damaged/)).toBeOnTheScreen();
    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });

  test('names the limit for a file that is too large to read', async () => {
    await pressButton('Restore a backup');
    await chooseBackupFile(app, backupBytes, MAX_BACKUP_BYTES + 1);

    expect(screen.getByText(/^A backup can hold up to 500 MB/)).toBeOnTheScreen();
  });

  test('applies the restored settings without a restart', async () => {
    await restoreThroughScreens(app, japaneseBackupBytes);

    expect(screen.getByText('バックアップを復元しました')).toBeOnTheScreen();
  });

  test('rebuilds the reminders', async () => {
    await restoreThroughScreens(app, backupBytes);

    expect(getReminderTitles()).toEqual(['Send the quote']);
  });

  test('leaves the lock unchanged', async () => {
    await enableTestLock(app);
    const expectedRecord = await readLockRecord(app.services.secureStore);

    await restoreThroughScreens(app, backupBytes);

    expect(await readLockRecord(app.services.secureStore)).toEqual(expectedRecord);
  });

  test("withdraws a toast's Undo as soon as it starts", async () => {
    jest.spyOn(app.services.fileStore, 'writeFile').mockReturnValueOnce(new Promise(() => {}));
    act(() => Toast.show({ text1: 'Deleted', props: { actions: [{ label: 'Undo', onPress: jest.fn() }] } }));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await restoreThroughScreens(app, backupBytes);

    expect(screen.getByText(/^Restoring \d+%/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('runs once on a double tap, so the undo copy holds the old data', async () => {
    await pressButton('Restore a backup');
    await chooseBackupFile(app, backupBytes);
    await pressButton('Restore this backup');

    const confirmButton = screen.getByRole('button', { name: 'Replace all data' });
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await flushUpdates();

    const { undoSummary } = await app.database.runRead(findRestoreState);
    expect(undoSummary.rowCounts['customers.csv']).toBe(OLD_NAMES.length);
  });

  test('shows a failure and can be retried', async () => {
    app.connection.failingSqlPattern = /INSERT INTO "orders"/;
    await restoreThroughScreens(app, backupBytes);
    expect(screen.getByText(/^Could not restore/)).toBeOnTheScreen();

    app.connection.failingSqlPattern = null;
    await pressButton('Restore this backup');
    await pressButton('Replace all data');

    expect(await readCustomerNames()).toEqual(['田中青果']);
  });

  test('keeps a setting that is changed after the restored settings failed to be stored', async () => {
    console.warn.mockImplementationOnce(() => {});
    jest.spyOn(app.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await restoreThroughScreens(app, backupBytes);

    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'English');
    await app.launch();

    expect(await readSettings(app.services.keyValueStore)).toMatchObject({ closingDay: 20, language: 'en' });
  });

  test('offers no undo before the first restore', () => {
    expect(screen.queryByRole('button', { name: /^Undo last restore/ })).toBeNull();
  });

  test('can be undone after a restart', async () => {
    await restoreThroughScreens(app, backupBytes);
    await app.launch();
    await openBackupScreen();

    await pressButton(/^Undo last restore/);
    await pressButton('Review the earlier data');
    await pressButton('Go back to this data');
    await pressButton('Replace all data');

    expect(await readCustomerNames()).toEqual(OLD_NAMES);
  });
});

describe('deleting all data', () => {
  beforeEach(() => pressButton('Settings'));

  test('deletes nothing until the second confirmation is acknowledged', async () => {
    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Delete everything');

    expect(await readCustomerNames()).toEqual(OLD_NAMES);
  });

  test('returns to the empty dashboard', async () => {
    await deleteAllThroughScreens();

    expect(screen.getByRole('button', { name: 'Add your first customer' })).toBeOnTheScreen();
  });

  test('cancels the reminders', async () => {
    await deleteAllThroughScreens();

    expect(getReminderTitles()).toEqual([]);
  });

  test('shows a failure and keeps the data', async () => {
    app.connection.failingSqlPattern = /^COMMIT/;

    await deleteAllThroughScreens();

    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    expect(await readCustomerNames()).toEqual(OLD_NAMES);
  });
});
