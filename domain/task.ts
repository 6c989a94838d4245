export const TASK_PRIORITIES = ['high', 'medium', 'low'] as const;
export const TASK_REPEATS = ['daily', 'weekly', 'monthly', 'monthEnd'] as const;
