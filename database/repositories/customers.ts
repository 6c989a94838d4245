import { and, eq, ne } from 'drizzle-orm';

import type { CustomerInput } from '@/domain/customer';
import { buildCustomerSortKey } from '@/domain/customerSortKey';
import { normalizeSearchText } from '@/domain/searchText';

import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { actionRunItems, activities, customers, documents, orders, tasks, type Customer } from '../schema';
import { replaceCustomValues } from './customValues';

type CustomerKeys = Pick<Customer, 'sortKey' | 'nameKey' | 'kanaKey' | 'addressKey' | 'notesKey'>;

export interface CustomerRecordCounts {
  activityCount: number;
  taskCount: number;
  runItemCount: number;
  orderCount: number;
  documentCount: number;
}

/** Returns the derived sort and search columns. Every write of a customer's text must include them. */
export function buildCustomerKeys(
  customer: Pick<Customer, 'name' | 'kana' | 'address' | 'notes'>,
): CustomerKeys {
  return {
    sortKey: buildCustomerSortKey(customer.name, customer.kana),
    nameKey: normalizeSearchText(customer.name),
    kanaKey: normalizeSearchText(customer.kana),
    addressKey: normalizeSearchText(customer.address ?? ''),
    notesKey: normalizeSearchText(customer.notes ?? ''),
  };
}

export async function findCustomer(executor: Executor, customerId: string): Promise<Customer | null> {
  return (await executor.select().from(customers).where(eq(customers.id, customerId)).get()) ?? null;
}

/** Returns a customer other than `excludedId` whose normalized name equals that of `name`. */
export async function findCustomerWithSameName(
  executor: Executor,
  name: string,
  excludedId?: string,
): Promise<Customer | null> {
  const duplicate = await executor
    .select()
    .from(customers)
    .where(
      and(
        eq(customers.nameKey, normalizeSearchText(name)),
        excludedId ? ne(customers.id, excludedId) : undefined,
      ),
    )
    .limit(1)
    .get();
  return duplicate ?? null;
}

async function updateCustomerColumns(
  executor: Executor,
  customerId: string,
  columns: Partial<Customer>,
  now: Date,
): Promise<void> {
  const updatedRow = await executor
    .update(customers)
    .set({ ...columns, updatedAt: now.toISOString() })
    .where(eq(customers.id, customerId))
    .returning({ id: customers.id })
    .get();
  requireRecord(updatedRow, 'customers', customerId);
}

/** Updates the customer `id`, or creates one when `id` is undefined. Returns the customer's ID. */
export async function saveCustomer(
  executor: Executor,
  { id, customValues, ...fields }: CustomerInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  const customerId = id ?? context.generateId();
  const columns = { ...fields, ...buildCustomerKeys(fields) };
  if (id === undefined) {
    const createdAt = context.now.toISOString();
    await executor.insert(customers).values({ ...columns, id: customerId, createdAt, updatedAt: createdAt });
  } else {
    await updateCustomerColumns(executor, id, columns, context.now);
  }
  await replaceCustomValues(executor, customerId, customValues);
  return customerId;
}

export type CustomerPatch = Pick<Customer, 'id'> & Partial<Pick<Customer, 'status' | 'nextVisitDate'>>;

/** Changes the status or the planned date without touching the other fields. */
export function patchCustomer(
  executor: Executor,
  { id, ...columns }: CustomerPatch,
  context: WriteContext,
): Promise<void> {
  return updateCustomerColumns(executor, id, columns, context.now);
}

export async function countCustomerRecords(
  executor: Executor,
  customerId: string,
): Promise<CustomerRecordCounts> {
  return {
    activityCount: await executor.$count(activities, eq(activities.customerId, customerId)),
    taskCount: await executor.$count(tasks, eq(tasks.customerId, customerId)),
    runItemCount: await executor.$count(actionRunItems, eq(actionRunItems.customerId, customerId)),
    orderCount: await executor.$count(orders, eq(orders.customerId, customerId)),
    documentCount: await executor.$count(documents, eq(documents.customerId, customerId)),
  };
}

/** Foreign keys delete the dependent rows, and keep orders and documents with a null `customer_id`. */
export async function deleteCustomer(executor: Executor, customerId: string): Promise<void> {
  await executor
    .update(documents)
    .set({ isCustomerDeleted: true })
    .where(eq(documents.customerId, customerId));
  await executor.delete(customers).where(eq(customers.id, customerId));
}
