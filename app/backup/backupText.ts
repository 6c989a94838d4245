import type { TFunction } from 'i18next';

import { MAX_BACKUP_MEGABYTES, MAX_DOCUMENT_COUNT } from '@/constants/limits';
import type { BackupRefusedError } from '@/services/backup/BackupRefusedError';

export function formatBackupAge(backupAge: number | null, t: TFunction): string {
  if (backupAge === null) return t('backup.never');
  if (backupAge === 0) return t('common.today');
  return backupAge === 1 ? t('common.yesterday') : t('backup.daysAgo', { dayCount: backupAge });
}

export function formatRefusal({ reason, location }: BackupRefusedError, t: TFunction): string {
  return t(`backup.refusals.${reason}`, {
    ...location,
    maxMegabytes: MAX_BACKUP_MEGABYTES,
    maxDocumentCount: MAX_DOCUMENT_COUNT,
  });
}
