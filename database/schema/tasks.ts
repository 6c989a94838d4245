import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TASK_PRIORITIES, TASK_REPEATS } from '@/domain/task';

export const taskCategories = sqliteTable('task_categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  position: integer('position').notNull(),
});

export const tasks = sqliteTable('tasks', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  customerId: text('customer_id'),
  categoryId: text('category_id'),
  priority: text('priority', { enum: TASK_PRIORITIES }).notNull(),
  important: integer('important', { mode: 'boolean' }).notNull(),
  dueAt: text('due_at'),
  reminderAt: text('reminder_at'),
  repeat: text('repeat', { enum: TASK_REPEATS }),
  /** The day of the month that a monthly series returns to after a shorter month. Null means the day of `dueAt`. */
  repeatDay: integer('repeat_day'),
  /** The occurrence that completing this task created. It is not a foreign key, and may name a deleted task. */
  nextTaskId: text('next_task_id'),
  done: integer('done', { mode: 'boolean' }).notNull(),
  completedAt: text('completed_at'),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  archivedAt: text('archived_at'),
  createdAt: text('created_at').notNull(),
  // Derived by `buildTaskKeys`.
  searchKey: text('search_key').notNull(),
});

export const actionTemplates = sqliteTable('action_templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  createdAt: text('created_at').notNull(),
});

export const actionTemplateCustomers = sqliteTable(
  'action_template_customers',
  {
    templateId: text('template_id').notNull(),
    customerId: text('customer_id').notNull(),
    position: integer('position').notNull(),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.customerId] })],
);

export const actionRuns = sqliteTable('action_runs', {
  id: text('id').primaryKey(),
  /** Null after the template is deleted. */
  templateId: text('template_id'),
  name: text('name').notNull(),
  createdAt: text('created_at').notNull(),
});

export const actionRunItems = sqliteTable(
  'action_run_items',
  {
    runId: text('run_id').notNull(),
    customerId: text('customer_id').notNull(),
    position: integer('position').notNull(),
    done: integer('done', { mode: 'boolean' }).notNull(),
    doneAt: text('done_at'),
  },
  (table) => [primaryKey({ columns: [table.runId, table.customerId] })],
);

export type Task = typeof tasks.$inferSelect;
export type TaskCategory = typeof taskCategories.$inferSelect;
export type ActionTemplate = typeof actionTemplates.$inferSelect;
export type ActionRun = typeof actionRuns.$inferSelect;
export type ActionRunItem = typeof actionRunItems.$inferSelect;
