function buildUpsert(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  const values = `${row}.date, ${sign}${row}.amount, ${sign}1`;
  return `
    INSERT INTO daily_totals VALUES
      (${row}.type, 'all', '', ${values}),
      (${row}.type, 'category', ${row}.category_id, ${values}),
      (${row}.type, 'payment_method', ${row}.payment_method_id, ${values})
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount,
      transaction_count = transaction_count + excluded.transaction_count;`;
}

// Derived from transactions by triggers alone, so that no write path can leave it out of date.
// Every total is a sum over one range of its primary key, whatever the number of transactions.
export const CREATE_DAILY_TOTALS = `
  CREATE TABLE daily_totals (
    type TEXT NOT NULL,
    scope TEXT NOT NULL,
    -- The category or payment method id; empty when scope is 'all'.
    scope_id TEXT NOT NULL,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL,
    transaction_count INTEGER NOT NULL,
    PRIMARY KEY (type, scope, scope_id, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER add_to_daily_totals AFTER INSERT ON transactions
  BEGIN ${buildUpsert('NEW', '+')} END;

  CREATE TRIGGER subtract_from_daily_totals AFTER DELETE ON transactions
  BEGIN ${buildUpsert('OLD', '-')} END;

  CREATE TRIGGER move_between_daily_totals
  AFTER UPDATE OF type, amount, category_id, payment_method_id, date ON transactions
  BEGIN ${buildUpsert('NEW', '+')} ${buildUpsert('OLD', '-')} END;

  CREATE TRIGGER delete_empty_daily_total AFTER UPDATE ON daily_totals
  WHEN NEW.transaction_count = 0
  BEGIN
    DELETE FROM daily_totals
    WHERE type = NEW.type AND scope = NEW.scope AND scope_id = NEW.scope_id AND date = NEW.date;
  END;
`;
