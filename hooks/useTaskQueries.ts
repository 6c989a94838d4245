import { useToday } from '@/contexts/TodayContext';
import { listTaskCategories, type TaskCategoryUsage } from '@/database/repositories/taskCategories';
import {
  countActiveTasks,
  countTasksByGroup,
  findTaskSummary,
  listCompletedTasks,
  listOpenTasks,
  type TaskCounts,
  type TaskFilter,
  type TaskSummary,
} from '@/database/repositories/taskLists';
import { getTaskStatistics, type TaskStatistics } from '@/database/repositories/taskStatistics';

import { combineListQueries, type CombinedListQuery } from './combineListQueries';
import { useDatabaseQuery, usePagedQuery, type QueryState } from './useDatabaseQuery';

export interface TaskListData {
  openTasks: TaskSummary[];
  completedTasks: TaskSummary[];
  counts: TaskCounts;
}

/** Open and completed tasks are paged separately, so showing the completed ones keeps the scroll position. */
export function useTaskListQuery(
  filter: TaskFilter,
  includesCompleted: boolean,
): CombinedListQuery<TaskListData> {
  const today = useToday();
  return combineListQueries<TaskListData>({
    openTasks: usePagedQuery(['openTasks', filter], (executor, limit) =>
      listOpenTasks(executor, filter, limit),
    ),
    completedTasks: usePagedQuery(['completedTasks', filter, includesCompleted], async (executor, limit) =>
      includesCompleted ? listCompletedTasks(executor, filter, limit) : [],
    ),
    counts: useDatabaseQuery(['taskCounts', filter, today], (executor) =>
      countTasksByGroup(executor, filter, today),
    ),
  });
}

export function useActiveTaskCountQuery(): QueryState<number> {
  return useDatabaseQuery(['activeTaskCount'], countActiveTasks);
}

export function useTaskQuery(taskId: string): QueryState<TaskSummary | null> {
  return useDatabaseQuery(['task', taskId], (executor) => findTaskSummary(executor, taskId));
}

export function useTaskCategoriesQuery(): QueryState<TaskCategoryUsage[]> {
  return useDatabaseQuery(['taskCategories'], listTaskCategories);
}

export function useTaskStatisticsQuery(): QueryState<TaskStatistics> {
  const today = useToday();
  return useDatabaseQuery(['taskStatistics', today], (executor) => getTaskStatistics(executor, today));
}
