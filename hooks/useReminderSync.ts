import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { createReminderSync, type ReminderSyncOptions } from '@/services/reminders/createReminderSync';
import { joinDetails } from '@/utils/text';

import { useAppResume } from './useAppResume';
import { useDateFormatter, useDisplayLanguage } from './useLocale';
import { useNotificationPermission } from './useNotificationPermission';
import { useToast } from './useToast';

/** Synchronizes notifications and the icon badge on launch, on resume and after every commit. Mount it once. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const database = useDatabase();
  const { notificationScheduler } = useServices();
  const language = useDisplayLanguage();
  const { formatDateTime } = useDateFormatter();
  const { showError } = useToast();
  const { permission, refreshPermission } = useNotificationPermission();
  const [syncReminders] = useState(() => createReminderSync(database, notificationScheduler));
  const isFailureReportedRef = useRef(false);

  async function runSync({ isFullRefresh }: Pick<ReminderSyncOptions, 'isFullRefresh'>): Promise<void> {
    if (permission === undefined) return;
    try {
      await syncReminders({
        isFullRefresh,
        isPermitted: permission === 'granted',
        channelName: t('tasks.reminders.channelName'),
        formatBody: ({ dueAt, customerName }) =>
          joinDetails([dueAt && t('tasks.reminders.dueAt', { time: formatDateTime(dueAt) }), customerName]),
      });
      isFailureReportedRef.current = false;
    } catch {
      // Every commit retries, so a persistent failure would otherwise replace the toast of each write.
      if (!isFailureReportedRef.current) showError(t('tasks.reminders.failed'));
      isFailureReportedRef.current = true;
    }
  }

  const handleChange = useEffectEvent(runSync);
  useEffect(() => database.subscribeToCommits(() => handleChange({ isFullRefresh: false })), [database]);
  useEffect(() => {
    handleChange({ isFullRefresh: true });
  }, [permission, language]);

  useAppResume(() => {
    refreshPermission();
    runSync({ isFullRefresh: true });
  });
}
