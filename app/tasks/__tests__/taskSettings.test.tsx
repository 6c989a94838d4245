import { screen } from '@testing-library/react-native';

import { listTaskCategories, saveTaskCategory } from '@/database/repositories/taskCategories';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import { enterText, pressButton } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite, toInstant } from '@/test/testDatabase';

let app: TestApp;

describe('auto-archive of a task completed on Mar 1', () => {
  async function launchApp(now: string, autoArchiveDays?: number) {
    app = await createTestApp({ now, settings: { autoArchiveDays } });
    await saveTestTask(app.database, { done: true, completedAt: toInstant('2027-03-01T15:00') });
    await app.launch();
  }

  test('is off by default', async () => {
    await launchApp('2027-12-01T09:00');

    expect(await readAllTasks(app.database)).toMatchObject([{ archived: false }]);
  });

  test('runs on launch', async () => {
    await launchApp('2027-03-09T09:00', 7);

    expect(await readAllTasks(app.database)).toMatchObject([{ archived: true }]);
  });

  test('runs on resume', async () => {
    await launchApp('2027-03-08T18:00', 7);
    await app.changeAppState('background');
    jest.setSystemTime(new Date('2027-03-09T09:00'));

    await app.changeAppState('active');

    expect(await readAllTasks(app.database)).toMatchObject([{ archivedAt: toInstant('2027-03-09T09:00') }]);
  });

  test('runs when it is turned on', async () => {
    await launchApp('2027-03-05T09:00');
    await pressButton('Settings');

    await pressButton('Auto-archive, Off');
    await enterText('Days after completion', '3');
    await pressButton('Save');

    expect(await readAllTasks(app.database)).toMatchObject([{ archived: true }]);
  });

  test('can be turned off', async () => {
    await launchApp('2027-03-05T09:00', 7);
    await pressButton('Settings');

    await pressButton('Auto-archive, 7 days');
    await pressButton('Turn off auto-archive');

    expect(screen.getByLabelText('Auto-archive, Off')).toBeOnTheScreen();
  });
});

describe('category editor', () => {
  beforeEach(async () => {
    app = await createTestApp();
    const categoryId = await runWrite(app.database, saveTaskCategory, { name: 'Quotes' });
    await runWrite(app.database, saveTaskCategory, { name: 'Calls' });
    await saveTestTask(app.database, { categoryId });
    await app.launch();
    await pressButton('Settings');
    await pressButton('Categories, 2');
  });

  async function readCategoryNames() {
    return (await app.database.runRead(listTaskCategories)).map(({ name }) => name);
  }

  async function submitName(name: string) {
    await enterText('Category name', name);
    await pressButton('Save');
  }

  test('appends a category', async () => {
    await pressButton('Add category');
    await submitName('Billing');

    expect(await readCategoryNames()).toEqual(['Quotes', 'Calls', 'Billing']);
  });

  test('renames a category without moving it', async () => {
    await pressButton(/^Quotes/);
    await submitName('Estimates');

    expect(await readCategoryNames()).toEqual(['Estimates', 'Calls']);
  });

  test('refuses a duplicate name', async () => {
    await pressButton('Add category');
    await submitName('quotes');

    expect(screen.getByText('A category with this name already exists.')).toBeOnTheScreen();
  });

  test('reorders categories', async () => {
    await pressButton('Move Calls up');

    expect(await readCategoryNames()).toEqual(['Calls', 'Quotes']);
  });

  test('deleting a category leaves its tasks uncategorized', async () => {
    await pressButton(/^Quotes/);
    await pressButton('Delete category');
    await pressButton('Delete');

    expect(await readAllTasks(app.database)).toMatchObject([{ categoryId: null }]);
  });
});
