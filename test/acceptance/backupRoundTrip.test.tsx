import { screen } from '@testing-library/react-native';

import { deleteAllThroughScreens, openBackupScreen, restoreThroughScreens } from '../backupActions';
import { fillEveryTable } from '../builders/backup';
import { navigateBack, pressButton } from '../screenActions';
import { createTestApp } from '../testApp';
import { readAllRecords } from '../testDevice';

test('after backing up, deleting all data and restoring, every record of every module matches', async () => {
  const app = await createTestApp();
  await fillEveryTable(app);
  const expectedRecords = await readAllRecords(app);
  await app.launch();

  await openBackupScreen();
  await pressButton('Save to a folder');
  await navigateBack();
  await deleteAllThroughScreens();
  expect(Object.values(await readAllRecords(app)).flat()).toEqual([]);
  await restoreThroughScreens(
    app,
    app.services.pickedDirectoryFiles.get('meguri-backup-2027-04-14-0941.zip'),
  );

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByText('¥228')).toBeOnTheScreen();
  expect(await readAllRecords(app)).toEqual(expectedRecords);
});
