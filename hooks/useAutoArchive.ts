import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useSettings } from '@/contexts/SettingsContext';
import { archiveCompletedTasks, countArchivableTasks } from '@/database/repositories/tasks';
import { getAutoArchiveCutoff } from '@/domain/task';
import { toIsoDate } from '@/utils/isoDate';

import { useAppResume } from './useAppResume';
import { useToast } from './useToast';

/** Applies the auto-archive setting on launch, on resume and when it changes. Mount it once. */
export function useAutoArchive(): void {
  const { t } = useTranslation();
  const database = useDatabase();
  const { autoArchiveDays } = useSettings().settings;
  const { showError } = useToast();

  async function archiveOldTasks(): Promise<void> {
    if (autoArchiveDays === null) return;
    const now = new Date();
    const cutoff = getAutoArchiveCutoff(toIsoDate(now), autoArchiveDays);
    try {
      // An empty commit would still invalidate every query.
      const taskCount = await database.runRead((executor) => countArchivableTasks(executor, cutoff));
      if (taskCount === 0) return;
      await database.runTransaction((executor) => archiveCompletedTasks(executor, cutoff, { now }));
    } catch {
      showError(t('tasks.autoArchive.failed'));
    }
  }

  const handleSettingChange = useEffectEvent(archiveOldTasks);
  useEffect(() => {
    handleSettingChange();
  }, [autoArchiveDays]);
  useAppResume(archiveOldTasks);
}
