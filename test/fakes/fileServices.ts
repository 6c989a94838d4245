import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { MemoryFileStore } from '@/dev/stand-ins/MemoryFileStore';
import type { FilePicker } from '@/services/files/FilePicker';
import type { FileServices } from '@/services/files/FileServices';

import { FakePdfView } from './FakePdfView';

export const SHRUNK_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakeFileServices extends FileServices {
  fileStore: MemoryFileStore;
  /** By default every picker is cancelled. */
  filePicker: jest.Mocked<FilePicker>;
}

export function createFakeFileServices(): FakeFileServices {
  const fileStore = new MemoryFileStore();
  return {
    fileStore,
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
    saveToPickedDirectory: jest.fn(async () => true),
    PdfView: Platform.OS === 'ios' ? FakePdfView : null,
    openFileExternally: jest.fn(async () => Platform.OS === 'android'),
    openAppSettings: jest.fn(async () => {}),
  };
}
