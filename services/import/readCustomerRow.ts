import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { CustomField } from '@/database/schema';
import { customerFieldsSchema } from '@/domain/customer';
import { CUSTOM_VALUE_SCHEMAS, type CustomFieldType } from '@/domain/customField';
import { normalizeSearchText } from '@/domain/searchText';

import { parseDateCell, parseIntervalCell, parsePhoneCell, parseStatusCell } from './cellParsers';
import type { ColumnTarget } from './columnMapping';
import { toSingleLine, type MappedCell, type MappedRow } from './readRecords';
import { RowError, validateRecord } from './RowError';

// A spreadsheet that treats 0450000123 as a number saves 450000123.
const LOST_LEADING_ZERO_PATTERN = /^[1-9]\d{8,9}$/;

// A shorter part, such as the house number 2, can equal the end of the previous part by coincidence.
const MIN_REPEATED_PART_LENGTH = 3;

/** The rules of the customer form, except that a row need not state a status. */
const importedFieldsSchema = customerFieldsSchema.extend({
  status: customerFieldsSchema.shape.status.nullable(),
});

export type ImportedCustomer = z.output<typeof importedFieldsSchema> & {
  /** Keyed by field ID. */
  customValues: Record<string, string>;
};

/** Joins the parts of a name or an address, without repeating text that two columns both contain. */
function joinParts(cells: MappedCell[], getSeparator: (joinedText: string) => string = () => ' '): string {
  const [firstPart = '', ...otherParts] = cells.map(toSingleLine);
  return otherParts.reduce((joinedText, part) => {
    const joinedKey = normalizeSearchText(joinedText);
    const partKey = normalizeSearchText(part);
    if (joinedKey.length >= MIN_REPEATED_PART_LENGTH && partKey.startsWith(joinedKey)) return part;
    if (partKey.length >= MIN_REPEATED_PART_LENGTH && joinedKey.endsWith(partKey)) return joinedText;
    return joinedText + getSeparator(joinedText) + part;
  }, firstPart);
}

/** Japanese address parts are written without spaces, except after a number or a Latin word. */
function getAddressSeparator(joinedText: string): string {
  return /[\w.０-９]$/.test(joinedText) ? ' ' : '';
}

function parseCustomCell(type: CustomFieldType, text: string): string | null {
  return type === 'date' ? parseDateCell(text) : (CUSTOM_VALUE_SCHEMAS[type].safeParse(text).data ?? null);
}

/** Every mapped value that does not fit its field is kept in the notes. Throws `RowError`. */
export function readCustomerRow(row: MappedRow, customFields: CustomField[], t: TFunction): ImportedCustomer {
  const noteLines = row
    .getCells('notes')
    .map(({ label, value, isAlias }) => (isAlias ? value : `${label}: ${value}`));

  /** Returns the first cell of `target` that `parseCell` accepts, and moves the other cells to the notes. */
  function readValue<Value>(target: ColumnTarget, parseCell: (text: string) => Value | null): Value | null {
    let result: Value | null = null;
    for (const { label, value } of row.getCells(target)) {
      const parsedValue = parseCell(value);
      if (parsedValue === null) row.addWarning(t('transfer.issues.movedToNotes', { label, value }));
      if (parsedValue !== null && result === null) result = parsedValue;
      else noteLines.push(`${label}: ${value}`);
    }
    return result;
  }

  const company = joinParts(row.getCells('name'));
  const person = joinParts(row.getCells('person'));
  const personKana = joinParts(row.getCells('personKana'));
  if (company === '' && person === '') throw new RowError(t('transfer.issues.emptyName'));
  if (company !== '' && person + personKana !== '') {
    noteLines.push(`${t('transfer.targets.person')}: ${person}${personKana && ` (${personKana})`}`);
  }

  const phone = readValue('phone', parsePhoneCell);
  if (phone !== null && LOST_LEADING_ZERO_PATTERN.test(phone)) {
    row.addWarning(t('transfer.issues.lostLeadingZero', { phone }));
  }

  const customValues: Record<string, string> = {};
  for (const { id, type } of customFields) {
    const value = readValue(`custom:${id}`, (text) => parseCustomCell(type, text));
    if (value !== null) customValues[id] = value;
  }

  const formValues: z.input<typeof importedFieldsSchema> = {
    name: company || person,
    kana: joinParts(row.getCells('kana')) || (company === '' ? personKana : ''),
    status: readValue('status', parseStatusCell),
    phone: phone ?? '',
    address: joinParts(row.getCells('address'), getAddressSeparator),
    nextVisitDate: readValue('nextVisitDate', parseDateCell),
    visitInterval: readValue('visitInterval', parseIntervalCell),
    notes: noteLines.join('\n'),
  };
  return { ...validateRecord(importedFieldsSchema, formValues, t), customValues };
}
