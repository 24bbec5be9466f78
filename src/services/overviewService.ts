import type { SqlExecutor } from '../database/database';
import { getBalance, getTypeTotal } from '../database/totalsRepository';
import { listTransactions } from '../database/transactionRepository';
import { getMonth, getMonthRange, type LocalDate } from '../domain/dates';
import type { StoredTransaction } from '../domain/transaction';

const RECENT_TRANSACTION_COUNT = 5;

export interface Overview {
  balance: number;
  todayExpense: number;
  monthExpense: number;
  /** Empty only when there are no transactions at all. */
  recentTransactions: StoredTransaction[];
}

/** Leaves out future-dated transactions, which would displace new ones, unless no others exist. */
async function listRecentTransactions(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<StoredTransaction[]> {
  const page = { limit: RECENT_TRANSACTION_COUNT };
  const pastTransactions = await listTransactions(executor, { endDate: today }, page);
  return pastTransactions.length > 0 ? pastTransactions : listTransactions(executor, {}, page);
}

export async function loadOverview(executor: SqlExecutor, today: LocalDate): Promise<Overview> {
  return {
    balance: await getBalance(executor),
    todayExpense: await getTypeTotal(executor, 'expense', { startDate: today, endDate: today }),
    monthExpense: await getTypeTotal(executor, 'expense', getMonthRange(getMonth(today))),
    recentTransactions: await listRecentTransactions(executor, today),
  };
}
