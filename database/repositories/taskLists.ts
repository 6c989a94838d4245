import { and, count, desc, eq, lt, or, sql, type SQL } from 'drizzle-orm';

import { normalizeSearchText } from '@/domain/searchText';
import { getDueGroupBounds, type TaskGroup } from '@/domain/taskGroups';
import type { IsoDate, IsoDateTime } from '@/utils/isoDate';

import { containsKey } from '../conditions';
import type { Executor } from '../Database';
import { customers, taskCategories, tasks, type Task } from '../schema';
import { matchLinkedCustomerName } from './customerSearch';

const TASK_COLUMNS = {
  id: tasks.id,
  title: tasks.title,
  customerId: tasks.customerId,
  priority: tasks.priority,
  important: tasks.important,
  dueAt: tasks.dueAt,
  reminderAt: tasks.reminderAt,
  repeat: tasks.repeat,
  done: tasks.done,
  completedAt: tasks.completedAt,
  archived: tasks.archived,
};

/** The values that a task's row and detail show. */
export interface TaskSummary extends Pick<Task, keyof typeof TASK_COLUMNS> {
  customerName: string | null;
  categoryName: string | null;
}

export interface TaskFilter {
  categoryId: string | null;
  customerId: string | null;
  isImportantOnly: boolean;
  /** Selects the archived tasks in place of the others. */
  isArchived: boolean;
}

export const DEFAULT_TASK_FILTER: TaskFilter = {
  categoryId: null,
  customerId: null,
  isImportantOnly: false,
  isArchived: false,
};

export type TaskCounts = Record<TaskGroup | 'open', number>;

const SORT_ORDERS = {
  due: sql`${tasks.dueAt} NULLS LAST, ${tasks.important} DESC,
    CASE ${tasks.priority} WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END, ${tasks.createdAt}`,
  latestCompletion: desc(tasks.completedAt),
  openFirst: sql`${tasks.done}, ${tasks.archived}, ${tasks.completedAt} DESC, ${tasks.dueAt} NULLS LAST`,
};

/** Matches the tasks that are neither completed nor archived. */
export const IS_ACTIVE_TASK = and(eq(tasks.archived, false), eq(tasks.done, false));

/** Selects the rows of `TaskRow`. `condition` may refer to `tasks`, `customers` and `taskCategories`. */
export function listTasks(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
  sort: keyof typeof SORT_ORDERS = 'due',
): Promise<TaskSummary[]> {
  return executor
    .select({ ...TASK_COLUMNS, customerName: customers.name, categoryName: taskCategories.name })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .leftJoin(taskCategories, eq(taskCategories.id, tasks.categoryId))
    .where(condition)
    .orderBy(SORT_ORDERS[sort])
    .limit(limit);
}

export async function findTaskSummary(executor: Executor, taskId: string): Promise<TaskSummary | null> {
  const [task] = await listTasks(executor, eq(tasks.id, taskId), 1);
  return task ?? null;
}

/** Matches the title or the customer's name, in archived tasks too. Open tasks come first. */
export function searchTasks(executor: Executor, searchText: string, limit: number): Promise<TaskSummary[]> {
  const searchKey = normalizeSearchText(searchText);
  const condition = or(
    containsKey(tasks.searchKey, searchKey),
    matchLinkedCustomerName(executor, tasks.customerId, searchKey),
  );
  return listTasks(executor, condition, limit, 'openFirst');
}

function matchFilter(filter: TaskFilter, { done }: Pick<Task, 'done'>): SQL | undefined {
  return and(
    eq(tasks.archived, filter.isArchived),
    eq(tasks.done, done),
    filter.categoryId === null ? undefined : eq(tasks.categoryId, filter.categoryId),
    filter.customerId === null ? undefined : eq(tasks.customerId, filter.customerId),
    filter.isImportantOnly ? eq(tasks.important, true) : undefined,
  );
}

export function listOpenTasks(executor: Executor, filter: TaskFilter, limit: number): Promise<TaskSummary[]> {
  return listTasks(executor, matchFilter(filter, { done: false }), limit);
}

export function listCompletedTasks(
  executor: Executor,
  filter: TaskFilter,
  limit: number,
): Promise<TaskSummary[]> {
  return listTasks(executor, matchFilter(filter, { done: true }), limit, 'latestCompletion');
}

/** Returns the number that the tab badge and the icon badge show. */
export async function countActiveTasks(executor: Executor): Promise<number> {
  return executor.$count(tasks, IS_ACTIVE_TASK);
}

function countDueBefore(bound: IsoDateTime): SQL<number> {
  return sql`count(*) FILTER (WHERE ${lt(tasks.dueAt, bound)})`;
}

export async function countTasksByGroup(
  executor: Executor,
  filter: TaskFilter,
  today: IsoDate,
): Promise<TaskCounts> {
  const bounds = getDueGroupBounds(today);
  const cumulativeCounts = await executor
    .select({
      overdue: countDueBefore(bounds.overdue),
      throughToday: countDueBefore(bounds.today),
      throughTomorrow: countDueBefore(bounds.tomorrow),
      open: count(),
    })
    .from(tasks)
    .where(matchFilter(filter, { done: false }))
    .get();
  const { overdue = 0, throughToday = 0, throughTomorrow = 0, open = 0 } = cumulativeCounts ?? {};

  return {
    open,
    overdue,
    today: throughToday - overdue,
    tomorrow: throughTomorrow - throughToday,
    later: open - throughTomorrow,
    completed: await executor.$count(tasks, matchFilter(filter, { done: true })),
  };
}
