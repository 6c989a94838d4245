import type { ReminderServices } from '@/services/reminders/ReminderServices';

export interface FakeReminderServices extends ReminderServices {}

export function createFakeReminderServices(): FakeReminderServices {
  return {};
}
