import { AppError } from './appError';
import type { LocalDate, Timestamp } from './dates';
import { LIMITS } from './limits';
import { assertValid, validateAmount, validateNote, validateTransactionDate } from './validation';

export const TRANSACTION_TYPES = ['expense', 'income'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export interface Transaction {
  id: string;
  type: TransactionType;
  /** Positive, in minor units. */
  amount: number;
  categoryId: string;
  paymentMethodId: string;
  date: LocalDate;
  note: string;
  /** File names relative to the receipt directory. */
  receiptPaths: string[];
  recurringId: string | null;
  subscriptionId: string | null;
  loanId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A transaction as read from the database. `sequence` orders the transactions of one date. */
export interface StoredTransaction extends Transaction {
  sequence: number;
}

export type TransactionInput = Pick<
  Transaction,
  'type' | 'amount' | 'categoryId' | 'paymentMethodId' | 'date' | 'note'
> &
  Partial<Pick<Transaction, 'receiptPaths' | 'recurringId' | 'subscriptionId' | 'loanId'>>;

/** Conditions combine with AND. An absent field or an empty list matches every transaction. */
export interface TransactionFilter {
  searchText?: string;
  type?: TransactionType;
  categoryIds?: string[];
  paymentMethodIds?: string[];
  startDate?: LocalDate;
  endDate?: LocalDate;
  minAmount?: number;
  maxAmount?: number;
  recurringId?: string;
  subscriptionId?: string;
  loanId?: string;
}

export interface Totals {
  income: number;
  expense: number;
}

export interface DailyTotals extends Totals {
  date: LocalDate;
}

export interface FilterTotals extends Totals {
  transactionCount: number;
}

/** The total of one category or payment method. */
export interface GroupTotal {
  id: string;
  amount: number;
}

export function calculateNet({ income, expense }: Totals): number {
  return income - expense;
}

export function getSignedAmount({ type, amount }: Pick<Transaction, 'type' | 'amount'>): number {
  return type === 'income' ? amount : -amount;
}

export function assertValidTransaction(input: TransactionInput, latestDate: LocalDate): void {
  assertValid('amount', validateAmount(input.amount));
  assertValid('date', validateTransactionDate(input.date, latestDate));
  assertValid('note', validateNote(input.note));
  const receiptCount = input.receiptPaths?.length ?? 0;
  if (receiptCount > LIMITS.maxReceiptCount) {
    throw new AppError(
      'validation.tooManyReceipts',
      `receiptCount ${receiptCount} exceeds ${LIMITS.maxReceiptCount}`,
    );
  }
}
