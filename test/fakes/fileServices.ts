import type { FileServices } from '@/services/files/FileServices';

export interface FakeFileServices extends FileServices {}

export function createFakeFileServices(): FakeFileServices {
  return { openAppSettings: jest.fn(async () => {}) };
}
