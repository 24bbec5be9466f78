import type { SqlExecutor } from '../database/database';
import { listTransactions, listTransactionsUpTo } from '../database/transactionRepository';
import {
  getFilterTotals,
  listFilterDailyTotals,
  listSearchableTexts,
  type FilterTotals,
} from '../database/transactionSearchRepository';
import { correctSearchText, extractWords, isSearchCorrectable } from '../domain/searchCorrection';
import type { TransactionFilter } from '../domain/transaction';
import type { TransactionWindow, WindowBounds } from '../domain/transactionWindow';

const MAX_CORRECTION_NOTE_COUNT = 3000;

export interface SearchResult {
  /** The filter that `totals` belong to: the requested one, or its correction. */
  filter: TransactionFilter;
  totals: FilterTotals;
  correction: { typedText: string; correctedText: string } | null;
}

/** Totals the whole result. Corrects the search text only when it matches nothing as typed. */
export async function searchTransactions(
  executor: SqlExecutor,
  filter: TransactionFilter,
): Promise<SearchResult> {
  const typedText = filter.searchText ?? '';
  const exactResult = { filter, totals: await getFilterTotals(executor, filter), correction: null };
  if (exactResult.totals.transactionCount > 0 || !isSearchCorrectable(typedText)) {
    return exactResult;
  }

  const words = extractWords(await listSearchableTexts(executor, MAX_CORRECTION_NOTE_COUNT));
  const correctedText = correctSearchText(typedText, words);
  if (correctedText === null) return exactResult;

  const correctedFilter = { ...filter, searchText: correctedText };
  const totals = await getFilterTotals(executor, correctedFilter);
  return totals.transactionCount > 0
    ? { filter: correctedFilter, totals, correction: { typedText, correctedText } }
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
