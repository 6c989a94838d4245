import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { ColumnRule } from './BackupTable';

// These are patterns and not zod schemas, because parsing each cell with zod is too slow without a JIT.
// They check the stored form and not the input limits, so that a changed limit never invalidates a backup.

export const ID: ColumnRule = { pattern: /^\w[\w-]*$/ };
export const TEXT: ColumnRule = { isFreeText: true };
export const REQUIRED_TEXT: ColumnRule = { isFreeText: true, pattern: /[^]/ };
export const BOOLEAN: ColumnRule = { pattern: /^[01]$/ };
export const POSITION: ColumnRule = { pattern: /^-?\d{1,9}$/ };
export const DAY_OF_MONTH: ColumnRule = { pattern: /^(?:[1-9]|[12]\d|3[01])$/ };
export const QUANTITY: ColumnRule = { pattern: /^(?=.*[1-9])\d{1,6}(?:\.\d{1,3})?$/ };
export const UNIT_PRICE: ColumnRule = { pattern: /^\d{1,9}$/ };
export const POSITIVE_AMOUNT: ColumnRule = { pattern: /^[1-9]\d{0,14}$/ };
export const FILE_NAME: ColumnRule = { isFreeText: true, pattern: /^[^./\\][^/\\]*$/ };
export const DATE: ColumnRule = { pattern: z.regexes.date };
export const DATE_TIME: ColumnRule = { pattern: z.regexes.datetime({ precision: 3 }) };

export function allowValues(values: readonly string[]): ColumnRule {
  return { pattern: new RegExp(`^(?:${values.join('|')})$`) };
}

export function referToTable(referencedTable: SQLiteTable): ColumnRule {
  return { referencedTable };
}
