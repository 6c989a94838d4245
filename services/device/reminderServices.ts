import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { setNotificationHandler } from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotificationScheduler } from './notificationScheduler';
import type { ReminderServices } from '../reminders/ReminderServices';

// Android 12 introduced the permission for exact alarms.
const EXACT_ALARM_MIN_API_LEVEL = 31;

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM);
}

export function createDeviceReminderServices(): ReminderServices {
  // Without a handler, a notification that arrives in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL;
  return {
    notificationScheduler: deviceNotificationScheduler,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}
