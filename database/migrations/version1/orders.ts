export const ORDER_TABLES_SQL = `
CREATE TABLE orders (
  id TEXT NOT NULL PRIMARY KEY,
  customer_id TEXT REFERENCES customers (id) ON DELETE SET NULL,
  date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('sale', 'return')),
  total INTEGER NOT NULL CHECK (total >= 0),
  created_at TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX orders_by_date ON orders (date, customer_id, kind, total);
CREATE INDEX orders_by_customer ON orders (customer_id, date);

CREATE TABLE order_lines (
  id TEXT NOT NULL PRIMARY KEY,
  order_id TEXT NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  product_code TEXT NOT NULL,
  product_name TEXT NOT NULL,
  quantity TEXT NOT NULL,
  unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
  amount INTEGER NOT NULL CHECK (amount >= 0),
  description TEXT
) STRICT;
CREATE INDEX order_lines_by_order ON order_lines (order_id, position);
CREATE INDEX order_lines_by_product ON order_lines (product_code, product_name, order_id, unit_price);

CREATE TABLE ordered_products (
  product_code TEXT NOT NULL,
  product_name TEXT NOT NULL,
  unit_price INTEGER NOT NULL,
  last_used_at TEXT NOT NULL,
  product_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  PRIMARY KEY (product_code, product_name)
) STRICT;
CREATE INDEX ordered_products_by_key ON ordered_products (product_key, last_used_at);

CREATE TABLE products (
  code_key TEXT NOT NULL PRIMARY KEY,
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
  last_used_at TEXT,
  search_key TEXT NOT NULL
) STRICT;

CREATE TABLE sales_targets (
  period_start TEXT NOT NULL PRIMARY KEY,
  amount INTEGER NOT NULL CHECK (amount > 0)
) STRICT;
`;
