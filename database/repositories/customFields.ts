import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { CustomFieldInput } from '@/domain/customField';

import type { Executor, WriteContext } from '../Database';
import { requireRecord } from '../requireRecord';
import { customFields, customValues, type CustomField } from '../schema';

export interface CustomFieldUsage extends CustomField {
  valueCount: number;
}

export function listCustomFields(executor: Executor): Promise<CustomFieldUsage[]> {
  return executor
    .select({
      ...getTableColumns(customFields),
      valueCount: executor.$count(customValues, eq(customValues.fieldId, customFields.id)),
    })
    .from(customFields)
    .orderBy(customFields.position);
}

/** Updates the field `id`, or appends one when `id` is undefined. Returns the field's ID. */
export async function saveCustomField(
  executor: Executor,
  { id, ...input }: CustomFieldInput & { id?: string },
  context: WriteContext,
): Promise<string> {
  if (id === undefined) {
    const fieldId = context.generateId();
    const position = sql`(SELECT coalesce(max(${customFields.position}), -1) + 1 FROM ${customFields})`;
    await executor.insert(customFields).values({ ...input, id: fieldId, position });
    return fieldId;
  }

  const fields = await listCustomFields(executor);
  const { type, valueCount } = requireRecord(
    fields.find((field) => field.id === id),
    'custom_fields',
    id,
  );
  if (input.type !== type && valueCount > 0) {
    throw new Error(`type of custom field ${id} must stay ${type} while valueCount is ${valueCount}`);
  }
  await executor.update(customFields).set(input).where(eq(customFields.id, id));
  return id;
}

export async function reorderCustomFields(executor: Executor, orderedIds: string[]): Promise<void> {
  for (const [position, id] of orderedIds.entries()) {
    await executor.update(customFields).set({ position }).where(eq(customFields.id, id));
  }
}

/** A foreign key deletes the field's values. */
export async function deleteCustomField(executor: Executor, fieldId: string): Promise<void> {
  await executor.delete(customFields).where(eq(customFields.id, fieldId));
}
