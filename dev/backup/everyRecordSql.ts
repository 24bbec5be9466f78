export const RECEIPT_NAMES = ['receipt-1.jpg', 'receipt-2.jpg', 'receipt-3.jpg'];

/** Rows for every table, with a value in every nullable column and ids out of insertion order. */
export const EVERY_RECORD_SQL = `
  INSERT INTO categories VALUES ('cafe', 'Café', 'cafe', 'expense', 'cafe-outline', '#B4825A', 0);
  INSERT INTO payment_methods VALUES ('cheque', 'Chèque', 'cheque', 0);
  INSERT INTO budgets VALUES ('budget-1', '2026-05', 240000);
  INSERT INTO budget_category_limits VALUES ('budget-1', 'food', 25000), ('budget-1', 'cafe', 4000);
  INSERT INTO subscriptions VALUES ('subscription-1', 'Music', 1099, 'monthly', '2026-01-31',
    '2026-05-31', '2026-04-30', 3, 'subscriptions', 'card', 1, 1);
  INSERT INTO recurring_rules VALUES ('rule-1', 'income', 320000, 'salary', 'bank-transfer',
    'Salary', 'monthly', '2026-04-25', '2027-04-25', '2026-05-25', '2026-04-25', 1);
  INSERT INTO loans VALUES
    ('loan-1', 'Car', 1800000, 5.9375, 42222, '2026-03-05', 48, 2, 'loans', 'cheque', 1);
  INSERT INTO loan_payments VALUES
    ('loan-1', 2, '2026-05-05', 'transaction-b'), ('loan-1', 1, '2026-04-05', NULL);
  INSERT INTO transactions VALUES
    (3, 'transaction-d', 'income', 320000, 'salary', 'bank-transfer', '2026-04-25', 'Salary',
      'salary', '[]', 'rule-1', NULL, NULL, '2026-04-25T08:00:00.000Z', '2026-04-25T08:00:00.000Z'),
    (4, 'transaction-c', 'expense', 1099, 'subscriptions', 'card', '2026-04-30', '', '',
      '["receipt-3.jpg"]', NULL, 'subscription-1', NULL,
      '2026-04-30T08:00:00.000Z', '2026-05-01T09:15:30.250Z'),
    (7, 'transaction-b', 'expense', 42222, 'loans', 'cheque', '2026-05-05', 'Car', 'car', '[]',
      NULL, NULL, 'loan-1', '2026-05-05T08:00:00.000Z', '2026-05-05T08:00:00.000Z'),
    (12, 'transaction-a', 'expense', 1000000000000, 'cafe', 'cash', '2026-05-05',
      'Éclair "ΨΩΜΙ" \\ 🥐', 'eclair "ψωμι" \\ 🥐', '["receipt-2.jpg","receipt-1.jpg"]',
      NULL, NULL, NULL, '2026-05-06T08:00:00.000Z', '2026-05-06T08:00:00.000Z');
  INSERT INTO emergency_funds VALUES (1, 100000, 6, 150000, 20000);
  INSERT INTO emergency_fund_contributions VALUES
    ('fund-b', '2026-05-01', 20000), ('fund-a', '2026-05-01', -5000);
  INSERT INTO goals VALUES
    ('goal-b', 'Bike', 'bicycle-outline', '#3B82F6', 50000, 50000, '2026-08-01',
      '2026-05-02T10:00:00.000Z'),
    ('goal-a', 'Japan', 'airplane-outline', '#EC4899', 400000, 0, NULL, NULL);
  INSERT INTO goal_contributions VALUES ('contribution-1', 'goal-b', '2026-05-02', 50000);
  INSERT INTO net_worth_items VALUES
    ('item-1', 'asset', 'Savings', 'savings', 900000, '2026-05-01T08:00:00.000Z');
  INSERT INTO net_worth_snapshots VALUES ('2026-04', 9007199254740991, 1766684);
`;
