import { normalizeText } from '../text';
import type { Transaction } from '../transaction';

/** The header of Pennyfern's own format. */
export const CSV_HEADER = ['date', 'type', 'amount', 'category', 'payment_method', 'note'];

export const MAX_CSV_ROW_COUNT = 10_000;
export const MAX_CSV_COLUMN_COUNT = 200;
export const MAX_CSV_SIZE_MB = 20;

export type DuplicateFields = Pick<Transaction, 'date' | 'type' | 'amount' | 'note'>;

/** Equal for two transactions that import treats as duplicates. */
export function getDuplicateKey({ date, type, amount, note }: DuplicateFields): string {
  return `${date} ${type} ${amount} ${normalizeText(note)}`;
}
