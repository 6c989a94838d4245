import type { ReminderServices } from '@/services/reminders/ReminderServices';

export function createPreviewReminderServices(): ReminderServices {
  return {};
}
