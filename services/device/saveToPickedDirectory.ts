import { Directory } from 'expo-file-system';

import { getFileExtension, removeFileExtension } from '@/utils/fileName';

// The codes of FilePickingCancelledException on iOS and PickerCancelledException on Android.
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = directory.list().map((entry) => entry.name);
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.includes(candidateName); copyNumber += 1) {
    candidateName = `${removeFileExtension(fileName)}-${copyNumber}${getFileExtension(fileName)}`;
  }
  return candidateName;
}

export async function saveToPickedDirectory(
  fileName: string,
  mimeType: string,
  bytes: Uint8Array,
): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;
  await directory.createFile(findUnusedName(directory, fileName), mimeType).write(bytes);
  return true;
}
