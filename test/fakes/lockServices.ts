import { createHash } from 'node:crypto';

import { MemoryKeyValueStore } from '@/dev/stand-ins/MemoryKeyValueStore';
import type { Biometrics, LockServices } from '@/services/lock/LockServices';

export interface FakeLockServices extends LockServices {
  /** By default nothing is enrolled, and a prompt is cancelled. */
  biometrics: jest.Mocked<Biometrics>;
}

export function createFakeLockServices(): FakeLockServices {
  return {
    secureStore: new MemoryKeyValueStore(),
    biometrics: {
      getEnrolledKind: jest.fn().mockResolvedValue(null),
      authenticateUser: jest.fn().mockResolvedValue(false),
    },
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    setAppSwitcherProtection: jest.fn(async () => {}),
  };
}
