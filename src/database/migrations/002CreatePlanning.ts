export const CREATE_PLANNING = `
  CREATE TABLE budgets (
    id TEXT NOT NULL PRIMARY KEY,
    month TEXT NOT NULL UNIQUE CHECK (length(month) = 7),
    total_limit_amount INTEGER NOT NULL CHECK (total_limit_amount BETWEEN 1 AND 1000000000000)
  ) STRICT;

  CREATE TABLE budget_category_limits (
    budget_id TEXT NOT NULL REFERENCES budgets (id) ON DELETE CASCADE,
    category_id TEXT NOT NULL REFERENCES categories (id),
    limit_amount INTEGER NOT NULL CHECK (limit_amount BETWEEN 1 AND 1000000000000),
    PRIMARY KEY (budget_id, category_id)
  ) STRICT;

  CREATE TABLE subscriptions (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    cycle TEXT NOT NULL CHECK (cycle IN ('weekly', 'monthly', 'quarterly', 'yearly')),
    anchor_date TEXT NOT NULL,
    next_due_date TEXT NOT NULL,
    last_paid_date TEXT,
    reminder_days INTEGER NOT NULL CHECK (reminder_days BETWEEN 0 AND 14),
    category_id TEXT NOT NULL REFERENCES categories (id),
    payment_method_id TEXT NOT NULL REFERENCES payment_methods (id),
    should_create_expense INTEGER NOT NULL CHECK (should_create_expense IN (0, 1)),
    is_active INTEGER NOT NULL CHECK (is_active IN (0, 1))
  ) STRICT;

  CREATE TABLE recurring_rules (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    category_id TEXT NOT NULL,
    payment_method_id TEXT NOT NULL REFERENCES payment_methods (id),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly', 'yearly')),
    -- start_date is the schedule's anchor.
    start_date TEXT NOT NULL,
    end_date TEXT,
    next_run_date TEXT NOT NULL,
    last_run_date TEXT,
    is_active INTEGER NOT NULL CHECK (is_active IN (0, 1)),
    FOREIGN KEY (category_id, type) REFERENCES categories (id, type)
  ) STRICT;
`;
