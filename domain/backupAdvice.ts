import { countDaysBetween, toIsoDate, type IsoDate, type IsoDateTime } from '@/utils/isoDate';

const BACKUP_INTERVAL_DAYS = 7;

/** Returns the calendar days since the last backup, or null if there has been none. */
export function getBackupAge(lastBackupAt: IsoDateTime | null, today: IsoDate): number | null {
  // A backup from a phone in another time zone can be dated after `today`.
  return lastBackupAt === null ? null : Math.max(0, countDaysBetween(toIsoDate(lastBackupAt), today));
}

export function isBackupDue(backupAge: number | null): boolean {
  return backupAge === null || backupAge >= BACKUP_INTERVAL_DAYS;
}
