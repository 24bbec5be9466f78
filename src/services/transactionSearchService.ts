import type { SqlExecutor } from '../database/database';
import { listTransactions, listTransactionsUpTo } from '../database/transactionRepository';
import {
  getFilterTotals,
  listFilterDailyTotals,
  listSearchableTexts,
} from '../database/transactionSearchRepository';
import { addDaysToDate } from '../domain/dates';
import { sumAmounts } from '../domain/money';
import { correctSearchText, extractWords, isSearchCorrectable } from '../domain/searchCorrection';
import type { FilterTotals, TransactionFilter } from '../domain/transaction';
import {
  INITIAL_BOUNDS,
  type TransactionWindow,
  type WindowBounds,
} from '../domain/transactionWindow';

const MAX_CORRECTION_NOTE_COUNT = 3000;

export interface SearchResult {
  /** The filter that `totals` belong to: the requested one, or its correction. */
  filter: TransactionFilter;
  totals: FilterTotals;
  firstWindow: TransactionWindow;
  correction: { typedText: string; correctedText: string } | null;
}

/** The first window's day totals count toward the result's, so that no row is scanned twice. */
async function loadResult(executor: SqlExecutor, filter: TransactionFilter) {
  const firstWindow = await loadTransactionWindow(executor, filter, INITIAL_BOUNDS);
  const parts: FilterTotals[] = [...firstWindow.dailyTotals];
  const oldestDate = firstWindow.transactions.at(-1)?.date;
  if (firstWindow.hasOlder && oldestDate !== undefined) {
    parts.push(
      await getFilterTotals(executor, { ...filter, endDate: addDaysToDate(oldestDate, -1) }),
    );
  }
  const totals = {
    transactionCount: sumAmounts(parts, (part) => part.transactionCount),
    income: sumAmounts(parts, (part) => part.income),
    expense: sumAmounts(parts, (part) => part.expense),
  };
  return { filter, totals, firstWindow };
}

/** Totals the whole result. Corrects the search text only when it matches nothing as typed. */
export async function searchTransactions(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<SearchResult> {
  const typedText = filter.searchText ?? '';
  const exactResult = { ...(await loadResult(executor, filter)), correction: null };
  if (exactResult.totals.transactionCount > 0 || !isSearchCorrectable(typedText)) {
    return exactResult;
  }

  const words = extractWords(await listSearchableTexts(executor, MAX_CORRECTION_NOTE_COUNT));
  const correctedText = correctSearchText(typedText, words);
  if (correctedText === null) return exactResult;

  const correctedResult = await loadResult(executor, { ...filter, searchText: correctedText });
  return correctedResult.totals.transactionCount > 0
    ? { ...correctedResult, correction: { typedText, correctedText } }
    : exactResult;
}

export async function loadTransactionWindow(
  executor: SqlExecutor,
  filter: TransactionFilter,
  { anchor, newerCount, olderCount }: WindowBounds,
): Promise<TransactionWindow> {
  // One extra row at each end shows whether the result continues there.
  const newerRows = anchor
    ? await listTransactionsUpTo(executor, filter, { limit: newerCount + 1, cursor: anchor })
    : [];
  const olderRows = await listTransactions(executor, filter, {
    limit: olderCount + 1,
    cursor: anchor,
  });
  const hasNewer = newerRows.length > newerCount;
  const transactions = [...newerRows.slice(hasNewer ? 1 : 0), ...olderRows.slice(0, olderCount)];
  const dates = [...new Set(transactions.map(({ date }) => date))];
  return {
    transactions,
    dailyTotals: await listFilterDailyTotals(executor, filter, dates),
    hasNewer,
    hasOlder: olderRows.length > olderCount,
  };
}
