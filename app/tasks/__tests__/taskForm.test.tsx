import { screen } from '@testing-library/react-native';

import { saveTaskCategory } from '@/database/repositories/taskCategories';
import { saveTestCustomer } from '@/test/builders/customers';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import { enterText, openTab, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite, toInstant } from '@/test/testDatabase';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T09:41' });
});

async function openFromTaskList(buttonName: string | RegExp) {
  await app.launch();
  await openTab('Tasks');
  await pressButton(buttonName);
}

test("a dated task takes 3 taps from a customer's detail", async () => {
  const customerId = await saveTestCustomer(app.database, { name: 'Tanaka' });
  await app.launch();
  await pressButton(/^Tanaka/);

  await pressButton('Add task');
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  await enterText('Title', 'Bring samples');
  await pressControl('radio', 'Tomorrow');
  await pressButton('Save');

  expect(await readAllTasks(app.database)).toMatchObject([
    { title: 'Bring samples', customerId, dueAt: toInstant('2027-04-15T09:00') },
  ]);
});

test('saves every field', async () => {
  const categoryId = await runWrite(app.database, saveTaskCategory, { name: 'Quotes' });
  await openFromTaskList('Add task');

  await enterText('Title', 'Bring samples');
  for (const choice of ['Month end', 'Quotes', 'High', '1 day before', 'Every month end']) {
    await pressControl('radio', choice);
  }
  await pressControl('switch', 'Important');
  await pressButton('Save');

  expect(await readAllTasks(app.database)).toMatchObject([
    {
      categoryId,
      priority: 'high',
      important: true,
      dueAt: toInstant('2027-04-30T09:00'),
      reminderAt: toInstant('2027-04-29T09:00'),
      repeat: 'monthEnd',
    },
  ]);
});

test('requires a title', async () => {
  await openFromTaskList('Add task');

  await pressButton('Save');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

describe('a repeating task without a due date', () => {
  const message = 'A repeating task needs a due date.';

  beforeEach(async () => {
    await openFromTaskList('Add task');
    await enterText('Title', 'Bring samples');
    await pressControl('radio', 'Weekly');
    await pressButton('Save');
  });

  test('is refused', () => {
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('loses its error when the repeat is removed', async () => {
    await pressControl('radio', 'Never');

    expect(screen.queryByText(message)).toBeNull();
  });
});

describe('a reminder one hour before the due time', () => {
  beforeEach(async () => {
    await saveTestTask(app.database, {
      dueAt: toInstant('2027-04-14T10:00'),
      reminderAt: toInstant('2027-04-14T09:00'),
    });
    await openFromTaskList(/^Send the quote/);
    await pressButton('Edit');
  });

  test('has a hint when it has passed', () => {
    expect(screen.getByText('This time has passed, so no notification will be sent.')).toBeOnTheScreen();
  });

  test('follows a change of the due time', async () => {
    await pressControl('radio', 'Tomorrow');

    expect(screen.getByLabelText('Reminder, Thu, Apr 15 8:00')).toBeOnTheScreen();
  });

  test('is restored from a draft without a second shift', async () => {
    await pressControl('radio', 'Tomorrow');

    await openFromTaskList(/^Send the quote/);
    await pressButton('Edit');
    await pressButton('Restore draft');

    expect(screen.getByLabelText('Reminder, Thu, Apr 15 8:00')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  beforeEach(async () => {
    await saveTestTask(app.database);
    await openFromTaskList(/^Send the quote/);
  });

  test.each([
    ['Complete', { done: true }],
    ['Archive', { archived: true }],
  ])('the %s button gives %j', async (buttonName, expectedState) => {
    await pressButton(buttonName);

    expect(await readAllTasks(app.database)).toMatchObject([expectedState]);
  });

  test('Undo restores a deleted task', async () => {
    const originalTasks = await readAllTasks(app.database);
    await pressButton('Delete task');
    expect(await readAllTasks(app.database)).toEqual([]);

    await pressButton('Undo');

    expect(await readAllTasks(app.database)).toEqual(originalTasks);
  });
});
