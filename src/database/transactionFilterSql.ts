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

// SQLite limits expression depth, so terms past this count are bound as one JSON array.
const MAX_INLINE_TERM_COUNT = 8;
const REMAINING_TERMS_SQL = `NOT EXISTS (
  SELECT 1 FROM json_each(?) AS term
  WHERE instr(normalized_note, term.value) = 0
    AND instr((SELECT normalized_name FROM categories WHERE id = category_id), term.value) = 0)`;

function buildSearchConditions(searchText: string): SqlCondition[] {
  // Longest first: a long term rejects most rows before the other terms are evaluated.
  const terms = splitSearchTerms(searchText).sort((first, second) => second.length - first.length);
  const conditions = terms
    .slice(0, MAX_INLINE_TERM_COUNT)
    .map((term) => ({ sql: SEARCH_TERM_SQL, parameters: [term, term] }));
  const remainingTerms = terms.slice(MAX_INLINE_TERM_COUNT);
  if (remainingTerms.length > 0) {
    conditions.push({ sql: REMAINING_TERMS_SQL, parameters: [JSON.stringify(remainingTerms)] });
  }
  return conditions;
}

function serializeIds(ids: string[] | undefined): string | undefined {
  return ids?.length ? JSON.stringify(ids) : undefined;
}

/** The WHERE condition on the transactions table for `filter`. */
export function buildFilterCondition(filter: TransactionFilter): SqlCondition {
  const comparisons: [string, SqlValue | undefined][] = [
    // The unary plus keeps the planner off transactions_by_type, which lacks the note and list order.
    ['+type = ?', filter.type],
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

  const conditions: SqlCondition[] = [
    ...comparisons.flatMap(([sql, value]) =>
      value === undefined ? [] : [{ sql, parameters: [value] }],
    ),
    ...buildSearchConditions(filter.searchText ?? ''),
  ];
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
