import type { ComponentType } from 'react';

import type { FilePicker, PickedFile } from './FilePicker';
import type { FileStore } from './FileStore';

export interface FileViewProps {
  uri: string;
  /** The accessible name. */
  title: string;
  onError(): void;
}

export interface FileServices {
  fileStore: FileStore;
  filePicker: FilePicker;
  /** Returns a new temporary JPEG with the dimensions of `getStoredPhotoSize`. */
  shrinkPhoto(uri: string): Promise<Pick<PickedFile, 'uri' | 'byteCount'>>;
  /** Opens the system share sheet, and may delete the file afterwards. A cancellation also resolves. */
  shareTemporaryFile(temporaryUri: string, mimeType: string): Promise<void>;
  /**
   * Copies the file to a directory that the user picks, and verifies the copy by reading it back. Returns false
   * if the user cancels. A failure leaves no copy, and the temporary file is always deleted.
   */
  saveToPickedDirectory(temporaryUri: string, mimeType: string): Promise<boolean>;
  /** Returns the SHA-256 digest of `bytes` in hexadecimal. */
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Null where the platform cannot render a PDF inside the app. */
  PdfView: ComponentType<FileViewProps> | null;
  /** Returns false if no other app opened the file. */
  openFileExternally(uri: string, mimeType: string): Promise<boolean>;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
}
