import type { TFunction } from 'i18next';

import type { CustomField } from '@/database/schema';
import { customerFieldsSchema, type CustomerFields } from '@/domain/customer';

import type { ImportedCustomer } from './readCustomerRow';
import { validateRecord } from './RowError';

const notesSchema = customerFieldsSchema.pick({ notes: true });

/** Appends the lines of `addedText` that `notes` lacks. Throws `RowError` if the result exceeds the length limit. */
function appendNotes(notes: string | null, addedText: string, t: TFunction): string | null {
  const lines = notes?.split('\n') ?? [];
  const addedLines = addedText.split('\n').filter((line) => !lines.includes(line));
  return validateRecord(notesSchema, { notes: [...lines, ...addedLines].join('\n') }, t).notes;
}

/** Returns `primary` with its empty fields taken from `fallback`. */
function fillEmptyFields(primary: ImportedCustomer, fallback: ImportedCustomer): ImportedCustomer {
  return {
    ...primary,
    kana: primary.kana || fallback.kana,
    status: primary.status ?? fallback.status,
    phone: primary.phone ?? fallback.phone,
    nextVisitDate: primary.nextVisitDate ?? fallback.nextVisitDate,
    visitInterval: primary.visitInterval ?? fallback.visitInterval,
    customValues: { ...fallback.customValues, ...primary.customValues },
  };
}

/** Returns a "label: value" line for each value in which two rows of one customer can differ. */
function describeValues(customer: ImportedCustomer, customFields: CustomField[], t: TFunction): string[] {
  const { kana, status, phone, nextVisitDate, visitInterval, customValues } = customer;
  return [
    [t('customers.fields.kana'), kana],
    [t('customers.fields.status'), status && t(`customers.statuses.${status}`)],
    [t('customers.fields.phone'), phone],
    [t('customers.fields.nextVisitDate'), nextVisitDate],
    [t('customers.fields.visitInterval'), visitInterval && t(`customers.intervals.${visitInterval}`)],
    ...customFields.map(({ id, label }) => [label, customValues[id]]),
  ].flatMap(([label, value]) => (value ? [`${label}: ${value}`] : []));
}

/** Merges a later row of the same customer into `first`. Conflicting values of `repeat` go to the notes. */
export function mergeRepeatedCustomer(
  first: ImportedCustomer,
  repeat: ImportedCustomer,
  customFields: CustomField[],
  t: TFunction,
): ImportedCustomer {
  const merged = fillEmptyFields(first, repeat);
  const mergedLines = describeValues(merged, customFields, t);
  const conflictingLines = describeValues(repeat, customFields, t).filter(
    (line) => !mergedLines.includes(line),
  );
  return {
    ...merged,
    notes: appendNotes(first.notes, [repeat.notes, ...conflictingLines].filter(Boolean).join('\n'), t),
  };
}

/** Applies the non-empty values of `imported` to `existing`. Notes are appended, never replaced. */
export function mergeIntoExistingCustomer(
  existing: CustomerFields,
  imported: ImportedCustomer,
  t: TFunction,
): ImportedCustomer {
  return {
    ...fillEmptyFields(imported, { ...existing, customValues: {} }),
    notes: appendNotes(existing.notes, imported.notes ?? '', t),
  };
}
