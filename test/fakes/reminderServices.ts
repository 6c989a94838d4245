import { Platform } from 'react-native';

import { MemoryNotificationScheduler } from '@/dev/stand-ins/MemoryNotificationScheduler';
import type { ReminderServices } from '@/services/reminders/ReminderServices';

export interface FakeReminderServices extends ReminderServices {
  notificationScheduler: MemoryNotificationScheduler;
}

export function createFakeReminderServices(): FakeReminderServices {
  return {
    notificationScheduler: new MemoryNotificationScheduler('granted'),
    openExactAlarmSettings: Platform.OS === 'android' ? jest.fn(async () => {}) : null,
  };
}
