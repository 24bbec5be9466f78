export const CREATE_LOANS = `
  CREATE TABLE loans (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    principal_amount INTEGER NOT NULL CHECK (principal_amount BETWEEN 1 AND 1000000000000),
    annual_rate_percent REAL NOT NULL CHECK (annual_rate_percent BETWEEN 0 AND 100),
    installment_amount INTEGER NOT NULL CHECK (installment_amount BETWEEN 1 AND 1000000000000),
    start_date TEXT NOT NULL,
    month_count INTEGER NOT NULL CHECK (month_count BETWEEN 1 AND 480),
    paid_installment_count INTEGER NOT NULL CHECK (paid_installment_count BETWEEN 0 AND month_count),
    category_id TEXT NOT NULL REFERENCES categories (id),
    payment_method_id TEXT NOT NULL REFERENCES payment_methods (id),
    is_counted_in_net_worth INTEGER NOT NULL CHECK (is_counted_in_net_worth IN (0, 1))
  ) STRICT;

  -- Payments recorded in the app. Instalments paid before the loan was entered have no row.
  CREATE TABLE loan_payments (
    loan_id TEXT NOT NULL REFERENCES loans (id) ON DELETE CASCADE,
    installment_number INTEGER NOT NULL CHECK (installment_number BETWEEN 1 AND 480),
    paid_date TEXT NOT NULL,
    -- Not a foreign key, so that the link survives deleting the expense and undoing the deletion.
    transaction_id TEXT,
    PRIMARY KEY (loan_id, installment_number)
  ) STRICT;
`;
