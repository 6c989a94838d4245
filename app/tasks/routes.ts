import { TaskCategoriesScreen } from './TaskCategoriesScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskStatsScreen } from './TaskStatsScreen';
import type { ScreenRegistry } from '../navigation/types';

export type TaskRoutes = {
  /** Edits `taskId`, or creates a task with the other parameters as initial values. */
  TaskForm: { taskId?: string; customerId?: string; categoryId?: string; important?: boolean };
  TaskDetail: { taskId: string };
  TaskStats: undefined;
  TaskCategories: undefined;
};

export const TASK_SCREENS: ScreenRegistry<TaskRoutes> = {
  TaskForm: { component: TaskFormScreen, isForm: true },
  TaskDetail: { component: TaskDetailScreen },
  TaskStats: { component: TaskStatsScreen },
  TaskCategories: { component: TaskCategoriesScreen },
};
