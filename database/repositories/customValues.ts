import { and, eq } from 'drizzle-orm';

import type { CustomValueMap, LabeledCustomValue } from '@/domain/customField';
import { normalizeSearchText } from '@/domain/searchText';

import type { Executor } from '../Database';
import { insertRows } from '../insertRows';
import { customFields, customValues } from '../schema';

/** Returns every custom field in order, with the value of `customerId`. Values are null without a `customerId`. */
export function listCustomValues(executor: Executor, customerId?: string): Promise<LabeledCustomValue[]> {
  return executor
    .select({
      fieldId: customFields.id,
      label: customFields.label,
      type: customFields.type,
      value: customValues.value,
    })
    .from(customFields)
    .leftJoin(
      customValues,
      and(eq(customValues.fieldId, customFields.id), eq(customValues.customerId, customerId ?? '')),
    )
    .orderBy(customFields.position);
}

export function buildCustomValueRows(
  customerId: string,
  values: CustomValueMap,
): (typeof customValues.$inferInsert)[] {
  return Object.entries(values).flatMap(([fieldId, value]) =>
    value === null ? [] : [{ customerId, fieldId, value, searchKey: normalizeSearchText(value) }],
  );
}

export async function replaceCustomValues(
  executor: Executor,
  customerId: string,
  values: CustomValueMap,
): Promise<void> {
  await executor.delete(customValues).where(eq(customValues.customerId, customerId));
  await insertRows(executor, customValues, buildCustomValueRows(customerId, values));
}
