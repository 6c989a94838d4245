import { z } from 'zod';

import { addIsoDays, getDayStart, type IsoDate, type IsoDateTime } from '@/utils/isoDate';

import { createUniqueNameSchema, isoDateTimeSchema, shortTextSchema, withMessage } from './fieldSchemas';

export const TASK_PRIORITIES = ['high', 'medium', 'low'] as const;

export const TASK_REPEATS = ['daily', 'weekly', 'monthly', 'monthEnd'] as const;
export type TaskRepeat = (typeof TASK_REPEATS)[number];

export const taskSchema = z
  .object({
    title: shortTextSchema.min(1, withMessage('validation.required')),
    customerId: z.string().nullable(),
    categoryId: z.string().nullable(),
    priority: z.enum(TASK_PRIORITIES),
    important: z.boolean(),
    dueAt: isoDateTimeSchema.nullable(),
    reminderAt: isoDateTimeSchema.nullable(),
    repeat: z.enum(TASK_REPEATS).nullable(),
    done: z.boolean(),
    completedAt: isoDateTimeSchema.nullable(),
  })
  .refine((task) => task.repeat === null || task.dueAt !== null, {
    path: ['dueAt'],
    ...withMessage('tasks.repeatNeedsDueDate'),
  });

export type TaskInput = z.output<typeof taskSchema>;

export const BLANK_TASK: TaskInput = {
  title: '',
  customerId: null,
  categoryId: null,
  priority: 'medium',
  important: false,
  dueAt: null,
  reminderAt: null,
  repeat: null,
  done: false,
  completedAt: null,
};

export interface TaskCategoryInput {
  name: string;
}

export function createTaskCategorySchema(
  otherNames: string[],
): z.ZodType<TaskCategoryInput, TaskCategoryInput> {
  return z.object({ name: createUniqueNameSchema(otherNames, 'tasks.categories.duplicateName') });
}

export interface TaskState {
  done: boolean;
  completedAt: IsoDateTime | null;
  archived: boolean;
  archivedAt: IsoDateTime | null;
}

export const OPEN_TASK_STATE: TaskState = {
  done: false,
  completedAt: null,
  archived: false,
  archivedAt: null,
};

/** Returns the state after `completion` is applied. `completedAt` defaults to `now`, and reopening unarchives. */
export function applyCompletion(
  previous: TaskState,
  completion: Pick<TaskState, 'done' | 'completedAt'>,
  now: Date,
): TaskState {
  if (previous.done && !completion.done) return OPEN_TASK_STATE;
  return {
    done: completion.done,
    completedAt: completion.done ? (completion.completedAt ?? now.toISOString()) : null,
    archived: previous.archived,
    archivedAt: previous.archivedAt,
  };
}

/** A task completed before the returned instant is more than `autoArchiveDays` calendar days old. */
export function getAutoArchiveCutoff(today: IsoDate, autoArchiveDays: number): IsoDateTime {
  return getDayStart(addIsoDays(today, -autoArchiveDays));
}
