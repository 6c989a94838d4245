function buildActivityDateUpdate(customerIds: string): string {
  return `
  UPDATE customers SET
    last_activity_at = (SELECT max(occurred_at) FROM activities WHERE customer_id = customers.id),
    last_visit_at = (SELECT max(occurred_at) FROM activities WHERE customer_id = customers.id AND type = 'visit')
  WHERE id IN (${customerIds});`;
}

export const CUSTOMER_TABLES_SQL = `
CREATE TABLE customers (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL,
  kana TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('ongoing', 'prospect', 'suspended')),
  phone TEXT,
  address TEXT,
  next_visit_date TEXT,
  visit_interval TEXT CHECK (visit_interval IN ('oneWeek', 'twoWeeks', 'fourWeeks', 'oneMonth')),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  last_visit_at TEXT,
  last_activity_at TEXT,
  sort_key TEXT NOT NULL,
  name_key TEXT NOT NULL,
  kana_key TEXT NOT NULL,
  address_key TEXT NOT NULL,
  notes_key TEXT NOT NULL,
  notes TEXT
) STRICT;
CREATE INDEX customers_by_sort_key ON customers (sort_key);
CREATE INDEX customers_by_status ON customers (status, last_activity_at);
CREATE INDEX customers_by_next_visit ON customers (next_visit_date, sort_key);
CREATE INDEX customers_by_name_key ON customers (name_key, kana_key, id);

CREATE TABLE custom_fields (
  id TEXT NOT NULL PRIMARY KEY,
  label TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('text', 'number', 'date')),
  position INTEGER NOT NULL
) STRICT;

CREATE TABLE custom_values (
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  field_id TEXT NOT NULL REFERENCES custom_fields (id) ON DELETE CASCADE,
  search_key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (customer_id, field_id)
) STRICT;
CREATE INDEX custom_values_by_field ON custom_values (field_id);

CREATE TABLE activities (
  id TEXT NOT NULL PRIMARY KEY,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('visit', 'proposal', 'negotiation', 'call', 'other')),
  occurred_at TEXT NOT NULL,
  next_visit_date TEXT,
  search_key TEXT NOT NULL,
  content TEXT NOT NULL
) STRICT;
CREATE INDEX activities_by_customer ON activities (customer_id, occurred_at, type);
CREATE INDEX activities_by_time ON activities (occurred_at, customer_id);

CREATE TRIGGER activities_after_insert AFTER INSERT ON activities
BEGIN ${buildActivityDateUpdate('NEW.customer_id')} END;
CREATE TRIGGER activities_after_update AFTER UPDATE ON activities
BEGIN ${buildActivityDateUpdate('OLD.customer_id, NEW.customer_id')} END;
CREATE TRIGGER activities_after_delete AFTER DELETE ON activities
BEGIN ${buildActivityDateUpdate('OLD.customer_id')} END;

CREATE TABLE report_comments (
  date TEXT NOT NULL PRIMARY KEY,
  comment TEXT NOT NULL
) STRICT;
`;
