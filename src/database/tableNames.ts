/** Every table of user records, with each referenced table before the tables that refer to it. */
export const RECORD_TABLE_NAMES = [
  'record_currency',
  'categories',
  'payment_methods',
  'budgets',
  'budget_category_limits',
  'subscriptions',
  'recurring_rules',
  'loans',
  'loan_payments',
  'transactions',
  'emergency_funds',
  'emergency_fund_contributions',
  'goals',
  'goal_contributions',
  'net_worth_items',
  'net_worth_snapshots',
] as const;

export type RecordTableName = (typeof RECORD_TABLE_NAMES)[number];

/** The tables that have both a `category_id` and a `payment_method_id` column. */
export const CLASSIFIED_TABLE_NAMES: readonly RecordTableName[] = [
  'transactions',
  'subscriptions',
  'recurring_rules',
  'loans',
];
