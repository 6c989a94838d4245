import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler } from '../reminders/ReminderServices';

const CHANNEL_ID = 'task-reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

export const deviceNotificationScheduler: NotificationScheduler = {
  async registerChannel(channelName) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports `denied` with canAskAgain both before the first prompt and after one refusal.
    const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  },

  async listScheduledNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      taskId: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      triggerAt: String(content.data?.triggerAt),
    }));
  },

  async scheduleNotification({ taskId, title, body, triggerAt }) {
    await Notifications.scheduleNotificationAsync({
      identifier: taskId,
      // iOS reports a date trigger as a relative interval, so `data` carries the absolute time.
      content: { title, body, sound: true, data: { triggerAt } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(triggerAt),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelNotification: (taskId) => Notifications.cancelScheduledNotificationAsync(taskId),

  async setBadgeCount(badgeCount) {
    // On Android, setting 0 also dismisses every delivered notification.
    if ((await Notifications.getBadgeCountAsync()) === badgeCount) return;
    await Notifications.setBadgeCountAsync(badgeCount);
  },

  subscribeToTaps(listener) {
    function reportResponse(response: Notifications.NotificationResponse): void {
      // The library retains the last response, and would report it to the next subscriber too.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    return () => subscription.remove();
  },
};
