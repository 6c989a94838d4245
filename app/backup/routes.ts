export type BackupRoutes = {
  Backup: undefined;
};

export const BACKUP_SCREENS = {};
