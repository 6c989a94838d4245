import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { Database } from '@/database/Database';
import { insertRows } from '@/database/insertRows';
import {
  listAllCustomers,
  upsertCustomers,
  type CustomerUpsert,
} from '@/database/repositories/customerTransfer';
import { listCustomFields } from '@/database/repositories/customFields';
import { customFields, type CustomField } from '@/database/schema';
import type { CustomerFields } from '@/domain/customer';
import { getDialString } from '@/domain/phoneNumber';
import { buildSearchKey, normalizeSearchText } from '@/domain/searchText';
import { processInChunks } from '@/utils/processInChunks';

import type { ColumnTarget } from './columnMapping';
import { CUSTOMER_ALIASES } from './customerColumns';
import {
  IMPORT_CHUNK_SIZE,
  listValuesToWrite,
  type ImportPlan,
  type ImportRequest,
  type PlannedRecord,
  type PlanningContext,
} from './ImportPlan';
import { getHeaders } from './importTable';
import { mergeIntoExistingCustomer, mergeRepeatedCustomer } from './mergeCustomers';
import { readCustomerRow, type ImportedCustomer } from './readCustomerRow';
import { getColumnLabels, readRecords } from './readRecords';
import { collectRowError, RowError } from './RowError';

/** A shared name alone does not identify a customer, so the phone number replaces a missing address. */
function getCustomerKey({
  name,
  address,
  phone,
}: Pick<CustomerFields, 'name' | 'address' | 'phone'>): string {
  return buildSearchKey([name, address ?? getDialString(phone ?? '')]);
}

function groupByCustomerKey<Row extends CustomerFields>(rows: Row[]): Map<string, Row[]> {
  const rowsByKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getCustomerKey(row);
    rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
  }
  return rowsByKey;
}

/** Replaces each `newCustomField` target with a text field named after its column, reusing a field of that name. */
function resolveNewFields(
  request: ImportRequest,
  storedFields: CustomField[],
  { t, generateId }: PlanningContext,
): { targets: ColumnTarget[]; newFields: CustomField[] } {
  const labels = getColumnLabels(getHeaders(request.table), t);
  const fields = [...storedFields];

  const targets = request.targets.map((target, columnIndex): ColumnTarget => {
    if (target !== 'newCustomField') return target;
    const label = [...(labels[columnIndex] ?? '')].slice(0, MAX_NAME_LENGTH).join('').trim();
    let field = fields.find(
      (candidate) => normalizeSearchText(candidate.label) === normalizeSearchText(label),
    );
    if (!field) {
      field = { id: generateId(), label, type: 'text', position: (fields.at(-1)?.position ?? -1) + 1 };
      fields.push(field);
    }
    return `custom:${field.id}`;
  });
  return { targets, newFields: fields.slice(storedFields.length) };
}

/** Reads `request` and compares it with the stored customers. Nothing is written until `write` is called. */
export async function planCustomerImport(
  database: Database,
  request: ImportRequest,
  context: PlanningContext,
): Promise<ImportPlan<CustomerUpsert>> {
  const { t } = context;
  const storedFields = await database.runRead(listCustomFields);
  const storedCustomersByKey = groupByCustomerKey(await database.runRead(listAllCustomers));
  const { targets, newFields } = resolveNewFields(request, storedFields, context);
  const fields = [...storedFields, ...newFields];

  const { recordsByKey, ...outcome } = await readRecords<ImportedCustomer>(
    { ...request, targets },
    {
      aliases: CUSTOMER_ALIASES,
      readRow: (row) => readCustomerRow(row, fields, t),
      getKey: getCustomerKey,
      mergeRepeat: (first, repeat) => mergeRepeatedCustomer(first.value, repeat, fields, t),
    },
    context,
  );

  const newRecords: PlannedRecord<CustomerUpsert>[] = [];
  const existingRecords: PlannedRecord<CustomerUpsert>[] = [];
  for (const [key, { rowNumber, value }] of recordsByKey) {
    const [stored, ...otherMatches] = storedCustomersByKey.get(key) ?? [];
    if (!stored) {
      newRecords.push({ rowNumber, value: { ...value, status: value.status ?? request.defaultStatus } });
      continue;
    }
    collectRowError(outcome.errors, rowNumber, () => {
      if (request.updatesExisting && otherMatches.length > 0) {
        throw new RowError(t('transfer.issues.ambiguousCustomer'));
      }
      const merged = request.updatesExisting ? mergeIntoExistingCustomer(stored, value, t) : value;
      existingRecords.push({
        rowNumber,
        value: { ...merged, id: stored.id, status: merged.status ?? stored.status },
      });
    });
  }

  return {
    ...outcome,
    newRecords,
    existingRecords,
    async write(executor, onProgress, writeContext) {
      await insertRows(executor, customFields, newFields);
      const values = listValuesToWrite({ newRecords, existingRecords }, request);
      await processInChunks(
        values,
        IMPORT_CHUNK_SIZE,
        (chunk) => upsertCustomers(executor, chunk, writeContext),
        onProgress,
      );
    },
  };
}
