import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPermission } from '@/services/reminders/ReminderServices';

import { useToast } from './useToast';

interface NotificationPermissionControls {
  /** Undefined until the first read. All callers share one value. */
  permission: NotificationPermission | undefined;
  refreshPermission(): void;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): void;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const { showError } = useToast();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationScheduler.getPermission(),
  });

  const requestMutation = useMutation({
    async mutationFn() {
      if ((await notificationScheduler.getPermission()) !== 'undetermined') return;
      await notificationScheduler.registerChannel(t('tasks.reminders.channelName'));
      await notificationScheduler.requestPermission();
    },
    onSettled: () => refetch(),
    onError: () => showError(t('tasks.reminders.failed')),
  });

  return {
    permission,
    refreshPermission: () => refetch(),
    requestPermission: () => requestMutation.mutate(),
  };
}
