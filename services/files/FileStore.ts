/**
 * The handbook's stored files, and temporary files in the cache. A stored file is identified by a `filePath`
 * without directories, and a temporary file by its URI.
 */
export interface FileStore {
  /** Returns null if the file is missing. The URI must not be stored, because it changes on iOS updates. */
  findFileUri(filePath: string): Promise<string | null>;
  listFilePaths(): Promise<string[]>;
  /** Returns null if the file is missing. */
  readFile(filePath: string): Promise<Uint8Array<ArrayBuffer> | null>;
  writeFile(filePath: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The temporary file remains, so that a failed save can be retried. */
  storeTemporaryFile(temporaryUri: string, filePath: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(filePath: string): Promise<void>;
  /** Returns the new file's URI. */
  createTemporaryFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  appendToTemporaryFile(temporaryUri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readTemporaryFile(temporaryUri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns the URI of a copy named `fileName`. */
  createTemporaryCopy(filePath: string, fileName: string): Promise<string>;
  /** A missing file is not an error. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}
