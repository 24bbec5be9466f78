import type { LocalDate } from './dates';
import {
  calculateNet,
  type DailyTotals,
  type FilterTotals,
  type StoredTransaction,
} from './transaction';

export const PAGE_SIZE = 50;
export const MAX_WINDOW_SIZE = 6 * PAGE_SIZE;
const RETAINED_ROW_COUNT = 2 * PAGE_SIZE;

/**
 * The part of a result that is held in memory. It is described by a keyset position and not by an
 * offset, so reloading it after a write returns the rows that the user was looking at.
 */
export interface WindowBounds {
  /** Null stands before the newest row. */
  anchor: Pick<StoredTransaction, 'date' | 'sequence'> | null;
  /** Rows down to and including the anchor. */
  newerCount: number;
  /** Rows after the anchor. */
  olderCount: number;
}

export interface TransactionWindow {
  /** Newest first. */
  transactions: StoredTransaction[];
  /** Each covers its whole day, including rows outside the window. */
  dailyTotals: (DailyTotals & FilterTotals)[];
  hasNewer: boolean;
  hasOlder: boolean;
}

export const INITIAL_BOUNDS: WindowBounds = { anchor: null, newerCount: 0, olderCount: PAGE_SIZE };

/**
 * Adds a page in `direction`. A full window is first cut to RETAINED_ROW_COUNT rows at that end.
 * It does not slide by one page, because FlashList only restores the scroll position after a large
 * shift when the item count changes.
 */
export function extendBounds(
  bounds: WindowBounds,
  transactions: readonly StoredTransaction[],
  direction: 'newer' | 'older',
): WindowBounds {
  const isOlder = direction === 'older';
  const edgeRow = transactions[isOlder ? transactions.length - 1 : 0];
  if (edgeRow === undefined || bounds.newerCount + bounds.olderCount < MAX_WINDOW_SIZE) {
    return isOlder
      ? { ...bounds, olderCount: bounds.olderCount + PAGE_SIZE }
      : { ...bounds, newerCount: bounds.newerCount + PAGE_SIZE };
  }
  const anchor = { date: edgeRow.date, sequence: edgeRow.sequence };
  return isOlder
    ? { anchor, newerCount: RETAINED_ROW_COUNT, olderCount: PAGE_SIZE }
    : { anchor, newerCount: PAGE_SIZE, olderCount: RETAINED_ROW_COUNT };
}

export type TransactionListItem = { key: string } & (
  | { kind: 'summary' }
  | { kind: 'day'; date: LocalDate; netAmount: number }
  | { kind: 'transaction'; transaction: StoredTransaction; isFirst: boolean; isLast: boolean }
);

/** The summary, day headers and rows. A day that may continue outside the window stays open. */
export function buildListItems({
  transactions,
  dailyTotals,
  hasNewer,
  hasOlder,
}: TransactionWindow): TransactionListItem[] {
  const netAmounts = new Map(dailyTotals.map((totals) => [totals.date, calculateNet(totals)]));
  const items: TransactionListItem[] = hasNewer ? [] : [{ kind: 'summary', key: 'summary' }];
  transactions.forEach((transaction, index) => {
    const { date, id } = transaction;
    const previous = transactions[index - 1];
    const next = transactions[index + 1];
    const isFirst = previous ? previous.date !== date : !hasNewer;
    const isLast = next ? next.date !== date : !hasOlder;
    if (isFirst) items.push({ kind: 'day', key: date, date, netAmount: netAmounts.get(date) ?? 0 });
    items.push({ kind: 'transaction', key: id, transaction, isFirst, isLast });
  });
  return items;
}
