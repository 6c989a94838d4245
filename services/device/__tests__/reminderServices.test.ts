import AsyncStorage from '@react-native-async-storage/async-storage';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotificationScheduler as scheduler } from '../notificationScheduler';
import { createDeviceReminderServices } from '../reminderServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getBadgeCountAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const NOTIFICATION = {
  taskId: 'task-1',
  title: 'Send the quote',
  body: 'Tanaka',
  triggerAt: '2027-04-15T00:00:00.000Z',
};
const RESPONSE = {
  notification: { request: { identifier: 'task-1' } },
} as Notifications.NotificationResponse;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

function mockPermission(status: string, canAskAgain: boolean) {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus);
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])(
  'before any request, status %s with canAskAgain=%s is %s',
  async (status, canAskAgain, expectedPermission) => {
    mockPermission(status, canAskAgain);

    expect(await scheduler.getPermission()).toBe(expectedPermission);
  },
);

test('one refusal is a denial even if the system could ask again', async () => {
  mockPermission('denied', true);

  await scheduler.requestPermission();

  expect(await scheduler.getPermission()).toBe('denied');
});

test('registers a high-importance channel only on Android', async () => {
  await scheduler.registerChannel('Reminders');

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid
      ? [['task-reminders', { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH }]]
      : [],
  );
});

test('schedules a date trigger on the registered channel', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'date',
    date: new Date(NOTIFICATION.triggerAt),
    channelId: 'task-reminders',
  });
});

test('lists a notification with the values that it was scheduled with', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);
  const request = library.scheduleNotificationAsync.mock.lastCall?.[0] as Notifications.NotificationRequest;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...request, trigger: null }]);

  expect(await scheduler.listScheduledNotifications()).toEqual([NOTIFICATION]);
});

test('cancels by task ID', async () => {
  await scheduler.cancelNotification('task-1');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task-1');
});

test.each([
  [0, []],
  [3, [[0]]],
])('clearing a badge of %i makes the calls %j', async (currentCount, expectedCalls) => {
  library.getBadgeCountAsync.mockResolvedValue(currentCount);

  await scheduler.setBadgeCount(0);

  expect(library.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});

test('consumes the response that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['task-1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a response that arrives after subscribing', () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  expect(listener.mock.calls).toEqual([['task-1']]);
});

test('shows a notification that arrives in the foreground', async () => {
  createDeviceReminderServices();

  const behavior = await library.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(
    RESPONSE.notification,
  );

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('opens the exact-alarm setting only on Android 12 and later', async () => {
  for (const apiLevel of [30, 31]) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await createDeviceReminderServices().openExactAlarmSettings?.();
  }

  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    isAndroid ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
  );
});
