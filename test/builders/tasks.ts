import type { Database } from '@/database/Database';
import { saveActionTemplate } from '@/database/repositories/actionTemplates';
import { saveTask } from '@/database/repositories/tasks';
import { tasks, type Task } from '@/database/schema';
import { BLANK_TASK, type TaskInput } from '@/domain/task';

import { saveTestCustomer } from './customers';
import { runWrite } from '../testDatabase';

/** Returns the task's ID. With an `id` in `overrides`, it replaces that task's fields. */
export function saveTestTask(
  database: Database,
  overrides: Partial<TaskInput> & { id?: string } = {},
): Promise<string> {
  return runWrite(database, saveTask, { ...BLANK_TASK, title: 'Send the quote', ...overrides });
}

/** Returns every stored task, ordered by `dueAt`. */
export function readAllTasks(database: Database): Promise<Task[]> {
  return database.runRead((executor) => executor.select().from(tasks).orderBy(tasks.dueAt));
}

/** Creates one customer for each of `customerNames`, and a template named `Collections` that lists them in order. */
export async function saveTestTemplate(
  database: Database,
  customerNames: string[],
): Promise<{ templateId: string; customerIds: string[] }> {
  const customerIds = await Promise.all(
    customerNames.map((name) => saveTestCustomer(database, { name, address: `1 ${name} St` })),
  );
  const templateId = await runWrite(database, saveActionTemplate, { name: 'Collections', customerIds });
  return { templateId, customerIds };
}
