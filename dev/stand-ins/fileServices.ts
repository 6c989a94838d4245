import type { FileServices } from '@/services/files/FileServices';

export function createPreviewFileServices(): FileServices {
  return {};
}
