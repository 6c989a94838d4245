import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import { findRestoreState } from '@/database/repositories/restoreState';
import { hasAnyRow } from '@/database/repositories/wholeTables';
import type { RestoreState } from '@/database/schema';
import { getBackupAge } from '@/domain/backupAdvice';
import { USER_DATA_TABLES } from '@/services/backup/tables';

import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

export function useBackupAge(): number | null {
  return getBackupAge(useSettings().settings.lastBackupAt, useToday());
}

export function useHasDataQuery(): QueryState<boolean> {
  return useDatabaseQuery(['hasData'], (executor) => hasAnyRow(executor, USER_DATA_TABLES));
}

export function useRestoreStateQuery(): QueryState<RestoreState | null> {
  return useDatabaseQuery(['restoreState'], findRestoreState);
}
