import type { ProgressListener } from '@/utils/processInChunks';

import { assertBackupSize } from './openArchive';
import { validateBackup, type ValidatedBackup } from './validateBackup';
import type { AppServices } from '../AppServices';
import { discardPickedFile } from '../files/documentFiles';

/** Validates a file that the user picks. Returns null if the user cancels. */
export async function pickBackup(
  services: AppServices,
  onProgress: ProgressListener,
): Promise<ValidatedBackup | null> {
  const file = await services.filePicker.pickFile();
  if (file === null) return null;
  try {
    assertBackupSize(file.byteCount);
    return await validateBackup(services, await services.fileStore.readTemporaryFile(file.uri), onProgress);
  } finally {
    await discardPickedFile(services.fileStore, file);
  }
}
