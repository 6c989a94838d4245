import type { KeyValueStore } from '../KeyValueStore';

export type BiometricKind = 'face' | 'fingerprint';

export type SecureStore = Omit<KeyValueStore, 'getAllKeys'>;

/** Neither method rejects, because the passcode is the fallback for every failure. */
export interface Biometrics {
  /** Returns null when no sensor is available or nothing is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Shows the system prompt and returns whether it recognized the user. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export interface LockServices {
  /** The iOS Keychain or the Android Keystore. */
  secureStore: SecureStore;
  biometrics: Biometrics;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
  /** While enabled, the system's app switcher does not show the app's content. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
