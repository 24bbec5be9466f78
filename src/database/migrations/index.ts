import { CREATE_LEDGER } from './001CreateLedger';
import { CREATE_PLANNING } from './002CreatePlanning';
import { CREATE_LOANS } from './003CreateLoans';
import { CREATE_SAVINGS } from './004CreateSavings';
import { CREATE_DAILY_TOTALS } from './005CreateDailyTotals';

/** Forward-only. `PRAGMA user_version` holds the number applied; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  CREATE_LEDGER,
  CREATE_PLANNING,
  CREATE_LOANS,
  CREATE_SAVINGS,
  CREATE_DAILY_TOTALS,
];
