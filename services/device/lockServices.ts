import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricKind, Biometrics, LockServices, SecureStore } from '../lock/LockServices';

const MAX_BLUR_INTENSITY = 1;

// A device backup cannot restore an entry with this accessibility to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const secureStore: SecureStore = {
  getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

async function readEnrolledKind(): Promise<BiometricKind | null> {
  if (!(await isEnrolledAsync())) return null;
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

const biometrics: Biometrics = {
  getEnrolledKind: () => readEnrolledKind().catch(() => null),
  authenticateUser: (labels) =>
    // The phone's own passcode must not unlock the app. An empty fallbackLabel hides iOS's button for it.
    authenticateAsync({ ...labels, disableDeviceFallback: true, fallbackLabel: '' }).then(
      (result) => result.success,
      () => false,
    ),
};

async function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // Android hides the app switcher's image only through FLAG_SECURE, which also blocks screenshots.
  // A recreated activity loses the flag, and the library skips setting it again until it has been cleared.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

export function createDeviceLockServices(): LockServices {
  return {
    secureStore,
    biometrics,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    setAppSwitcherProtection,
  };
}
