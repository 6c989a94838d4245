import type { FileServices } from '../files/FileServices';

export function createDeviceFileServices(): FileServices {
  return {};
}
