import { eq } from 'drizzle-orm';

import type { ActivityInput } from '@/domain/activity';
import { normalizeSearchText } from '@/domain/searchText';
import { getPlanAfterCreate, getPlanAfterEdit } from '@/domain/visitPlan';

import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { activities, type Activity } from '../schema';
import { findCustomer, patchCustomer } from './customers';

export async function findActivity(executor: Executor, activityId: string): Promise<Activity | null> {
  return (await executor.select().from(activities).where(eq(activities.id, activityId)).get()) ?? null;
}

/** Updates the activity `id`, or creates one when `id` is undefined, and applies it to the customer's plan. */
export async function saveActivity(
  executor: Executor,
  { id, ...input }: ActivityInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const customer = requireRecord(
    await findCustomer(executor, input.customerId),
    'customers',
    input.customerId,
  );
  const previous =
    id === undefined ? null : requireRecord(await findActivity(executor, id), 'activities', id);

  const row = { ...input, id: id ?? context.generateId(), searchKey: normalizeSearchText(input.content) };
  await executor.insert(activities).values(row).onConflictDoUpdate({ target: activities.id, set: row });

  // An activity moved to another customer is new to that customer.
  const nextVisitDate =
    previous?.customerId === customer.id
      ? getPlanAfterEdit(customer.nextVisitDate, previous, input)
      : getPlanAfterCreate(customer.nextVisitDate, input);
  if (nextVisitDate !== customer.nextVisitDate) {
    await patchCustomer(executor, { id: customer.id, nextVisitDate }, context);
  }
  return row.id;
}

/** Returns the deleted row, which `restoreActivity` accepts. The customer's plan is unchanged. */
export async function deleteActivity(executor: Executor, activityId: string): Promise<Activity> {
  const deletedRow = await executor.delete(activities).where(eq(activities.id, activityId)).returning().get();
  return requireRecord(deletedRow, 'activities', activityId);
}

export async function restoreActivity(executor: Executor, activity: Activity): Promise<void> {
  await executor.insert(activities).values(activity);
}
