export const CREATE_SAVINGS = `
  CREATE TABLE emergency_funds (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    essential_monthly_amount INTEGER NOT NULL
      CHECK (essential_monthly_amount BETWEEN 1 AND 1000000000000),
    coverage_month_count INTEGER NOT NULL CHECK (coverage_month_count BETWEEN 1 AND 24),
    saved_amount INTEGER NOT NULL CHECK (saved_amount BETWEEN 0 AND 1000000000000),
    planned_monthly_amount INTEGER NOT NULL
      CHECK (planned_monthly_amount BETWEEN 0 AND 1000000000000)
  ) STRICT;

  -- In both contribution tables a negative amount is a withdrawal.
  CREATE TABLE emergency_fund_contributions (
    id TEXT NOT NULL PRIMARY KEY,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 1000000000000)
  ) STRICT;

  CREATE TABLE goals (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    target_amount INTEGER NOT NULL CHECK (target_amount BETWEEN 1 AND 1000000000000),
    saved_amount INTEGER NOT NULL CHECK (saved_amount BETWEEN 0 AND 1000000000000),
    deadline_date TEXT,
    achieved_at TEXT
  ) STRICT;

  CREATE TABLE goal_contributions (
    id TEXT NOT NULL PRIMARY KEY,
    goal_id TEXT NOT NULL REFERENCES goals (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 1000000000000)
  ) STRICT;
  CREATE INDEX goal_contributions_by_goal ON goal_contributions (goal_id, date);

  CREATE TABLE net_worth_items (
    id TEXT NOT NULL PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('asset', 'liability')),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    kind TEXT NOT NULL,
    value_amount INTEGER NOT NULL CHECK (value_amount BETWEEN 0 AND 1000000000000),
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE net_worth_snapshots (
    month TEXT NOT NULL PRIMARY KEY CHECK (length(month) = 7),
    asset_amount INTEGER NOT NULL CHECK (asset_amount BETWEEN 0 AND 9007199254740991),
    liability_amount INTEGER NOT NULL CHECK (liability_amount BETWEEN 0 AND 9007199254740991)
  ) STRICT;
`;
