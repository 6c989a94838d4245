import { getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';

import { fillEveryTable } from '@/test/builders/backup';
import { backUpDevice, createTestDevice, readAllRecords } from '@/test/testDevice';

import { BACKUP_TABLES } from '../tables';

const DERIVED_TABLES = ['ordered_products'];
const DEVICE_STATE_TABLES = ['restore_state', 'undo_rows'];
const DERIVED_COLUMNS = {
  activities: ['search_key'],
  custom_values: ['search_key'],
  customers: [
    'last_visit_at',
    'last_activity_at',
    'sort_key',
    'name_key',
    'kana_key',
    'address_key',
    'notes_key',
  ],
  documents: ['search_key'],
  knowledge_entries: ['search_key'],
  order_lines: ['amount'],
  orders: ['total'],
  products: ['code_key', 'last_used_at', 'search_key'],
  tasks: ['search_key'],
};

test('every column of the database is either in the backup or declared derived', async () => {
  const device = await createTestDevice();
  const storedColumns = await device.connection.executeQuery(
    `SELECT s.name, c.name FROM sqlite_schema s, pragma_table_info(s.name) c
     WHERE s.type = 'table' AND s.name NOT LIKE 'sqlite_%'`,
    [],
  );

  const entries = unzipSync(await backUpDevice(device));

  const missingColumns = storedColumns.filter(([tableName, columnName]) => {
    if ([...DERIVED_TABLES, ...DEVICE_STATE_TABLES].includes(tableName)) return false;
    const header = strFromU8(entries[`${tableName}.csv`] ?? new Uint8Array());
    return (
      !header.trim().split(',').includes(columnName) && !DERIVED_COLUMNS[tableName]?.includes(columnName)
    );
  });
  expect(missingColumns).toEqual([]);
});

test('validation checks exactly the foreign keys of the database', async () => {
  const { connection } = await createTestDevice();
  const foreignKeys = await connection.executeQuery(
    'SELECT s.name, k."from", k."table" FROM sqlite_schema s, pragma_foreign_key_list(s.name) k',
    [],
  );

  const references = BACKUP_TABLES.flatMap(({ table, columns }) =>
    columns
      .filter((column) => column.referencedTable)
      .map((column) => [getTableName(table), column.name, getTableName(column.referencedTable)]),
  );

  expect(references.sort()).toEqual(foreignKeys.sort());
});

test('the data of the round-trip tests has a row in every table', async () => {
  const device = await createTestDevice();

  await fillEveryTable(device);

  expect(Object.entries(await readAllRecords(device)).filter(([, rows]) => rows.length === 0)).toEqual([]);
});
