import { screen } from '@testing-library/react-native';

import { readLockRecord } from '@/services/lock/lockStorage';
import { readSettings } from '@/services/settingsStorage';
import { openBackupScreen } from '@/test/backupActions';
import { saveTestKnowledgeEntry } from '@/test/builders/library';
import { enableTestLock, unlockApp } from '@/test/builders/lock';
import { pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';
import { toInstant } from '@/test/testDatabase';

async function launchWithData(settings = {}) {
  const app = await createTestApp({ settings });
  await saveTestKnowledgeEntry(app.database);
  await app.launch();
  return app;
}

async function readLastBackupAt(app) {
  return (await readSettings(app.services.keyValueStore)).lastBackupAt;
}

describe('the dashboard', () => {
  test('gives no advice without data', async () => {
    await (await createTestApp()).launch();

    expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
  });

  test('advises a first backup when any table has data', async () => {
    await launchWithData();

    expect(screen.getByText('You have no backup yet.')).toBeOnTheScreen();
  });

  test('gives no advice 6 days after a backup', async () => {
    await launchWithData({ lastBackupAt: toInstant('2027-04-08T00:00') });

    expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
  });

  test('advises a backup after 7 days', async () => {
    await launchWithData({ lastBackupAt: toInstant('2027-04-07T23:59') });

    expect(screen.getByText('Last backup was 7 days ago.')).toBeOnTheScreen();
  });

  test('opens the backup screen from the advice', async () => {
    await launchWithData();

    await pressButton('Back up');

    expect(screen.getByRole('button', { name: 'Save to a folder' })).toBeOnTheScreen();
  });
});

describe('the backup screen', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithData();
    await openBackupScreen();
  });

  test('records a backup that was saved to a directory', async () => {
    await pressButton('Save to a folder');

    expect(screen.getByText('Wed, Apr 14 9:41')).toBeOnTheScreen();
    expect(await readLastBackupAt(app)).not.toBeNull();
  });

  test('records nothing when the directory picker is cancelled', async () => {
    app.services.saveToPickedDirectory.mockResolvedValueOnce(false);

    await pressButton('Save to a folder');

    expect(await readLastBackupAt(app)).toBeNull();
  });

  test('shows an error and records nothing when the save fails', async () => {
    app.services.saveToPickedDirectory.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save to a folder');

    expect(screen.getByText(/^The backup was not saved/)).toBeOnTheScreen();
    expect(await readLastBackupAt(app)).toBeNull();
  });

  test('records a shared backup after the user confirms it', async () => {
    await pressButton('Share');
    await pressButton('Yes, it is saved');

    expect(await readLastBackupAt(app)).not.toBeNull();
  });

  test('records nothing when the user says that sharing was cancelled', async () => {
    await pressButton('Share');
    await pressButton('No, I cancelled');

    expect(await readLastBackupAt(app)).toBeNull();
  });

  test('shows progress in place of the buttons', async () => {
    jest.spyOn(app.services.fileStore, 'readTemporaryFile').mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Share');

    expect(screen.getByText('Backing up 70%')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

test('a backup contains neither the passcode hash nor its salt', async () => {
  const app = await createTestApp();
  await enableTestLock(app);
  const { passcodeHash, salt } = await readLockRecord(app.services.secureStore);
  await app.launch();
  await unlockApp();
  await openBackupScreen();

  await pressButton('Save to a folder');

  const [bytes] = app.services.pickedDirectoryFiles.values();
  expect(Buffer.from(bytes).includes(passcodeHash)).toBe(false);
  expect(Buffer.from(bytes).includes(salt)).toBe(false);
});
