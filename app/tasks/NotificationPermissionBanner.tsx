import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useToast, type LabeledAction } from '@/hooks/useToast';

/** Offers the system prompt, or the system settings after the prompt was refused. */
export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const { showError } = useToast();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    const allowAction = { label: t('tasks.reminders.allow'), onPress: requestPermission };
    return (
      <Banner
        tone="primary"
        icon="notifications-outline"
        message={t('tasks.reminders.undetermined')}
        actions={[allowAction]}
      />
    );
  }

  const settingsAction: LabeledAction = {
    label: t('common.openSettings'),
    onPress: () => openAppSettings().catch(() => showError(t('tasks.reminders.settingsFailed'))),
  };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('tasks.reminders.denied')}
      actions={[settingsAction]}
    />
  );
}
