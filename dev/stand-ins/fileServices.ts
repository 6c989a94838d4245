import type { FileServices } from '@/services/files/FileServices';

import { reportStandInAction } from './standInLog';

export function createPreviewFileServices(): FileServices {
  return { openAppSettings: async () => reportStandInAction('Opened the system settings') };
}
