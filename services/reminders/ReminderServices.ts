import type { IsoDateTime } from '@/utils/isoDate';

/** `undetermined` means that the system prompt has not been shown yet. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification {
  /** A task has at most one scheduled notification. */
  taskId: string;
  title: string;
  body: string;
  triggerAt: IsoDateTime;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. It must precede `requestPermission` and `scheduleNotification`. */
  registerChannel(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt and resolves after the user answers it. */
  requestPermission(): Promise<void>;
  listScheduledNotifications(): Promise<ReminderNotification[]>;
  /** Replaces any notification with the same `taskId`. May reject if `triggerAt` is in the past. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(taskId: string): Promise<void>;
  setBadgeCount(badgeCount: number): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (taskId: string) => void): () => void;
}

export interface ReminderServices {
  notificationScheduler: NotificationScheduler;
  /** Opens the system's "Alarms & reminders" page. Null where exact timing needs no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
