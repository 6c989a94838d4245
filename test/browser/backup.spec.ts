import { expect } from '@playwright/test';

import { createTranslator } from '@/i18n/createTranslator';

import { chooseBackupFile, confirmRestore, downloadBackup } from './backupSteps';
import { test } from './previewFixture';

const { t } = createTranslator('en');

test('the dashboard is identical after backing up, deleting all data, restoring and reloading', async ({
  preview,
  page,
}) => {
  await preview.openDataSet('sample', 'en');
  const backupPath = await downloadBackup(preview, t);
  await page.reload();
  await preview.getText(/ to go$/).waitFor();
  const expectedSnapshot = await page.locator('body').ariaSnapshot();

  await preview.tapButton('Settings');
  await preview.tapButton('Delete all data');
  await preview.tapButton('Continue');
  await preview.tapControl('switch', 'I understand');
  await preview.tapButton('Delete everything');
  await expect(preview.getText('Add your first customer')).toBeVisible();
  await chooseBackupFile(preview, t, backupPath);
  await confirmRestore(preview, t);
  await preview.getText('Backup restored').waitFor();
  await page.reload();

  await expect(page.locator('body')).toMatchAriaSnapshot(expectedSnapshot);
});
