import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { TaskCategoryInput } from '@/domain/task';

import type { Executor, WriteContext } from '../Database';
import { taskCategories, tasks, type TaskCategory } from '../schema';

export interface TaskCategoryUsage extends TaskCategory {
  taskCount: number;
}

export function listTaskCategories(executor: Executor): Promise<TaskCategoryUsage[]> {
  const taskCount = executor.$count(tasks, eq(tasks.categoryId, taskCategories.id));
  return executor
    .select({ ...getTableColumns(taskCategories), taskCount })
    .from(taskCategories)
    .orderBy(taskCategories.position);
}

/** Renames the category `id`, or appends one when `id` is undefined. Returns the category's ID. */
export async function saveTaskCategory(
  executor: Executor,
  { id, name }: TaskCategoryInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const categoryId = id ?? context.generateId();
  const position = sql`(SELECT coalesce(max(${taskCategories.position}), -1) + 1 FROM ${taskCategories})`;
  await executor
    .insert(taskCategories)
    .values({ id: categoryId, name, position })
    .onConflictDoUpdate({ target: taskCategories.id, set: { name } });
  return categoryId;
}

export async function reorderTaskCategories(executor: Executor, orderedIds: string[]): Promise<void> {
  for (const [position, id] of orderedIds.entries()) {
    await executor.update(taskCategories).set({ position }).where(eq(taskCategories.id, id));
  }
}

/** A foreign key leaves the category's tasks uncategorized. */
export async function deleteTaskCategory(executor: Executor, categoryId: string): Promise<void> {
  await executor.delete(taskCategories).where(eq(taskCategories.id, categoryId));
}
