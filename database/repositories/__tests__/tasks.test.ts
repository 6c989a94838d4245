import type { Database } from '@/database/Database';
import { getAutoArchiveCutoff } from '@/domain/task';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import { createTestDatabase, DEFAULT_NOW, runWrite, toInstant } from '@/test/testDatabase';

import { deleteTaskCategory, saveTaskCategory } from '../taskCategories';
import {
  archiveCompletedTasks,
  deleteTask,
  restoreTask,
  revertTaskState,
  setTaskArchived,
  setTaskDone,
} from '../tasks';

const EARLIER_TIME = toInstant('2027-03-01T15:00');

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('completion', () => {
  test('completedAt defaults to the current time', async () => {
    await saveTestTask(database, { done: true });

    expect(await readAllTasks(database)).toMatchObject([{ completedAt: toInstant(DEFAULT_NOW) }]);
  });

  test('completing a completed task keeps its completedAt', async () => {
    const id = await saveTestTask(database, { done: true, completedAt: EARLIER_TIME });

    await runWrite(database, setTaskDone, { id, done: true });

    expect(await readAllTasks(database)).toMatchObject([{ completedAt: EARLIER_TIME }]);
  });

  test('saving a task as not done clears completedAt', async () => {
    const id = await saveTestTask(database, { done: true });

    await saveTestTask(database, { id, done: false, completedAt: EARLIER_TIME });

    expect(await readAllTasks(database)).toMatchObject([{ done: false, completedAt: null }]);
  });

  test('undoing a reopening restores completedAt', async () => {
    const id = await saveTestTask(database, { done: true, completedAt: EARLIER_TIME });
    const snapshot = await runWrite(database, setTaskDone, { id, done: false });

    await runWrite(database, revertTaskState, snapshot);

    expect(await readAllTasks(database)).toMatchObject([{ done: true, completedAt: EARLIER_TIME }]);
  });
});

describe('archive', () => {
  test('reopening a task unarchives it', async () => {
    const id = await saveTestTask(database, { done: true });
    await runWrite(database, setTaskArchived, { id, archived: true });

    await runWrite(database, setTaskDone, { id, done: false });

    expect(await readAllTasks(database)).toMatchObject([{ archived: false, archivedAt: null }]);
  });

  test('editing an archived task keeps it archived', async () => {
    const id = await saveTestTask(database);
    await runWrite(database, setTaskArchived, { id, archived: true });

    await saveTestTask(database, { id, title: 'Edited' });

    expect(await readAllTasks(database)).toMatchObject([{ title: 'Edited', archived: true }]);
  });

  test.each([
    ['2027-03-08', false],
    ['2027-03-09', true],
  ])('with 7 days, on %s a task completed on Mar 1 has archived=%s', async (today, archived) => {
    await saveTestTask(database, { done: true, completedAt: EARLIER_TIME });

    await runWrite(database, archiveCompletedTasks, getAutoArchiveCutoff(today, 7));

    expect(await readAllTasks(database)).toMatchObject([{ archived }]);
  });
});

describe('repeat', () => {
  const monthlyFields = { repeat: 'monthly', dueAt: toInstant('2027-01-30T09:00') } as const;
  let firstId: string;
  let secondId: string;

  beforeEach(async () => {
    firstId = await saveTestTask(database, monthlyFields);
    await runWrite(database, setTaskDone, { id: firstId, done: true });
    secondId = (await readAllTasks(database))[1]!.id;
  });

  test('completing twice creates one next task', async () => {
    await runWrite(database, setTaskDone, { id: firstId, done: true });

    expect(await readAllTasks(database)).toMatchObject([
      { done: true },
      { done: false, dueAt: toInstant('2027-02-28T09:00') },
    ]);
  });

  test('reopening deletes the next task', async () => {
    await runWrite(database, setTaskDone, { id: firstId, done: false });

    expect(await readAllTasks(database)).toMatchObject([{ id: firstId }]);
  });

  test('reopening and completing again adds nothing when the next task is completed', async () => {
    await runWrite(database, setTaskDone, { id: secondId, done: true });

    await runWrite(database, setTaskDone, { id: firstId, done: false });
    await runWrite(database, setTaskDone, { id: firstId, done: true });

    expect(await readAllTasks(database)).toMatchObject([{ done: true }, { done: true }, { done: false }]);
  });

  test('undoing a reopening restores the edited next task', async () => {
    await saveTestTask(database, { id: secondId, title: 'Edited', dueAt: toInstant('2027-02-26T09:00') });
    const snapshot = await runWrite(database, setTaskDone, { id: firstId, done: false });

    await runWrite(database, revertTaskState, snapshot);

    expect(await readAllTasks(database)).toMatchObject([{ done: true }, { id: secondId, title: 'Edited' }]);
  });

  test.each([
    ['2027-02-28T11:00', '2027-03-30T11:00'],
    ['2027-02-25T09:00', '2027-03-25T09:00'],
  ])('after Feb 28 is edited to %s, the series continues on %s', async (editedTime, expectedTime) => {
    await saveTestTask(database, {
      ...monthlyFields,
      id: secondId,
      dueAt: toInstant(editedTime),
      done: true,
    });

    expect((await readAllTasks(database)).at(-1)?.dueAt).toBe(toInstant(expectedTime));
  });
});

test('a customer or category that no longer exists is saved as null', async () => {
  await saveTestTask(database, { customerId: 'deleted', categoryId: 'deleted' });

  expect(await readAllTasks(database)).toMatchObject([{ customerId: null, categoryId: null }]);
});

test('a deleted task can be restored after its category is deleted', async () => {
  const categoryId = await runWrite(database, saveTaskCategory, { name: 'Quotes' });
  const deletedTask = await runWrite(database, deleteTask, await saveTestTask(database, { categoryId }));
  await runWrite(database, deleteTaskCategory, categoryId);

  await runWrite(database, restoreTask, deletedTask);

  expect(await readAllTasks(database)).toMatchObject([{ id: deletedTask.id, categoryId: null }]);
});
