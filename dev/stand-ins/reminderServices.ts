import type { ReminderServices } from '@/services/reminders/ReminderServices';

import { MemoryNotificationScheduler } from './MemoryNotificationScheduler';
import { reportStandInAction } from './standInLog';

const DELIVERY_INTERVAL_MS = 1000;

function deliverDueNotifications({ notificationsByTaskId }: MemoryNotificationScheduler): void {
  for (const { taskId, title, body, triggerAt } of notificationsByTaskId.values()) {
    if (Date.parse(triggerAt) > Date.now()) continue;
    notificationsByTaskId.delete(taskId);
    reportStandInAction(`Notification: ${title} ${body}`);
  }
}

/** Notifications are permitted unless `sessionStorage.notificationPermission` is `denied` when the page loads. */
export function createPreviewReminderServices(): ReminderServices {
  const isDenied = sessionStorage.getItem('notificationPermission') === 'denied';
  const notificationScheduler = new MemoryNotificationScheduler(isDenied ? 'denied' : 'granted');
  setInterval(() => deliverDueNotifications(notificationScheduler), DELIVERY_INTERVAL_MS);
  return {
    notificationScheduler,
    openExactAlarmSettings: async () => reportStandInAction('Opened the Alarms & reminders settings'),
  };
}
