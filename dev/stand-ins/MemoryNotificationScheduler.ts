import type {
  NotificationPermission,
  NotificationScheduler,
  ReminderNotification,
} from '@/services/reminders/ReminderServices';

/** Keeps the phone's notification state in memory, for the preview and for tests. */
export class MemoryNotificationScheduler implements NotificationScheduler {
  /** The answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  channelName: string | null = null;
  badgeCount = 0;
  readonly notificationsByTaskId = new Map<string, ReminderNotification>();
  private tapListener: ((taskId: string) => void) | null = null;
  private launchTaskId: string | null = null;

  constructor(public permission: NotificationPermission) {}

  async registerChannel(channelName: string): Promise<void> {
    this.channelName = channelName;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = this.promptResult;
  }

  async listScheduledNotifications(): Promise<ReminderNotification[]> {
    return [...this.notificationsByTaskId.values()];
  }

  async scheduleNotification(notification: ReminderNotification): Promise<void> {
    if (Date.parse(notification.triggerAt) <= Date.now()) {
      throw new RangeError(`triggerAt must be in the future, received ${notification.triggerAt}`);
    }
    this.notificationsByTaskId.set(notification.taskId, notification);
  }

  async cancelNotification(taskId: string): Promise<void> {
    this.notificationsByTaskId.delete(taskId);
  }

  async setBadgeCount(badgeCount: number): Promise<void> {
    this.badgeCount = badgeCount;
  }

  subscribeToTaps(listener: (taskId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchTaskId !== null) listener(this.launchTaskId);
    this.launchTaskId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Without a subscriber, the tap is retained like one that launches the app. */
  tapNotification(taskId: string): void {
    if (this.tapListener) this.tapListener(taskId);
    else this.launchTaskId = taskId;
  }
}
