import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Settings } from '@/domain/settings';

/** Keyed by the archive entry name of each table. */
export type RowCounts = Record<string, number>;

/** Everything besides the rows that is needed to write a set of data to an archive. */
export interface DataSummary {
  createdAt: string;
  settings: Settings;
  rowCounts: RowCounts;
  /** The `FileStore` paths of the documents. */
  filePaths: string[];
}

// Neither table is part of a backup.

/** At most one row, written in the transaction that replaces all data. */
export const restoreState = sqliteTable('restore_state', {
  id: integer('id').primaryKey(),
  /** The settings of the new data, until they have been copied to the key-value store. */
  pendingSettings: text('pending_settings', { mode: 'json' }).$type<Settings>(),
  /** Describes `undo_rows`. Null when there is no restore to undo. */
  undoSummary: text('undo_summary', { mode: 'json' }).$type<DataSummary>(),
});

/** The rows that the last restore replaced. */
export const undoRows = sqliteTable('undo_rows', {
  tableName: text('table_name').notNull(),
  /** An array of the values that a backup has, in CSV order. */
  rowJson: text('row_json').notNull(),
});

export type RestoreState = Omit<typeof restoreState.$inferSelect, 'id'>;
