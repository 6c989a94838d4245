import { getTableColumns } from 'drizzle-orm';

import type { CustomerFields } from '@/domain/customer';

import type { Executor, WriteContext } from '../Database';
import { insertRows } from '../insertRows';
import { customers, customValues } from '../schema';
import { buildCustomerKeys } from './customers';
import { buildCustomValueRows } from './customValues';

export interface CustomerUpsert extends CustomerFields {
  /** Undefined for a new customer. */
  id?: string;
  /** Keyed by field ID. The stored values of other fields are kept. */
  customValues: Record<string, string>;
}

const PRESERVED_COLUMNS = new Set<unknown>([
  customers.id,
  customers.createdAt,
  customers.lastVisitAt,
  customers.lastActivityAt,
]);
const UPDATED_COLUMNS = Object.values(getTableColumns(customers)).filter(
  (column) => !PRESERVED_COLUMNS.has(column),
);

/** Returns the editable fields of every customer, in kana order. */
export function listAllCustomers(executor: Executor): Promise<(CustomerFields & { id: string })[]> {
  const { id, name, kana, status, phone, address, notes, nextVisitDate, visitInterval } = customers;
  return executor
    .select({ id, name, kana, status, phone, address, notes, nextVisitDate, visitInterval })
    .from(customers)
    .orderBy(customers.sortKey);
}

export function listAllCustomValues(
  executor: Executor,
): Promise<{ customerId: string; fieldId: string; value: string }[]> {
  const { customerId, fieldId, value } = customValues;
  return executor.select({ customerId, fieldId, value }).from(customValues);
}

/** Creates or updates many customers in a few statements. */
export async function upsertCustomers(
  executor: Executor,
  inputs: CustomerUpsert[],
  context: WriteContext,
): Promise<void> {
  const timestamp = context.now.toISOString();
  const rows = inputs.map((input) => ({
    ...input,
    ...buildCustomerKeys(input),
    id: input.id ?? context.generateId(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  const valueRows = rows.flatMap((row) => buildCustomValueRows(row.id, row.customValues));

  await insertRows(executor, customers, rows, { updateOnConflict: UPDATED_COLUMNS });
  await insertRows(executor, customValues, valueRows, {
    updateOnConflict: [customValues.value, customValues.searchKey],
  });
}
