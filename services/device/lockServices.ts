import type { LockServices } from '../lock/LockServices';

export function createDeviceLockServices(): LockServices {
  return {};
}
