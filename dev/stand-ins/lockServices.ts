import type { LockServices } from '@/services/lock/LockServices';

export function createPreviewLockServices(): LockServices {
  return {};
}
