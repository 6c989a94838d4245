import type { LockServices } from '@/services/lock/LockServices';

export interface FakeLockServices extends LockServices {}

export function createFakeLockServices(): FakeLockServices {
  return {};
}
