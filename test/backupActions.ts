import { pressButton, pressControl } from './screenActions';
import type { TestApp } from './testApp';

export async function openBackupScreen(): Promise<void> {
  await pressButton('Settings');
  await pressButton(/^Backup and restore/);
}

/** On the restore screen, picks a file that contains `bytes`. */
export async function chooseBackupFile(
  { services }: TestApp,
  bytes: Uint8Array<ArrayBuffer>,
  byteCount = bytes.length,
): Promise<void> {
  const uri = services.fileStore.addTemporaryFile('picked.zip', bytes);
  services.filePicker.pickFile.mockResolvedValueOnce({
    uri,
    name: 'picked.zip',
    mimeType: 'application/zip',
    byteCount,
  });
  await pressButton('Choose a backup file');
}

/** Starts on a screen that has the "Restore a backup" button. */
export async function restoreThroughScreens(app: TestApp, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await pressButton('Restore a backup');
  await chooseBackupFile(app, bytes);
  await pressButton('Restore this backup');
  await pressButton('Replace all data');
}

/** Starts in Settings. */
export async function deleteAllThroughScreens(): Promise<void> {
  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressControl('switch', 'I understand');
  await pressButton('Delete everything');
}
