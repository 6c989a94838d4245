export const LIBRARY_TABLES_SQL = `
CREATE TABLE documents (
  id TEXT NOT NULL PRIMARY KEY,
  title TEXT NOT NULL,
  customer_id TEXT REFERENCES customers (id) ON DELETE SET NULL,
  is_customer_deleted INTEGER NOT NULL CHECK (is_customer_deleted IN (0, 1)),
  category TEXT NOT NULL CHECK (category IN ('card', 'photo', 'quote', 'other')),
  file_path TEXT NOT NULL UNIQUE,
  mime_type TEXT NOT NULL,
  created_at TEXT NOT NULL,
  search_key TEXT NOT NULL
) STRICT;

CREATE TABLE knowledge_entries (
  id TEXT NOT NULL PRIMARY KEY,
  title TEXT NOT NULL,
  category TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_key TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX knowledge_entries_by_time ON knowledge_entries (updated_at);
CREATE INDEX knowledge_entries_by_category ON knowledge_entries (category, updated_at);
`;
