import { Linking } from 'react-native';

import type { FileServices } from '../files/FileServices';

export function createDeviceFileServices(): FileServices {
  return { openAppSettings: () => Linking.openSettings() };
}
