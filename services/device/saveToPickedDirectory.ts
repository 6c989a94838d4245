import { Directory, File } from 'expo-file-system';

import { getFileExtension, removeFileExtension } from '@/utils/fileName';

import { deviceFileStore } from './fileStore';
import { readFileChunks } from './readFileChunks';
import { discardTemporaryFile } from '../files/documentFiles';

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

async function copyAndVerify(source: File, destination: File): Promise<void> {
  // A handle to a content URI does not retain its file descriptor on Android, so each chunk is a separate write.
  await readFileChunks(source, (chunk, offset) => destination.write(chunk, { append: offset > 0 }));

  // Reading `md5` hashes the whole file in native code, and gives null if the file cannot be read.
  const expectedHash = source.md5;
  const actualHash = destination.md5;
  if (actualHash === null || actualHash !== expectedHash) {
    throw new Error(`The saved file must have the MD5 ${expectedHash}, received ${actualHash}`);
  }
}

async function saveToDirectory(source: File, directory: Directory, mimeType: string): Promise<void> {
  const destination = directory.createFile(findUnusedName(directory, source.name), mimeType);
  try {
    await copyAndVerify(source, destination);
  } catch (error) {
    destination.delete();
    throw error;
  }
}

export async function saveToPickedDirectory(temporaryUri: string, mimeType: string): Promise<boolean> {
  try {
    const directory = await pickDirectory();
    if (directory === null) return false;
    await saveToDirectory(new File(temporaryUri), directory, mimeType);
    return true;
  } finally {
    await discardTemporaryFile(deviceFileStore, temporaryUri);
  }
}
