import { randomUUID } from 'node:crypto';

import { openDatabase, type Database, type Write } from '@/database/Database';
import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import type { IsoDateTime } from '@/utils/isoDate';

/** A Wednesday, in local time. */
export const DEFAULT_NOW = '2027-04-14T09:41';

/** Converts a local date-time such as `2027-04-14T09:41` to its stored form. */
export function toInstant(localDateTime: string): IsoDateTime {
  return new Date(localDateTime).toISOString();
}

export async function createTestDatabase(): Promise<Database> {
  return openDatabase(await openMemorySqlConnection());
}

/** Runs the repository function `write` in a transaction at the local time `now`. */
export function runWrite<Input, Result>(
  database: Database,
  write: Write<Input, Result>,
  input: Input,
  now = DEFAULT_NOW,
): Promise<Result> {
  return database.runTransaction((executor) =>
    write(executor, input, { now: new Date(now), generateId: randomUUID }),
  );
}
