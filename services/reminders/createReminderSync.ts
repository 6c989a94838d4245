import { Mutex } from 'async-mutex';

import type { Database } from '@/database/Database';
import { getReminderPlan, type ReminderPlan, type TaskReminder } from '@/database/repositories/taskReminders';

import type { NotificationScheduler, ReminderNotification } from './ReminderServices';

const EMPTY_PLAN: ReminderPlan = { upcomingReminders: [], recentReminders: [], badgeCount: 0 };

export interface ReminderSyncOptions {
  /** When false, every notification and the icon badge are removed. */
  isPermitted: boolean;
  /**
   * Schedules every notification again. Android still lists notifications whose alarms a force stop
   * removed, and does not make existing alarms exact when that permission is granted.
   */
  isFullRefresh: boolean;
  channelName: string;
  formatBody(reminder: TaskReminder): string;
}

function isSameTrigger(first: Omit<ReminderNotification, 'body'>, second: ReminderNotification): boolean {
  return first.taskId === second.taskId && first.triggerAt === second.triggerAt;
}

function isSameNotification(first: ReminderNotification, second: ReminderNotification): boolean {
  return isSameTrigger(first, second) && first.title === second.title && first.body === second.body;
}

function isObsolete(notification: ReminderNotification, plan: ReminderPlan): boolean {
  return (
    !plan.upcomingReminders.some((reminder) => reminder.taskId === notification.taskId) &&
    !plan.recentReminders.some((reminder) => isSameTrigger(reminder, notification))
  );
}

/** Attempts every change even if some fail, and then rejects with the first failure. */
async function applyPlan(
  scheduler: NotificationScheduler,
  plan: ReminderPlan,
  { isFullRefresh, channelName, formatBody }: ReminderSyncOptions,
): Promise<void> {
  const scheduled = await scheduler.listScheduledNotifications();
  const obsolete = scheduled.filter((notification) => isObsolete(notification, plan));
  const missing = plan.upcomingReminders
    .map((reminder) => {
      const { taskId, title, triggerAt } = reminder;
      return { taskId, title, triggerAt, body: formatBody(reminder) };
    })
    .filter((expected) => isFullRefresh || !scheduled.some((actual) => isSameNotification(expected, actual)));

  // Cancellations finish first, so that the pending count stays within the system's limit.
  const cancelResults = await Promise.allSettled(
    obsolete.map(({ taskId }) => scheduler.cancelNotification(taskId)),
  );
  if (missing.length > 0) await scheduler.registerChannel(channelName);
  const updateResults = await Promise.allSettled([
    ...missing.map((notification) => scheduler.scheduleNotification(notification)),
    scheduler.setBadgeCount(plan.badgeCount),
  ]);

  const failure = [...cancelResults, ...updateResults].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Returns the function that makes the scheduled notifications and the icon badge match `database`.
 * Calls run one at a time. A call that finds the last applied plan unchanged does not use `scheduler`.
 */
export function createReminderSync(
  database: Database,
  scheduler: NotificationScheduler,
): (options: ReminderSyncOptions) => Promise<void> {
  const mutex = new Mutex();
  let appliedPlanJson: string | null = null;

  return (options) =>
    mutex.runExclusive(async () => {
      const plan = options.isPermitted
        ? await database.runRead((executor) => getReminderPlan(executor, new Date()))
        : EMPTY_PLAN;
      const planJson = JSON.stringify(plan);
      if (planJson === appliedPlanJson && !options.isFullRefresh) return;

      // If applyPlan rejects, the scheduler's state is unknown and the next call must not be skipped.
      appliedPlanJson = null;
      await applyPlan(scheduler, plan, options);
      appliedPlanJson = planJson;
    });
}
