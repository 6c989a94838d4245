import type { ReminderServices } from '../reminders/ReminderServices';

export function createDeviceReminderServices(): ReminderServices {
  return {};
}
