import type { LocalDate } from '../domain/dates';
import { normalizeText } from '../domain/text';
import type { Transaction, TransactionType } from '../domain/transaction';
import type { SqlExecutor } from './database';

export type NoteSuggestion = Pick<Transaction, 'note' | 'categoryId' | 'paymentMethodId'>;

export interface NoteSearch {
  type: TransactionType;
  text: string;
  today: LocalDate;
}

/** Ranking reads this many transactions, so its cost does not grow with the table. */
const RANKED_ROW_COUNT = 500;
const MAX_SUGGESTION_COUNT = 5;
const LAST_CODE_POINT = '\u{10FFFF}';

/** The categories of the latest transactions of `type` that the user typed, most used first. */
export async function listMostUsedCategoryIds(
  executor: SqlExecutor,
  type: TransactionType,
  today: LocalDate,
): Promise<string[]> {
  const rows = await executor.selectAll<{ id: string }>(
    `SELECT category_id AS id
     FROM (SELECT category_id, date FROM transactions WHERE type = ? AND date <= ?
             AND coalesce(recurring_id, subscription_id, loan_id) IS NULL
           ORDER BY date DESC LIMIT ${RANKED_ROW_COUNT})
     GROUP BY category_id ORDER BY count(*) DESC, max(date) DESC`,
    [type, today],
  );
  return rows.map((row) => row.id);
}

/**
 * Recent notes with a word that starts with `text`, most used first, then older notes that start
 * with it. Each carries the category and payment method that it was last saved with.
 */
export async function listNoteSuggestions(
  executor: SqlExecutor,
  { type, text, today }: NoteSearch,
): Promise<NoteSuggestion[]> {
  const prefix = normalizeText(text);
  if (prefix === '') return [];
  return executor.selectAll<NoteSuggestion>(
    `WITH recent_matches AS (
       SELECT normalized_note, max(sequence) AS sequence, count(*) AS use_count
       FROM (SELECT normalized_note, sequence, type FROM transactions WHERE date <= ?
             ORDER BY date DESC, sequence DESC LIMIT ${RANKED_ROW_COUNT})
       WHERE type = ? AND instr(' ' || normalized_note, ?) > 0
       GROUP BY normalized_note
       ORDER BY use_count DESC, sequence DESC LIMIT ${MAX_SUGGESTION_COUNT}
     ), prefix_matches AS (
       SELECT normalized_note, max(sequence) AS sequence, 0 AS use_count
       FROM transactions INDEXED BY transactions_by_note
       WHERE type = ? AND normalized_note <> '' AND normalized_note BETWEEN ? AND ?
       GROUP BY normalized_note LIMIT ${MAX_SUGGESTION_COUNT}
     ), matches AS (
       SELECT max(sequence) AS sequence, max(use_count) AS use_count
       FROM (SELECT * FROM recent_matches UNION ALL SELECT * FROM prefix_matches)
       GROUP BY normalized_note
     )
     SELECT note, category_id AS categoryId, payment_method_id AS paymentMethodId
     FROM matches CROSS JOIN transactions USING (sequence)
     ORDER BY use_count DESC, sequence DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    [today, type, ` ${prefix}`, type, prefix, prefix + LAST_CODE_POINT],
  );
}
