import { Directory, File, Paths } from 'expo-file-system';

import { readFileChunks } from './readFileChunks';
import type { FileStore } from '../files/FileStore';

// A subdirectory, because the document directory also holds the database.
const STORE_DIRECTORY_NAME = 'handbook';
const OUTGOING_DIRECTORY_NAME = 'outgoing';
// The last three names are fixed in the native code of the Expo modules that write to them.
const TEMPORARY_DIRECTORY_NAMES = [
  OUTGOING_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  if (!directory.exists) directory.create();
  return directory;
}

function getStoreDirectory(): Directory {
  return ensureDirectory(Paths.document, STORE_DIRECTORY_NAME);
}

function getChildFile(directory: Directory, fileName: string): File {
  if (!/^[^./][^/]*$/.test(fileName)) {
    throw new RangeError(`fileName must have no slash and no leading dot, received "${fileName}"`);
  }
  return new File(directory, fileName);
}

function getStoredFile(filePath: string): File {
  return getChildFile(getStoreDirectory(), filePath);
}

function getOutgoingFile(fileName: string): File {
  return getChildFile(ensureDirectory(Paths.cache, OUTGOING_DIRECTORY_NAME), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function readAllBytes(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(file.size);
  await readFileChunks(file, (chunk, offset) => bytes.set(chunk, offset));
  return bytes;
}

export const deviceFileStore: FileStore = {
  async findFileUri(filePath) {
    const file = getStoredFile(filePath);
    return file.exists ? file.uri : null;
  },
  async listFilePaths() {
    const entries = getStoreDirectory().list();
    return entries.map((entry) => entry.name);
  },
  async readFile(filePath) {
    const file = getStoredFile(filePath);
    return file.exists ? readAllBytes(file) : null;
  },
  async writeFile(filePath, bytes) {
    const file = getStoredFile(filePath);
    file.create({ overwrite: true });
    return file.write(bytes);
  },
  storeTemporaryFile: async (temporaryUri, filePath) => new File(temporaryUri).copy(getStoredFile(filePath)),
  deleteFile: async (filePath) => deleteIfPresent(getStoredFile(filePath)),
  async createTemporaryFile(fileName, bytes) {
    const file = getOutgoingFile(fileName);
    file.create({ overwrite: true });
    await file.write(bytes);
    return file.uri;
  },
  appendToTemporaryFile: async (temporaryUri, bytes) => new File(temporaryUri).write(bytes, { append: true }),
  readTemporaryFile: (temporaryUri) => readAllBytes(new File(temporaryUri)),
  async createTemporaryCopy(filePath, fileName) {
    const copy = getOutgoingFile(fileName);
    await getStoredFile(filePath).copy(copy, { overwrite: true });
    return copy.uri;
  },
  deleteTemporaryFile: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
