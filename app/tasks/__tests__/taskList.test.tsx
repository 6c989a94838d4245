import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/tokens';
import { saveTaskCategory } from '@/database/repositories/taskCategories';
import { setTaskArchived } from '@/database/repositories/tasks';
import { saveTestCustomer } from '@/test/builders/customers';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import { advanceTime, flushUpdates, openTab, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite, toInstant } from '@/test/testDatabase';

const MINUTE_MS = 60_000;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T23:58' });
});

async function openTaskList() {
  await app.launch();
  await openTab('Tasks');
}

test('regroups at midnight while the app is open', async () => {
  await saveTestTask(app.database, { dueAt: toInstant('2027-04-14T09:00') });
  await openTaskList();
  expect(screen.getByText('Today 1')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);
  await flushUpdates();

  expect(screen.getByText('Overdue 1')).toBeOnTheScreen();
});

test('highlights a due time when it passes', async () => {
  await saveTestTask(app.database, { dueAt: toInstant('2027-04-14T23:59') });
  await openTaskList();
  expect(screen.getByText('Today 23:59')).toHaveStyle({ color: LIGHT_COLORS.textSecondary });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Today 23:59')).toHaveStyle({ color: LIGHT_COLORS.dangerText });
});

test('the checkbox moves a task to the completed group', async () => {
  await saveTestTask(app.database);
  await openTaskList();

  await pressControl('checkbox', 'Send the quote');
  await pressButton('Show, Completed');

  expect(screen.getByText('Completed 1')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Send the quote' })).toBeChecked();
});

test('undoing the completion of a repeating task removes the next one', async () => {
  const id = await saveTestTask(app.database, { dueAt: toInstant('2027-04-14T09:00'), repeat: 'daily' });
  await openTaskList();
  await pressControl('checkbox', 'Send the quote');
  expect(screen.getByText('Tomorrow 1')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await readAllTasks(app.database)).toMatchObject([{ id, done: false }]);
});

test('loads completed tasks past the first page at the end of the list', async () => {
  for (let taskIndex = 0; taskIndex < 60; taskIndex += 1) await saveTestTask(app.database, { done: true });
  await openTaskList();
  await pressButton('Show, Completed');
  const countLoadedRows = () =>
    screen.UNSAFE_getByType(FlashList).props.data.filter((item: { type: string }) => item.type === 'row')
      .length;
  expect(countLoadedRows()).toBe(50);

  fireEvent(screen.getByText('Completed 60'), 'endReached');
  await flushUpdates();

  expect(countLoadedRows()).toBe(60);
});

test('retries after a failed read', async () => {
  await saveTestTask(app.database);
  await app.launch();
  app.connection.failingSqlPattern = /from "tasks"/;
  await openTab('Tasks');

  app.connection.failingSqlPattern = null;
  await pressButton('Try again');

  expect(screen.getByText('Send the quote')).toBeOnTheScreen();
});

describe('filters', () => {
  beforeEach(async () => {
    const categoryId = await runWrite(app.database, saveTaskCategory, { name: 'Quotes' });
    const customerId = await saveTestCustomer(app.database, { name: 'Tanaka' });
    await saveTestTask(app.database, { title: 'Task A', important: true });
    await saveTestTask(app.database, { title: 'Task B', categoryId });
    await saveTestTask(app.database, { title: 'Task C', customerId });
    const archivedId = await saveTestTask(app.database, { title: 'Task D' });
    await runWrite(app.database, setTaskArchived, { id: archivedId, archived: true });
    await openTaskList();
  });

  function getOnlyTask() {
    return screen.getByText(/^Task [A-D]$/);
  }

  test('hides archived tasks by default', () => {
    expect(screen.getByText('Later 3')).toBeOnTheScreen();
    expect(screen.queryByText('Task D')).toBeNull();
  });

  test.each([
    ['Important', 'Task A'],
    ['Archived', 'Task D'],
  ])('the %s chip shows only %s', async (chipLabel, expectedTitle) => {
    await pressControl('checkbox', chipLabel);

    expect(getOnlyTask()).toHaveTextContent(expectedTitle);
  });

  test('filters by category', async () => {
    await pressButton('Category');
    await pressControl('radio', 'Quotes');

    expect(getOnlyTask()).toHaveTextContent('Task B');
  });

  test('filters by customer', async () => {
    await pressButton('Customer');
    await pressControl('checkbox', /Tanaka/);

    expect(getOnlyTask()).toHaveTextContent('Task C');
  });

  test('the tab badge ignores filters', async () => {
    await pressControl('checkbox', 'Important');

    expect(within(screen.getByLabelText('Tasks')).getByText('3')).toBeOnTheScreen();
  });

  test("a customer's sub-tab shows only that customer's tasks", async () => {
    await openTab('Customers');
    await pressButton(/^Tanaka/);

    await pressControl('tab', 'Tasks');

    expect(getOnlyTask()).toHaveTextContent('Task C');
  });
});

test('the Today chip of an open form follows midnight', async () => {
  await saveTestTask(app.database);
  await openTaskList();
  await pressButton('Add task');
  await advanceTime(3 * MINUTE_MS);

  await pressControl('radio', 'Today');

  expect(screen.getByText('Thu, Apr 15 17:00')).toBeOnTheScreen();
});
