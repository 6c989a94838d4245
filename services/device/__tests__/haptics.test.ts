import { notificationAsync } from 'expo-haptics';

import { playDeviceHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

test.each(['success', 'error'])('plays the %s notification pattern', (kind) => {
  playDeviceHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
