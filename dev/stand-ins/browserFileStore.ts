import { PDF_MIME_TYPE } from '@/domain/document';
import type { FileStore } from '@/services/files/FileStore';
import { getFileExtension } from '@/utils/fileName';
import { del, get, keys, set } from 'idb-keyval';

const FILE_KEY_PREFIX = 'file:';

// The browser detects raster formats from their content, but needs the type of these.
const MIME_TYPES: Record<string, string> = { '.svg': 'image/svg+xml', '.pdf': PDF_MIME_TYPE };

const temporaryFiles = new Map<string, File>();

/** Returns the object URL that identifies `file`. */
export function registerTemporaryFile(file: File): string {
  const temporaryUri = URL.createObjectURL(file);
  temporaryFiles.set(temporaryUri, file);
  return temporaryUri;
}

export function getTemporaryFile(temporaryUri: string): File {
  const file = temporaryFiles.get(temporaryUri);
  if (file === undefined) throw new Error(`No temporary file has the URI ${temporaryUri}`);
  return file;
}

async function readStoredFile(filePath: string, fileName = filePath): Promise<File | null> {
  const bytes = await browserFileStore.readFile(filePath);
  return bytes ? new File([bytes], fileName, { type: MIME_TYPES[getFileExtension(filePath)] }) : null;
}

/** Keeps stored files in IndexedDB, and temporary files in memory. */
export const browserFileStore: FileStore = {
  async findFileUri(filePath) {
    const file = await readStoredFile(filePath);
    return file && URL.createObjectURL(file);
  },
  async listFilePaths() {
    const fileKeys = (await keys<string>()).filter((key) => key.startsWith(FILE_KEY_PREFIX));
    return fileKeys.map((key) => key.slice(FILE_KEY_PREFIX.length));
  },
  readFile: async (filePath) => (await get<Uint8Array<ArrayBuffer>>(FILE_KEY_PREFIX + filePath)) ?? null,
  writeFile: (filePath, bytes) => set(FILE_KEY_PREFIX + filePath, bytes),
  async storeTemporaryFile(temporaryUri, filePath) {
    const buffer = await getTemporaryFile(temporaryUri).arrayBuffer();
    await browserFileStore.writeFile(filePath, new Uint8Array(buffer));
  },
  deleteFile: (filePath) => del(FILE_KEY_PREFIX + filePath),
  createTemporaryFile: async (fileName, bytes) => registerTemporaryFile(new File([bytes], fileName)),
  async appendToTemporaryFile(temporaryUri, bytes) {
    const file = getTemporaryFile(temporaryUri);
    temporaryFiles.set(temporaryUri, new File([file, bytes], file.name));
  },
  readTemporaryFile: async (temporaryUri) =>
    new Uint8Array(await getTemporaryFile(temporaryUri).arrayBuffer()),
  async createTemporaryCopy(filePath, fileName) {
    const file = await readStoredFile(filePath, fileName);
    if (file === null) throw new Error(`No stored file has the filePath ${filePath}`);
    return registerTemporaryFile(file);
  },
  async deleteTemporaryFile(temporaryUri) {
    URL.revokeObjectURL(temporaryUri);
    temporaryFiles.delete(temporaryUri);
  },
  async clearTemporaryFiles() {
    for (const temporaryUri of temporaryFiles.keys()) {
      await browserFileStore.deleteTemporaryFile(temporaryUri);
    }
  },
};
