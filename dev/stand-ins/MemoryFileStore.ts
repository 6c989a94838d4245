import type { FileStore } from '@/services/files/FileStore';
import { concatenateBytes } from '@/utils/bytes';

type FileMap = Map<string, Uint8Array<ArrayBuffer>>;

function requireBytes(files: FileMap, key: string): Uint8Array<ArrayBuffer> {
  const bytes = files.get(key);
  if (bytes === undefined) throw new Error(`No file exists at ${key}`);
  return bytes;
}

export class MemoryFileStore implements FileStore {
  /** Changing it simulates the move of the app container in an iOS update. */
  directoryUri = 'file:///documents/';
  /** Keyed by file path. */
  readonly storedFiles: FileMap = new Map();
  /** Keyed by URI. */
  readonly temporaryFiles: FileMap = new Map();

  /** Returns the new file's URI. */
  addTemporaryFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): string {
    const temporaryUri = `file:///cache/${fileName}`;
    this.temporaryFiles.set(temporaryUri, bytes);
    return temporaryUri;
  }

  async findFileUri(filePath: string): Promise<string | null> {
    return this.storedFiles.has(filePath) ? this.directoryUri + filePath : null;
  }

  async listFilePaths(): Promise<string[]> {
    return [...this.storedFiles.keys()];
  }

  async readFile(filePath: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return this.storedFiles.get(filePath) ?? null;
  }

  async writeFile(filePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.storedFiles.set(filePath, bytes);
  }

  async storeTemporaryFile(temporaryUri: string, filePath: string): Promise<void> {
    this.storedFiles.set(filePath, requireBytes(this.temporaryFiles, temporaryUri));
  }

  async deleteFile(filePath: string): Promise<void> {
    this.storedFiles.delete(filePath);
  }

  async createTemporaryFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return this.addTemporaryFile(fileName, bytes);
  }

  async appendToTemporaryFile(temporaryUri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const previousBytes = requireBytes(this.temporaryFiles, temporaryUri);
    this.temporaryFiles.set(temporaryUri, concatenateBytes([previousBytes, bytes]));
  }

  async readTemporaryFile(temporaryUri: string): Promise<Uint8Array<ArrayBuffer>> {
    return requireBytes(this.temporaryFiles, temporaryUri);
  }

  async createTemporaryCopy(filePath: string, fileName: string): Promise<string> {
    return this.addTemporaryFile(fileName, requireBytes(this.storedFiles, filePath));
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    this.temporaryFiles.delete(temporaryUri);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryFiles.clear();
  }
}
