export const TASK_TABLES_SQL = `
CREATE TABLE task_categories (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL,
  position INTEGER NOT NULL
) STRICT;

CREATE TABLE tasks (
  id TEXT NOT NULL PRIMARY KEY,
  title TEXT NOT NULL,
  customer_id TEXT REFERENCES customers (id) ON DELETE CASCADE,
  category_id TEXT REFERENCES task_categories (id) ON DELETE SET NULL,
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low')),
  important INTEGER NOT NULL CHECK (important IN (0, 1)),
  due_at TEXT,
  reminder_at TEXT,
  repeat TEXT CHECK (repeat IN ('daily', 'weekly', 'monthly', 'monthEnd')),
  repeat_day INTEGER CHECK (repeat_day BETWEEN 1 AND 31),
  next_task_id TEXT,
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  completed_at TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  archived_at TEXT,
  created_at TEXT NOT NULL,
  search_key TEXT NOT NULL
) STRICT;
CREATE INDEX tasks_by_state ON tasks (archived, done, due_at);
CREATE INDEX tasks_by_completion ON tasks (archived, done, completed_at);
CREATE INDEX tasks_by_customer ON tasks (customer_id, archived, done);
CREATE INDEX tasks_by_category ON tasks (category_id);

CREATE TABLE action_templates (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE action_template_customers (
  template_id TEXT NOT NULL REFERENCES action_templates (id) ON DELETE CASCADE,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (template_id, customer_id)
) STRICT;
CREATE INDEX action_template_customers_by_customer ON action_template_customers (customer_id);

CREATE TABLE action_runs (
  id TEXT NOT NULL PRIMARY KEY,
  template_id TEXT REFERENCES action_templates (id) ON DELETE SET NULL,
  name TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX action_runs_by_template ON action_runs (template_id);

CREATE TABLE action_run_items (
  run_id TEXT NOT NULL REFERENCES action_runs (id) ON DELETE CASCADE,
  customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  done_at TEXT,
  PRIMARY KEY (run_id, customer_id)
) STRICT;
CREATE INDEX action_run_items_by_customer ON action_run_items (customer_id);
CREATE INDEX action_run_items_by_state ON action_run_items (done, run_id);
`;
