import { and, desc, eq, inArray, not, type SQL } from 'drizzle-orm';

import type { Executor } from '../Database';
import { actionRunItems, actionRuns, type ActionRun } from '../schema';

/** The values that `ActionRunRow` shows. */
export interface ActionRunSummary extends Pick<ActionRun, 'id' | 'name' | 'createdAt'> {
  itemCount: number;
  doneCount: number;
}

export interface CustomerRunSummary extends ActionRunSummary {
  isCustomerDone: boolean;
}

function buildCountColumns(executor: Executor): Record<'itemCount' | 'doneCount', SQL<number>> {
  const isItemOfRun = eq(actionRunItems.runId, actionRuns.id);
  return {
    itemCount: executor.$count(actionRunItems, isItemOfRun),
    doneCount: executor.$count(actionRunItems, and(isItemOfRun, eq(actionRunItems.done, true))),
  };
}

const RUN_COLUMNS = { id: actionRuns.id, name: actionRuns.name, createdAt: actionRuns.createdAt };

function matchUnfinishedRuns(executor: Executor): SQL {
  const runIds = executor
    .select({ runId: actionRunItems.runId })
    .from(actionRunItems)
    .where(eq(actionRunItems.done, false));
  return inArray(actionRuns.id, runIds);
}

function listRuns(executor: Executor, condition: SQL, limit: number): Promise<ActionRunSummary[]> {
  return executor
    .select({ ...RUN_COLUMNS, ...buildCountColumns(executor) })
    .from(actionRuns)
    .where(condition)
    .orderBy(desc(actionRuns.createdAt))
    .limit(limit);
}

/** Returns the runs that have an unchecked customer, newest first. */
export function listUnfinishedRuns(executor: Executor, limit: number): Promise<ActionRunSummary[]> {
  return listRuns(executor, matchUnfinishedRuns(executor), limit);
}

/** Newest first. */
export function listFinishedRuns(executor: Executor, limit: number): Promise<ActionRunSummary[]> {
  return listRuns(executor, not(matchUnfinishedRuns(executor)), limit);
}

/** Returns the runs that include `customerId`, newest first. */
export function listCustomerRuns(
  executor: Executor,
  customerId: string,
  limit: number,
): Promise<CustomerRunSummary[]> {
  return executor
    .select({ ...RUN_COLUMNS, ...buildCountColumns(executor), isCustomerDone: actionRunItems.done })
    .from(actionRunItems)
    .innerJoin(actionRuns, eq(actionRuns.id, actionRunItems.runId))
    .where(eq(actionRunItems.customerId, customerId))
    .orderBy(desc(actionRuns.createdAt))
    .limit(limit);
}
