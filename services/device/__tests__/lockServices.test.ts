import * as Crypto from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createDeviceLockServices } from '../lockServices';

jest.mock('expo-crypto');
jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const { authenticateAsync, isEnrolledAsync, supportedAuthenticationTypesAsync } =
  jest.mocked(LocalAuthentication);
const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const LABELS = { promptMessage: '本人確認', cancelLabel: 'パスコードを使う' };

const { secureStore, biometrics, hashText, setAppSwitcherProtection } = createDeviceLockServices();

afterEach(() => jest.clearAllMocks());

test('stores entries that a backup cannot move to another device', async () => {
  await secureStore.setItem('lock', '{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('lock', '{}', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('propagates a secure store read error', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt'));

  await expect(secureStore.getItem('lock')).rejects.toThrow('Could not decrypt');
});

test('hashes with SHA-256', async () => {
  await hashText('text');

  expect(Crypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});

test.each([
  [true, [FACIAL_RECOGNITION], 'face'],
  [true, [FINGERPRINT, FACIAL_RECOGNITION], 'fingerprint'],
  [false, [FINGERPRINT], null],
])('getEnrolledKind with isEnrolled %s and types %j is %s', async (isEnrolled, types, expected) => {
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getEnrolledKind()).toBe(expected);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'lockout' }, false],
])('authenticateUser maps %j to %s', async (result, expected) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticateUser(LABELS)).toBe(expected);
});

test('authenticateUser returns false when the native call rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('MissingActivity'));

  expect(await biometrics.authenticateUser(LABELS)).toBe(false);
});

test("authenticateUser does not accept the phone's passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticateUser(LABELS);

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    ...LABELS,
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
});

test.each([
  [
    true,
    { ios: ScreenCapture.enableAppSwitcherProtectionAsync, android: ScreenCapture.preventScreenCaptureAsync },
  ],
  [
    false,
    { ios: ScreenCapture.disableAppSwitcherProtectionAsync, android: ScreenCapture.allowScreenCaptureAsync },
  ],
])("setAppSwitcherProtection(%s) calls the platform's API", async (isEnabled, expectedFunctions) => {
  await setAppSwitcherProtection(isEnabled);

  expect(Platform.select(expectedFunctions)).toHaveBeenCalledTimes(1);
});

test('on Android, clears the screen capture flag before setting it', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await setAppSwitcherProtection(true);
  platform.restore();

  const [allowOrder] = ScreenCapture.allowScreenCaptureAsync.mock.invocationCallOrder;
  expect(allowOrder).toBeLessThan(ScreenCapture.preventScreenCaptureAsync.mock.invocationCallOrder[0]);
});
