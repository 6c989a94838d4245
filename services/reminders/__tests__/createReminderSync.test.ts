import { addHours } from 'date-fns/addHours';

import type { Database } from '@/database/Database';
import { deleteTask, setTaskArchived, setTaskDone } from '@/database/repositories/tasks';
import { MemoryNotificationScheduler } from '@/dev/stand-ins/MemoryNotificationScheduler';
import { saveTestTask } from '@/test/builders/tasks';
import { createTestDatabase, DEFAULT_NOW, runWrite, toInstant } from '@/test/testDatabase';

import { createReminderSync, type ReminderSyncOptions } from '../createReminderSync';

const DUE_AT = toInstant('2027-04-15T09:00');
const OPTIONS: ReminderSyncOptions = {
  isPermitted: true,
  isFullRefresh: false,
  channelName: 'Reminders',
  formatBody: () => '',
};

let database: Database;
let scheduler: MemoryNotificationScheduler;
let syncReminders: ReturnType<typeof createReminderSync>;

beforeEach(async () => {
  database = await createTestDatabase();
  scheduler = new MemoryNotificationScheduler('granted');
  syncReminders = createReminderSync(database, scheduler);
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
});

afterEach(() => jest.useRealTimers());

function listTriggerTimes() {
  return [...scheduler.notificationsByTaskId.values()].map(({ triggerAt }) => triggerAt).sort();
}

async function saveSynchronizedTask(dueAt = DUE_AT) {
  const taskId = await saveTestTask(database, { dueAt });
  await syncReminders(OPTIONS);
  return taskId;
}

test('schedules at dueAt when there is no reminderAt', async () => {
  await saveSynchronizedTask();

  expect(listTriggerTimes()).toEqual([DUE_AT]);
});

test('moves the notification to a reminderAt that is added later', async () => {
  const reminderAt = toInstant('2027-04-14T18:00');
  await saveTestTask(database, { id: await saveSynchronizedTask(), dueAt: DUE_AT, reminderAt });

  await syncReminders(OPTIONS);

  expect(listTriggerTimes()).toEqual([reminderAt]);
});

test('skips a time that has passed', async () => {
  await saveSynchronizedTask(toInstant('2027-04-14T09:40'));

  expect(listTriggerTimes()).toEqual([]);
});

test('keeps the nearest 60 of 70 reminders when the earliest is created last', async () => {
  const dueTimes = Array.from({ length: 70 }, (_, hourIndex) => addHours(DUE_AT, hourIndex).toISOString());

  for (const dueAt of [...dueTimes].reverse()) await saveSynchronizedTask(dueAt);

  expect(listTriggerTimes()).toEqual(dueTimes.slice(0, 60));
});

test.each([
  ['completed', (id: string) => runWrite(database, setTaskDone, { id, done: true })],
  ['archived', (id: string) => runWrite(database, setTaskArchived, { id, archived: true })],
  ['deleted', (id: string) => runWrite(database, deleteTask, id)],
])('a task that is %s leaves no reminder or badge', async (_state, changeTask) => {
  await changeTask(await saveSynchronizedTask());

  await syncReminders(OPTIONS);

  expect(listTriggerTimes()).toEqual([]);
  expect(scheduler.badgeCount).toBe(0);
});

test('a revoked permission leaves no reminder or badge', async () => {
  await saveSynchronizedTask();

  await syncReminders({ ...OPTIONS, isPermitted: false });

  expect(listTriggerTimes()).toEqual([]);
  expect(scheduler.badgeCount).toBe(0);
});

test('keeps a notification whose delivery the system has delayed', async () => {
  await saveSynchronizedTask();
  jest.setSystemTime(new Date('2027-04-15T09:10'));

  await syncReminders({ ...OPTIONS, isFullRefresh: true });

  expect(listTriggerTimes()).toEqual([DUE_AT]);
});

test('cancels a notification whose task is moved into the past', async () => {
  await saveTestTask(database, { id: await saveSynchronizedTask(), dueAt: toInstant('2027-04-14T09:30') });

  await syncReminders(OPTIONS);

  expect(listTriggerTimes()).toEqual([]);
});

test('does not call the scheduler when nothing changed', async () => {
  await saveSynchronizedTask();
  const listSpy = jest.spyOn(scheduler, 'listScheduledNotifications');

  await syncReminders(OPTIONS);

  expect(listSpy).not.toHaveBeenCalled();
});

test('schedules only the task that changed', async () => {
  await saveSynchronizedTask();
  const scheduleSpy = jest.spyOn(scheduler, 'scheduleNotification');

  const taskId = await saveSynchronizedTask();

  expect(scheduleSpy.mock.calls).toMatchObject([[{ taskId }]]);
});

test('a full refresh schedules a listed notification again', async () => {
  const taskId = await saveSynchronizedTask();
  const scheduleSpy = jest.spyOn(scheduler, 'scheduleNotification');

  await syncReminders({ ...OPTIONS, isFullRefresh: true });

  expect(scheduleSpy.mock.calls).toMatchObject([[{ taskId }]]);
});

test('a task deleted during a slow call leaves no reminder', async () => {
  const taskId = await saveTestTask(database, { dueAt: DUE_AT });
  jest
    .spyOn(scheduler, 'registerChannel')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  const slowSync = syncReminders(OPTIONS);
  await jest.advanceTimersByTimeAsync(1);

  await runWrite(database, deleteTask, taskId);
  await Promise.all([slowSync, syncReminders(OPTIONS), jest.advanceTimersByTimeAsync(1000)]);

  expect(listTriggerTimes()).toEqual([]);
});

describe('after one of two notifications fails', () => {
  beforeEach(async () => {
    await saveTestTask(database, { dueAt: DUE_AT });
    await saveTestTask(database, { dueAt: DUE_AT });
    jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(syncReminders(OPTIONS)).rejects.toThrow('Scheduling failed');
  });

  test('the other is scheduled', () => {
    expect(listTriggerTimes()).toHaveLength(1);
  });

  test('the next call retries it', async () => {
    await syncReminders(OPTIONS);

    expect(listTriggerTimes()).toHaveLength(2);
  });
});
