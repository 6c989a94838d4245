import type { TFunction } from 'i18next';

export function formatBackupAge(backupAge: number | null, t: TFunction): string {
  if (backupAge === null) return t('backup.never');
  if (backupAge === 0) return t('common.today');
  return backupAge === 1 ? t('common.yesterday') : t('backup.daysAgo', { dayCount: backupAge });
}
