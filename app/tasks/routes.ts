export type TaskRoutes = {
  TaskForm: { taskId?: string; customerId?: string };
  TaskDetail: { taskId: string };
  TaskStats: undefined;
};

export const TASK_SCREENS = {};
