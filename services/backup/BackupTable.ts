import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Restricts the non-null values of a column, beyond the type and nullability in the drizzle schema. */
export interface ColumnRule {
  /** Only free text is escaped. The `pattern` of any other column must exclude what would need an escape. */
  isFreeText?: boolean;
  pattern?: RegExp;
  /** The table that must have a row with this value as its key. */
  referencedTable?: SQLiteTable;
}

export interface BackupColumn extends ColumnRule {
  /** The SQL name, which is also the CSV header. */
  name: string;
  propertyName: string;
  isNullable: boolean;
  /** Includes booleans, which are stored as 0 and 1. */
  isInteger: boolean;
}

/** The backed-up values of one row, keyed by drizzle property name. */
export type BackupRow = Record<string, unknown>;

export interface BackupTable {
  table: SQLiteTable;
  entryName: string;
  columns: BackupColumn[];
  /** Returns the primary key of a CSV row as one string. */
  getKey(cells: string[]): string;
  /** Returns the values of the columns that a backup omits. */
  deriveColumns?(row: BackupRow): object | undefined;
}

interface BackupTableOptions<Row, PropertyName extends keyof Row> {
  /** The backed-up columns, in CSV order. */
  columns: Record<PropertyName, ColumnRule>;
  /** Defaults to the first cell. */
  getKey?: BackupTable['getKey'];
  deriveColumns?(row: NoInfer<Pick<Row, PropertyName>>): Partial<Row> | undefined;
}

export function getEntryName(table: SQLiteTable): string {
  return `${getTableName(table)}.csv`;
}

function getFirstCell([cell = '']: string[]): string {
  return cell;
}

export function joinFirstTwoCells(cells: string[]): string {
  return cells.slice(0, 2).join();
}

export function defineBackupTable<
  Table extends SQLiteTable,
  PropertyName extends keyof Table['$inferSelect'],
>(table: Table, options: BackupTableOptions<Table['$inferSelect'], PropertyName>): BackupTable {
  const definitions = getTableColumns(table);
  const columns = Object.entries<ColumnRule>(options.columns).map(([propertyName, rule]): BackupColumn => {
    const definition = definitions[propertyName];
    if (!definition) throw new RangeError(`${getTableName(table)} has no property ${propertyName}`);
    const isInteger = definition.getSQLType() === 'integer';
    return { name: definition.name, propertyName, isNullable: !definition.notNull, isInteger, ...rule };
  });
  // The signature has checked `options` against `table`. Erasing the row type lets one list hold all tables.
  return { getKey: getFirstCell, ...options, table, columns, entryName: getEntryName(table) } as BackupTable;
}
