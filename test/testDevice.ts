import { getTableName } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { openDatabase, type Database } from '@/database/Database';
import { documents, orderedProducts } from '@/database/schema';
import { MemoryFileStore } from '@/dev/stand-ins/MemoryFileStore';
import { MemoryKeyValueStore } from '@/dev/stand-ins/MemoryKeyValueStore';
import { openMemorySqlConnection, type MemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import { hashBytesWithNode } from '@/dev/stand-ins/nodeHash';
import type { BackupServices } from '@/services/backup/BackupServices';
import { createBackup, type BackupOptions } from '@/services/backup/createBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { USER_DATA_TABLES } from '@/services/backup/tables';
import { openUndoCopy } from '@/services/backup/undoCopy';
import { validateBackup } from '@/services/backup/validateBackup';
import { readSettings } from '@/services/settingsStorage';

import { DEFAULT_NOW } from './testDatabase';

/** A `TestApp` is one too. */
interface DeviceStorage {
  database: Database;
  services: BackupServices;
}

export interface TestDevice extends DeviceStorage {
  connection: MemorySqlConnection;
  services: BackupServices & { fileStore: MemoryFileStore };
}

/** Creates the storage of one phone without the screens, optionally from the bytes of a database file. */
export async function createTestDevice(databaseBytes?: Uint8Array): Promise<TestDevice> {
  const connection = await openMemorySqlConnection(databaseBytes);
  return {
    connection,
    database: await openDatabase(connection),
    services: {
      fileStore: new MemoryFileStore(),
      keyValueStore: new MemoryKeyValueStore(),
      hashBytes: hashBytesWithNode,
      generateId: randomUUID,
    },
  };
}

function ignoreProgress(): void {}

async function createOptions({ keyValueStore }: BackupServices): Promise<BackupOptions> {
  return {
    currentSettings: await readSettings(keyValueStore),
    now: new Date(DEFAULT_NOW),
    onProgress: ignoreProgress,
  };
}

export async function backUpDevice({ database, services }: DeviceStorage): Promise<Uint8Array<ArrayBuffer>> {
  const temporaryUri = await createBackup(database, services, await createOptions(services));
  const bytes = await services.fileStore.readTemporaryFile(temporaryUri);
  await services.fileStore.deleteTemporaryFile(temporaryUri);
  return bytes;
}

export async function restoreDevice({ database, services }: DeviceStorage, bytes: Uint8Array): Promise<void> {
  const backup = await validateBackup(services, bytes, ignoreProgress);
  await restoreBackup(database, services, backup, await createOptions(services));
}

export async function undoRestore({ database, services }: DeviceStorage): Promise<void> {
  const backup = await openUndoCopy(database, services, ignoreProgress);
  await restoreBackup(database, services, backup, await createOptions(services));
}

/**
 * Returns every column of every record, including derived data, by table name. A document has its file's bytes
 * in place of `filePath`, which a restore changes.
 */
export function readAllRecords({ database, services }: DeviceStorage): Promise<Record<string, object[]>> {
  return database.runRead(async (executor) => {
    const records: Record<string, object[]> = {};
    for (const table of [...USER_DATA_TABLES, orderedProducts]) {
      records[getTableName(table)] = await executor.select().from(table);
    }
    const documentRows = await executor.select().from(documents);
    records.documents = await Promise.all(
      documentRows.map(async ({ filePath, ...row }) => {
        const bytes = await services.fileStore.readFile(filePath);
        return { ...row, bytes: bytes && Buffer.from(bytes).toString('hex') };
      }),
    );
    return records;
  });
}
