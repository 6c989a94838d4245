import type { LockServices } from '@/services/lock/LockServices';

import { reportStandInAction } from './standInLog';

const SECURE_KEY_PREFIX = 'secure:';

async function hashText(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createPreviewLockServices(): LockServices {
  return {
    secureStore: {
      getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    biometrics: {
      getEnrolledKind: async () => 'fingerprint',
      authenticateUser: async ({ promptMessage }) =>
        confirm(`${promptMessage}\n\nOK simulates a recognized fingerprint.`),
    },
    hashText,
    async setAppSwitcherProtection(isEnabled) {
      if (isEnabled) reportStandInAction('Enabled app switcher protection');
    },
  };
}
