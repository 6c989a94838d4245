import { act, screen, within } from '@testing-library/react-native';

import type { MemoryNotificationScheduler } from '@/dev/stand-ins/MemoryNotificationScheduler';
import { saveTestCustomer } from '@/test/builders/customers';
import { enableTestLock, unlockApp } from '@/test/builders/lock';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import {
  advanceTime,
  enterText,
  flushUpdates,
  navigateBack,
  openTab,
  pressButton,
  pressControl,
} from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { toInstant } from '@/test/testDatabase';

const DUE_AT = toInstant('2027-04-15T09:00');

let app: TestApp;
let scheduler: MemoryNotificationScheduler;
let taskId: string;

beforeEach(async () => {
  app = await createTestApp();
  scheduler = app.services.notificationScheduler;
  const customerId = await saveTestCustomer(app.database, { name: 'Tanaka' });
  taskId = await saveTestTask(app.database, { customerId, dueAt: DUE_AT });
});

async function addDatedTask() {
  await openTab('Tasks');
  await pressButton('Add task');
  await enterText('Title', 'Bring samples');
  await pressControl('radio', 'In a week');
  await pressButton('Save');
}

async function tapNotification(tappedTaskId: string) {
  await act(async () => scheduler.tapNotification(tappedTaskId));
  await flushUpdates();
}

function queryTaskDetail() {
  return screen.queryByText('Send the quote', { includeHiddenElements: true });
}

describe('synchronization', () => {
  test('a notification names the task, its due time and its customer', async () => {
    await app.launch();

    expect(await scheduler.listScheduledNotifications()).toEqual([
      { taskId, title: 'Send the quote', body: 'Due Thu, Apr 15 9:00 · Tanaka', triggerAt: DUE_AT },
    ]);
  });

  test('a resume rebuilds a lost pending list', async () => {
    await app.launch();
    await app.changeAppState('background');
    scheduler.notificationsByTaskId.clear();

    await app.changeAppState('active');

    expect(await scheduler.listScheduledNotifications()).toMatchObject([{ taskId }]);
  });

  test("deleting a customer cancels its tasks' reminders", async () => {
    await app.launch();
    await pressButton(/^Tanaka/);

    await pressButton('Delete customer');
    await pressButton('Delete');

    expect(await scheduler.listScheduledNotifications()).toEqual([]);
  });

  test('a scheduling failure is reported and keeps the saved task', async () => {
    await app.launch();
    jest.spyOn(scheduler, 'scheduleNotification').mockRejectedValue(new Error('Scheduling failed'));

    await addDatedTask();

    expect(screen.getByText(/reminders could not be set/)).toBeOnTheScreen();
    expect(await readAllTasks(app.database)).toMatchObject([{ id: taskId }, { title: 'Bring samples' }]);
  });
});

describe('undetermined permission', () => {
  beforeEach(async () => {
    scheduler.permission = 'undetermined';
    jest.spyOn(scheduler, 'requestPermission');
    await app.launch();
  });

  test('is not requested at launch', () => {
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
  });

  test('granting it after a save schedules the reminders', async () => {
    await addDatedTask();

    expect(scheduler.notificationsByTaskId.size).toBe(2);
  });

  test('is not requested again after a refusal', async () => {
    scheduler.promptResult = 'denied';

    await addDatedTask();
    await addDatedTask();

    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('can be granted from the task list', async () => {
    await openTab('Tasks');

    await pressButton('Allow');

    expect(scheduler.badgeCount).toBe(1);
  });
});

describe('denied permission', () => {
  beforeEach(async () => {
    scheduler.permission = 'denied';
    await app.launch();
    await openTab('Tasks');
  });

  test('shows a banner that links to the system settings', async () => {
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(app.services.openAppSettings).toHaveBeenCalled();
  });

  test('shows the count on the tab but not on the icon', () => {
    expect(within(screen.getByLabelText('Tasks')).getByText('1')).toBeOnTheScreen();
    expect(scheduler.badgeCount).toBe(0);
  });

  test('schedules reminders on resume after it is granted in the system settings', async () => {
    await app.changeAppState('background');
    scheduler.permission = 'granted';

    await app.changeAppState('active');

    expect(await scheduler.listScheduledNotifications()).toMatchObject([{ taskId }]);
  });
});

describe('a notification tap', () => {
  test('opens its task from a cold start', async () => {
    scheduler.tapNotification(taskId);

    await app.launch();

    expect(queryTaskDetail()).toBeVisible();
  });

  test('opens its task above a form, which keeps its input', async () => {
    await app.launch();
    await openTab('Tasks');
    await pressButton('Add task');
    await enterText('Title', 'Bring samples');

    await tapNotification(taskId);
    expect(screen.getByRole('heading', { name: 'Send the quote' })).toBeOnTheScreen();
    await navigateBack();
    await pressButton('Save');

    expect(screen.getByText('Bring samples')).toBeOnTheScreen();
  });

  test('explains that its task was deleted', async () => {
    await app.launch();

    await tapNotification('deleted');

    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  });

  test('opens its task only after unlocking on a cold start', async () => {
    await enableTestLock(app);
    scheduler.tapNotification(taskId);
    await app.launch();
    expect(queryTaskDetail()).toBeNull();

    await unlockApp();

    expect(queryTaskDetail()).toBeVisible();
  });

  test('opens its task only after unlocking when it precedes the resume event', async () => {
    await enableTestLock(app);
    await app.launch();
    await unlockApp();
    await app.changeAppState('background');
    await advanceTime(61_000);
    await tapNotification(taskId);
    await app.changeAppState('active');
    expect(queryTaskDetail()).toBeNull();

    await unlockApp();

    expect(queryTaskDetail()).toBeVisible();
  });
});
