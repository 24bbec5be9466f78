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

export async function loadOverview(executor: SqlExecutor, today: LocalDate): Promise<Overview> {
  return {
    balance: await getBalance(executor),
    todayExpense: await getTypeTotal(executor, 'expense', { startDate: today, endDate: today }),
    monthExpense: await getTypeTotal(executor, 'expense', getMonthRange(getMonth(today))),
    recentTransactions: await listTransactions(executor, {}, { limit: RECENT_TRANSACTION_COUNT }),
  };
}
