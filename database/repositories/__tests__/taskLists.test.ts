import type { Database } from '@/database/Database';
import { getDueGroup, getDueGroupBounds } from '@/domain/taskGroups';
import { saveTestTask } from '@/test/builders/tasks';
import { createTestDatabase, runWrite, toInstant } from '@/test/testDatabase';

import { countTasksByGroup, DEFAULT_TASK_FILTER, listOpenTasks } from '../taskLists';
import { setTaskArchived } from '../tasks';
import { getTaskStatistics } from '../taskStatistics';

// Daylight saving time starts on this date in America/New_York.
const TODAY = '2027-03-14';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function readStatistics() {
  return database.runRead((executor) => getTaskStatistics(executor, TODAY));
}

test.each([
  ['2027-03-13T23:59', 'overdue'],
  ['2027-03-14T00:00', 'today'],
  ['2027-03-14T23:59', 'today'],
  ['2027-03-15T00:00', 'tomorrow'],
  ['2027-03-16T00:00', 'later'],
  [null, 'later'],
] as const)('a task due %s is listed and counted in %s', async (localDueAt, expectedGroup) => {
  const dueAt = localDueAt && toInstant(localDueAt);
  await saveTestTask(database, { dueAt });

  const counts = await database.runRead((executor) =>
    countTasksByGroup(executor, DEFAULT_TASK_FILTER, TODAY),
  );

  expect(getDueGroup(dueAt, getDueGroupBounds(TODAY))).toBe(expectedGroup);
  expect(counts[expectedGroup]).toBe(1);
});

test('orders open tasks by due time, importance and priority, with undated tasks last', async () => {
  await saveTestTask(database, { title: 'Low', priority: 'low' });
  await saveTestTask(database, { title: 'High', priority: 'high' });
  await saveTestTask(database, { title: 'Important', important: true });
  await saveTestTask(database, { title: 'Dated', dueAt: toInstant('2028-01-01T09:00') });

  const rows = await database.runRead((executor) => listOpenTasks(executor, DEFAULT_TASK_FILTER, 10));

  expect(rows.map((row) => row.title)).toEqual(['Dated', 'Important', 'High', 'Low']);
});

test.each([
  ['2027-03-15T00:00', 0, 0],
  ['2027-03-08T00:00', 1, 1],
  ['2027-03-07T23:59', 0, 1],
  ['2027-02-13T00:00', 0, 1],
  ['2027-02-12T23:59', 0, 0],
])(
  'a completion at %s counts %i in 7 days and %i in 30 days',
  async (time, last7DaysCount, last30DaysCount) => {
    await saveTestTask(database, { done: true, completedAt: toInstant(time) });

    expect(await readStatistics()).toMatchObject({ last7DaysCount, last30DaysCount });
  },
);

test('statistics include an archived completion', async () => {
  const id = await saveTestTask(database, { done: true, completedAt: toInstant('2027-03-14T12:00') });
  await runWrite(database, setTaskArchived, { id, archived: true });

  expect(await readStatistics()).toMatchObject({ completedCount: 1, last7DaysCount: 1 });
});

test('statistics exclude an archived open task', async () => {
  const id = await saveTestTask(database, { dueAt: toInstant('2027-03-01T09:00') });
  await runWrite(database, setTaskArchived, { id, archived: true });

  expect(await readStatistics()).toMatchObject({ openCount: 0, overdueCount: 0 });
});
