import type { SqlExecutor } from '../database/database';
import { findEmergencyFund } from '../database/emergencyFundRepository';
import { listLoans } from '../database/loanRepository';
import { listSubscriptions } from '../database/subscriptionRepository';
import { getTotals, getTypeTotal, listMonthlyAmounts } from '../database/totalsRepository';
import { getMonthRange, listMonthsEndingAt, type LocalDate, type Month } from '../domain/dates';
import { calculateEmergencyFundProgress } from '../domain/emergencyFund';
import { calculateHealthMetrics, type HealthFigures, type HealthMetrics } from '../domain/health';
import { sumMonthlyInstallments } from '../domain/loan';
import { getComparisonRanges } from '../domain/periods';
import { calculateSubscriptionCost } from '../domain/subscription';

const TREND_MONTH_COUNT = 6;

export interface HealthQuery {
  month: Month;
  today: LocalDate;
}

export interface HealthReport extends HealthFigures {
  month: Month;
  metrics: HealthMetrics;
  /** Ends with `month`. */
  monthlyExpenses: { month: Month; amount: number }[];
}

async function loadSpending(
  executor: SqlExecutor,
  { month, today }: HealthQuery,
): Promise<HealthFigures['spending']> {
  const period = getMonthRange(month);
  const { currentRange, previousRange, isRunning } = getComparisonRanges(period, today);
  // A month that has not started has nothing to compare.
  const hasStarted = period.startDate <= today;
  return {
    currentAmount: await getTypeTotal(executor, 'expense', currentRange),
    previousAmount: hasStarted ? await getTypeTotal(executor, 'expense', previousRange) : 0,
    isRunning,
  };
}

/** Transactions are those of `query.month`; loans, subscriptions and the fund are today's. */
export async function loadHealthReport(
  executor: SqlExecutor,
  query: HealthQuery,
): Promise<HealthReport> {
  const { month } = query;
  const fund = await findEmergencyFund(executor);
  const figures = {
    totals: await getTotals(executor, getMonthRange(month)),
    spending: await loadSpending(executor, query),
    fund: fund && calculateEmergencyFundProgress(fund),
    installmentAmount: sumMonthlyInstallments(await listLoans(executor)),
    subscriptionAmount: calculateSubscriptionCost(await listSubscriptions(executor)).monthly,
  };
  const trendMonths = listMonthsEndingAt(month, TREND_MONTH_COUNT);
  return {
    ...figures,
    month,
    metrics: calculateHealthMetrics(figures),
    monthlyExpenses: await listMonthlyAmounts(executor, 'expense', trendMonths),
  };
}
