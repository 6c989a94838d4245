import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';

import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from '../migrations/migrateDatabase';
import * as schema from '../schema';

const TABLE_CONFIGS = Object.values(schema).map(getTableConfig);

async function openMigratedConnection() {
  const connection = await openMemorySqlConnection();
  await migrateDatabase(connection);
  return connection;
}

async function listTableNames(connection, condition = 'true') {
  const rows = await connection.executeQuery(
    `SELECT name FROM pragma_table_list WHERE name NOT LIKE 'sqlite_%' AND ${condition}`,
    [],
  );
  return rows.flat().sort();
}

test('the migrations create exactly the tables of the drizzle schema', async () => {
  expect(await listTableNames(await openMigratedConnection())).toEqual(
    TABLE_CONFIGS.map((table) => table.name).sort(),
  );
});

test('every table is STRICT', async () => {
  expect(await listTableNames(await openMigratedConnection(), 'NOT strict')).toEqual([]);
});

test.each(TABLE_CONFIGS)('the columns of $name match the drizzle schema', async ({ name, columns }) => {
  const connection = await openMigratedConnection();

  const storedColumns = await connection.executeQuery(
    'SELECT name, lower(type), "notnull" FROM pragma_table_info(?)',
    [name],
  );

  expect(storedColumns.sort()).toEqual(
    columns.map((column) => [column.name, column.getSQLType(), Number(column.notNull)]).sort(),
  );
});

test('applies only the pending migrations', async () => {
  const connection = await openMigratedConnection();

  await migrateDatabase(connection, [...MIGRATIONS, 'CREATE TABLE added (id TEXT)']);

  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[MIGRATIONS.length + 1]]);
});

test('rolls back a migration that fails halfway', async () => {
  const connection = await openMigratedConnection();

  await expect(
    migrateDatabase(connection, [...MIGRATIONS, 'CREATE TABLE added (id TEXT); INVALID']),
  ).rejects.toThrow();

  expect(await listTableNames(connection)).not.toContain('added');
});

test('refuses a database written by a newer release', async () => {
  const connection = await openMigratedConnection();
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});
