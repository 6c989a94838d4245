import { and, eq, lt, type SQL } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/searchText';
import { applyCompletion, OPEN_TASK_STATE, type TaskInput, type TaskState } from '@/domain/task';
import { getNextOccurrence } from '@/domain/taskRepeat';
import { toIsoDate, type IsoDateTime } from '@/utils/isoDate';

import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { customers, taskCategories, tasks, type Task } from '../schema';

/** A task and its next occurrence before a change of state. `revertTaskState` accepts it. */
export interface TaskSnapshot {
  task: Task;
  nextTask: Task | null;
}

/** Returns the derived search column. Every write of a task's title must include it. */
export function buildTaskKeys(task: Pick<Task, 'title'>): Pick<Task, 'searchKey'> {
  return { searchKey: normalizeSearchText(task.title) };
}

export async function findTask(executor: Executor, taskId: string | null): Promise<Task | null> {
  if (taskId === null) return null;
  return (await executor.select().from(tasks).where(eq(tasks.id, taskId)).get()) ?? null;
}

async function getTask(executor: Executor, taskId: string): Promise<Task> {
  return requireRecord(await findTask(executor, taskId), 'tasks', taskId);
}

async function getTaskSnapshot(executor: Executor, taskId: string): Promise<TaskSnapshot> {
  const task = await getTask(executor, taskId);
  return { task, nextTask: await findTask(executor, task.nextTaskId) };
}

/** Returns `id` if `table` has that row, and otherwise null. */
async function findExistingId(
  executor: Executor,
  table: typeof customers | typeof taskCategories,
  id: string | null,
): Promise<string | null> {
  return id !== null && (await executor.$count(table, eq(table.id, id))) > 0 ? id : null;
}

/** Does nothing unless `task` is a completed repeating task that has no next occurrence. */
async function createNextOccurrence(executor: Executor, task: Task, context: WriteContext): Promise<void> {
  const { repeat, dueAt, completedAt } = task;
  if (repeat === null || dueAt === null || completedAt === null) return;
  if ((await findTask(executor, task.nextTaskId)) !== null) return;

  const nextTaskId = context.generateId();
  await executor.insert(tasks).values({
    ...task,
    ...OPEN_TASK_STATE,
    ...getNextOccurrence(repeat, { ...task, dueAt }, completedAt),
    id: nextTaskId,
    nextTaskId: null,
    createdAt: context.now.toISOString(),
  });
  await executor.update(tasks).set({ nextTaskId }).where(eq(tasks.id, task.id));
}

/** Applies `changes`. Completing creates the next occurrence; reopening deletes it unless it is completed too. */
async function updateTask(
  executor: Executor,
  previous: Task,
  changes: TaskState & Partial<Task>,
  context: WriteContext,
): Promise<void> {
  await executor.update(tasks).set(changes).where(eq(tasks.id, previous.id));
  if (changes.done === previous.done) return;

  if (changes.done) {
    await createNextOccurrence(executor, { ...previous, ...changes }, context);
  } else if (previous.nextTaskId !== null) {
    await executor.delete(tasks).where(and(eq(tasks.id, previous.nextTaskId), eq(tasks.done, false)));
  }
}

/** Updates the task `id`, or creates one when `id` is undefined. Returns the task's ID. */
export async function saveTask(
  executor: Executor,
  { id, ...input }: TaskInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const previous = id === undefined ? null : await getTask(executor, id);
  const columns = {
    ...input,
    ...applyCompletion(previous ?? OPEN_TASK_STATE, input, context.now),
    ...buildTaskKeys(input),
    // A restored draft can name a deleted customer or category, which the form shows as not set.
    customerId: await findExistingId(executor, customers, input.customerId),
    categoryId: await findExistingId(executor, taskCategories, input.categoryId),
  };

  if (previous !== null) {
    const isDueDateKept =
      previous.dueAt && input.dueAt && toIsoDate(previous.dueAt) === toIsoDate(input.dueAt);
    const repeatDay = isDueDateKept ? previous.repeatDay : null;
    await updateTask(executor, previous, { ...columns, repeatDay }, context);
    return previous.id;
  }

  const createdAt = context.now.toISOString();
  const task = { ...columns, id: context.generateId(), repeatDay: null, nextTaskId: null, createdAt };
  await executor.insert(tasks).values(task);
  await createNextOccurrence(executor, task, context);
  return task.id;
}

export async function setTaskDone(
  executor: Executor,
  { id, done }: Pick<Task, 'id' | 'done'>,
  context: WriteContext,
): Promise<TaskSnapshot> {
  const snapshot = await getTaskSnapshot(executor, id);
  const { task } = snapshot;
  await updateTask(executor, task, applyCompletion(task, { ...task, done }, context.now), context);
  return snapshot;
}

export async function setTaskArchived(
  executor: Executor,
  { id, archived }: Pick<Task, 'id' | 'archived'>,
  context: WriteContext,
): Promise<TaskSnapshot> {
  const snapshot = await getTaskSnapshot(executor, id);
  const archivedAt = archived ? context.now.toISOString() : null;
  await executor.update(tasks).set({ archived, archivedAt }).where(eq(tasks.id, id));
  return snapshot;
}

/** Undoes `setTaskDone` or `setTaskArchived`. Edits to the other fields since then are kept. */
export async function revertTaskState(
  executor: Executor,
  { task, nextTask }: TaskSnapshot,
  context: WriteContext,
): Promise<void> {
  if (nextTask !== null) await restoreTask(executor, nextTask);
  const { done, completedAt, archived, archivedAt } = task;
  const currentTask = await getTask(executor, task.id);
  await updateTask(executor, currentTask, { done, completedAt, archived, archivedAt }, context);
}

/** Returns the deleted row, which `restoreTask` accepts. */
export async function deleteTask(executor: Executor, taskId: string): Promise<Task> {
  const deletedRow = await executor.delete(tasks).where(eq(tasks.id, taskId)).returning().get();
  return requireRecord(deletedRow, 'tasks', taskId);
}

export async function restoreTask(executor: Executor, task: Task): Promise<void> {
  // The category may have been deleted since the task was.
  const categoryId = await findExistingId(executor, taskCategories, task.categoryId);
  await executor
    .insert(tasks)
    .values({ ...task, categoryId })
    .onConflictDoNothing();
}

function matchArchivableTasks(cutoff: IsoDateTime): SQL | undefined {
  return and(eq(tasks.archived, false), eq(tasks.done, true), lt(tasks.completedAt, cutoff));
}

/** Counts the tasks that `archiveCompletedTasks` would change. */
export async function countArchivableTasks(executor: Executor, cutoff: IsoDateTime): Promise<number> {
  return executor.$count(tasks, matchArchivableTasks(cutoff));
}

/** Archives the tasks completed before `cutoff`. */
export async function archiveCompletedTasks(
  executor: Executor,
  cutoff: IsoDateTime,
  { now }: Pick<WriteContext, 'now'>,
): Promise<void> {
  await executor
    .update(tasks)
    .set({ archived: true, archivedAt: now.toISOString() })
    .where(matchArchivableTasks(cutoff));
}
