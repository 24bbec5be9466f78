export const CREATE_LEDGER = `
  CREATE TABLE record_currency (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    code TEXT NOT NULL CHECK (length(code) = 3),
    decimal_count INTEGER NOT NULL CHECK (decimal_count BETWEEN 0 AND 3)
  ) STRICT;

  CREATE TABLE categories (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    normalized_name TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    is_built_in INTEGER NOT NULL CHECK (is_built_in IN (0, 1)),
    UNIQUE (type, normalized_name),
    UNIQUE (id, type)
  ) STRICT;

  CREATE TABLE payment_methods (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    normalized_name TEXT NOT NULL UNIQUE,
    is_built_in INTEGER NOT NULL CHECK (is_built_in IN (0, 1))
  ) STRICT;

  CREATE TABLE transactions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    category_id TEXT NOT NULL,
    payment_method_id TEXT NOT NULL REFERENCES payment_methods (id),
    date TEXT NOT NULL CHECK (length(date) = 10),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    normalized_note TEXT NOT NULL,
    receipt_paths TEXT NOT NULL CHECK (json_array_length(receipt_paths) <= 3),
    recurring_id TEXT REFERENCES recurring_rules (id) ON DELETE SET NULL,
    subscription_id TEXT REFERENCES subscriptions (id) ON DELETE SET NULL,
    loan_id TEXT REFERENCES loans (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    FOREIGN KEY (category_id, type) REFERENCES categories (id, type)
  ) STRICT;

  -- Covers list order, search and every filter.
  CREATE INDEX transactions_by_date ON transactions
    (date, sequence, type, amount, category_id, payment_method_id, normalized_note);
  -- Finds the largest expenses of a period, and duplicates during an import.
  CREATE INDEX transactions_by_type ON transactions (type, date, amount);
  CREATE INDEX transactions_by_note ON transactions (type, normalized_note, date)
    WHERE normalized_note <> '';
  CREATE INDEX transactions_with_receipts ON transactions (receipt_paths)
    WHERE receipt_paths <> '[]';
  CREATE INDEX transactions_by_recurring_rule ON transactions (recurring_id, date)
    WHERE recurring_id IS NOT NULL;
  CREATE INDEX transactions_by_subscription ON transactions (subscription_id, date)
    WHERE subscription_id IS NOT NULL;
  CREATE INDEX transactions_by_loan ON transactions (loan_id, date) WHERE loan_id IS NOT NULL;
`;
