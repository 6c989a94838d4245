import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { Platform } from 'react-native';

import { MemoryFileStore } from '@/dev/stand-ins/MemoryFileStore';
import { hashBytesWithNode } from '@/dev/stand-ins/nodeHash';
import type { FilePicker } from '@/services/files/FilePicker';
import type { FileServices } from '@/services/files/FileServices';

import { FakePdfView } from './FakePdfView';

export const SHRUNK_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakeFileServices extends FileServices {
  fileStore: MemoryFileStore;
  /** By default every picker is cancelled. */
  filePicker: jest.Mocked<FilePicker>;
  /** The files that `saveToPickedDirectory` has written, keyed by name. */
  pickedDirectoryFiles: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createFakeFileServices(): FakeFileServices {
  const fileStore = new MemoryFileStore();
  const pickedDirectoryFiles: FakeFileServices['pickedDirectoryFiles'] = new Map();
  return {
    fileStore,
    pickedDirectoryFiles,
    filePicker: {
      takePhoto: jest.fn().mockResolvedValue(null),
      pickPhoto: jest.fn().mockResolvedValue(null),
      pickFile: jest.fn().mockResolvedValue(null),
      recoverPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    shrinkPhoto: jest.fn(async () => ({
      uri: fileStore.addTemporaryFile(`${randomUUID()}.jpg`, SHRUNK_PHOTO_BYTES),
      byteCount: SHRUNK_PHOTO_BYTES.length,
    })),
    shareTemporaryFile: jest.fn(async () => {}),
    saveToPickedDirectory: jest.fn(async (temporaryUri) => {
      pickedDirectoryFiles.set(basename(temporaryUri), await fileStore.readTemporaryFile(temporaryUri));
      await fileStore.deleteTemporaryFile(temporaryUri);
      return true;
    }),
    hashBytes: hashBytesWithNode,
    PdfView: Platform.OS === 'ios' ? FakePdfView : null,
    openFileExternally: jest.fn(async () => Platform.OS === 'android'),
    openAppSettings: jest.fn(async () => {}),
  };
}
