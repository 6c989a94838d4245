import { BackupScreen } from './BackupScreen';
import { RestoreScreen } from './RestoreScreen';
import type { ScreenRegistry } from '../navigation/types';

export type RestoreSource = 'file' | 'undoCopy';

export type BackupRoutes = {
  Backup: undefined;
  Restore: { source: RestoreSource };
};

export const BACKUP_SCREENS: ScreenRegistry<BackupRoutes> = {
  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen, isForm: true },
};
