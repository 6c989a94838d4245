import type { FileChooser } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Preview } from './previewFixture';

export async function openBackupScreen(preview: Preview, t: TFunction): Promise<void> {
  await preview.tapButton(t('settings.title'));
  await preview.tapButton(new RegExp(`^${t('backup.title')}`));
}

/** Starts on the dashboard, and returns the path of the downloaded backup. */
export async function downloadBackup(preview: Preview, t: TFunction): Promise<string> {
  await openBackupScreen(preview, t);
  const download = preview.page.waitForEvent('download');
  await preview.tapButton(t('transfer.saveToDirectory'));
  await preview.getText(t('backup.saved')).waitFor();
  return (await download).path();
}

/** Starts on the backup screen or the empty dashboard. */
export async function chooseBackupFile(
  preview: Preview,
  t: TFunction,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await preview.tapButton(t('backup.restoreTitles.file'));
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.tapButton(t('backup.openActions.file'));
  await (await fileChooser).setFiles(file);
}

export async function confirmRestore(preview: Preview, t: TFunction): Promise<void> {
  await preview.tapButton(t('backup.restoreActions.file'));
  await preview.tapButton(t('backup.confirmAction'));
}
