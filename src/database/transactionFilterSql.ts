import { splitSearchTerms } from '../domain/text';
import type { TransactionFilter } from '../domain/transaction';
import type { SqlValue } from './database';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

// instr() has no wildcard characters, so % and _ in a term match literally.
const SEARCH_TERM_SQL = `(instr(normalized_note, ?) > 0
  OR category_id IN (SELECT id FROM categories WHERE instr(normalized_name, ?) > 0))`;

function serializeIds(ids: string[] | undefined): string | undefined {
  return ids?.length ? JSON.stringify(ids) : undefined;
}

/** The WHERE condition on the transactions table for `filter`. */
export function buildFilterCondition(filter: TransactionFilter): SqlCondition {
  const comparisons: [string, SqlValue | undefined][] = [
    ['type = ?', filter.type],
    ['date >= ?', filter.startDate],
    ['date <= ?', filter.endDate],
    ['amount >= ?', filter.minAmount],
    ['amount <= ?', filter.maxAmount],
    ['category_id IN (SELECT value FROM json_each(?))', serializeIds(filter.categoryIds)],
    [
      'payment_method_id IN (SELECT value FROM json_each(?))',
      serializeIds(filter.paymentMethodIds),
    ],
    ['recurring_id = ?', filter.recurringId],
    ['subscription_id = ?', filter.subscriptionId],
    ['loan_id = ?', filter.loanId],
  ];

  const clauses: string[] = [];
  const parameters: SqlValue[] = [];
  for (const [clause, value] of comparisons) {
    if (value === undefined) continue;
    clauses.push(clause);
    parameters.push(value);
  }
  for (const term of splitSearchTerms(filter.searchText ?? '')) {
    clauses.push(SEARCH_TERM_SQL);
    parameters.push(term, term);
  }
  return { sql: clauses.join(' AND ') || 'TRUE', parameters };
}
