export const RESTORE_TABLES_SQL = `
CREATE TABLE restore_state (
  id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
  pending_settings TEXT,
  undo_summary TEXT
) STRICT;

CREATE TABLE undo_rows (
  table_name TEXT NOT NULL,
  row_json TEXT NOT NULL
) STRICT;
CREATE INDEX undo_rows_by_table ON undo_rows (table_name);
`;
