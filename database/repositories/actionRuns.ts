import { and, eq } from 'drizzle-orm';

import type { Executor, WriteContext } from '../Database';
import { insertRows } from '../insertRows';
import { requireRecord } from '../requireRecord';
import {
  actionRunItems,
  actionRuns,
  customers,
  type ActionRun,
  type ActionRunItem,
  type Customer,
} from '../schema';
import { findActionTemplate } from './actionTemplates';

export type RunItemSummary = Pick<ActionRunItem, 'customerId' | 'done' | 'doneAt'> &
  Pick<Customer, 'name' | 'address'>;

export interface ActionRunDetail extends ActionRun {
  /** In visiting order. */
  items: RunItemSummary[];
}

interface DeletedActionRun {
  run: ActionRun;
  items: ActionRunItem[];
}

export async function findActionRun(executor: Executor, runId: string): Promise<ActionRunDetail | null> {
  const run = await executor.select().from(actionRuns).where(eq(actionRuns.id, runId)).get();
  if (run === undefined) return null;
  const items = await executor
    .select({
      customerId: actionRunItems.customerId,
      done: actionRunItems.done,
      doneAt: actionRunItems.doneAt,
      name: customers.name,
      address: customers.address,
    })
    .from(actionRunItems)
    .innerJoin(customers, eq(customers.id, actionRunItems.customerId))
    .where(eq(actionRunItems.runId, runId))
    .orderBy(actionRunItems.position);
  return { ...run, items };
}

/** Creates a run with a copy of the template's name and ordered customers. Returns the run's ID. */
export async function startActionRun(
  executor: Executor,
  templateId: string,
  context: WriteContext,
): Promise<string> {
  const template = await findActionTemplate(executor, templateId);
  const { name, customerIds } = requireRecord(template, 'action_templates', templateId);
  if (customerIds.length === 0) throw new Error(`customerIds of action template ${templateId} is empty`);

  const runId = context.generateId();
  await executor
    .insert(actionRuns)
    .values({ id: runId, templateId, name, createdAt: context.now.toISOString() });
  const items = customerIds.map((customerId, position) => ({ runId, customerId, position, done: false }));
  await insertRows(executor, actionRunItems, items);
  return runId;
}

/** Replaces the completion of one item. Returns the item before the change, so a second call undoes the first. */
export async function updateRunItem(
  executor: Executor,
  { runId, customerId, doneAt }: Pick<ActionRunItem, 'runId' | 'customerId' | 'doneAt'>,
): Promise<ActionRunItem> {
  const condition = and(eq(actionRunItems.runId, runId), eq(actionRunItems.customerId, customerId));
  const previousItem = await executor.select().from(actionRunItems).where(condition).get();
  await executor
    .update(actionRunItems)
    .set({ done: doneAt !== null, doneAt })
    .where(condition);
  return requireRecord(previousItem, 'action_run_items', `(${runId}, ${customerId})`);
}

/** Returns the value that `restoreActionRun` accepts. */
export async function deleteActionRun(executor: Executor, runId: string): Promise<DeletedActionRun> {
  const items = await executor.select().from(actionRunItems).where(eq(actionRunItems.runId, runId));
  const run = await executor.delete(actionRuns).where(eq(actionRuns.id, runId)).returning().get();
  return { run: requireRecord(run, 'action_runs', runId), items };
}

export async function restoreActionRun(executor: Executor, { run, items }: DeletedActionRun): Promise<void> {
  await executor.insert(actionRuns).values(run);
  await insertRows(executor, actionRunItems, items);
}
