import { findBudget } from '../database/budgetRepository';
import type { SqlExecutor } from '../database/database';
import { getTypeTotal, listCategoryTotals, listDailyTotals } from '../database/totalsRepository';
import {
  calculateBudgetProgress,
  getBudgetedAmount,
  hasCrossedBand,
  listCategoryProgress,
  type Budget,
  type BudgetProgress,
  type CategoryProgress,
} from '../domain/budget';
import {
  calculateSafeToSpend,
  countRemainingDays,
  listPacePoints,
  type PacePoint,
} from '../domain/budgetPace';
import {
  addMonthsToMonth,
  getMonth,
  getMonthRange,
  type LocalDate,
  type Month,
} from '../domain/dates';
import type { Due } from '../domain/due';
import { sumAmounts } from '../domain/money';
import type { GroupTotal, TransactionInput } from '../domain/transaction';
import { listDues } from './dueService';

export interface BudgetBreakdown {
  budget: Budget;
  overall: BudgetProgress;
  /** The most used limit first. */
  limitedCategories: CategoryProgress[];
  /** Categories with spending and no limit, largest first. */
  unlimitedCategories: GroupTotal[];
}

export interface BudgetMonth {
  month: Month;
  hasPreviousBudget: boolean;
  /** Null when the month has no budget. */
  breakdown: BudgetBreakdown | null;
  pacePoints: PacePoint[];
}

export interface SafeToSpend {
  dailyAmount: number;
  budgetRemaining: number;
  dueAmounts: Record<Due['source'], number>;
  totalDueAmount: number;
  remainingDayCount: number;
}

export interface BudgetCrossing extends BudgetProgress {
  /** Null for the overall limit. */
  categoryId: string | null;
}

/** Progress against the overall limit, or null when `month` has no budget. */
export async function loadBudgetProgress(
  executor: SqlExecutor,
  month: Month,
): Promise<BudgetProgress | null> {
  const budget = await findBudget(executor, month);
  if (budget === null) return null;
  const spent = await getTypeTotal(executor, 'expense', getMonthRange(month));
  return calculateBudgetProgress(spent, budget.totalLimit);
}

/** Progress against every limit, or null when `month` has no budget. */
export async function loadBudgetBreakdown(
  executor: SqlExecutor,
  month: Month,
): Promise<BudgetBreakdown | null> {
  const budget = await findBudget(executor, month);
  if (budget === null) return null;
  const totals = await listCategoryTotals(executor, 'expense', getMonthRange(month));
  const spent = sumAmounts(totals, ({ amount }) => amount);
  const limitedIds = new Set(budget.categoryLimits.map(({ categoryId }) => categoryId));
  return {
    budget,
    overall: calculateBudgetProgress(spent, budget.totalLimit),
    limitedCategories: listCategoryProgress(budget.categoryLimits, totals),
    unlimitedCategories: totals.filter(({ id }) => !limitedIds.has(id)),
  };
}

export async function loadBudgetMonth(executor: SqlExecutor, month: Month): Promise<BudgetMonth> {
  const hasPreviousBudget = (await findBudget(executor, addMonthsToMonth(month, -1))) !== null;
  const breakdown = await loadBudgetBreakdown(executor, month);
  if (breakdown === null) return { month, hasPreviousBudget, breakdown, pacePoints: [] };

  const dailyTotals = await listDailyTotals(executor, getMonthRange(month));
  const pacePoints = listPacePoints(month, breakdown.overall.limit, dailyTotals);
  return { month, hasPreviousBudget, breakdown, pacePoints };
}

/** Null when the current month has no budget. */
export async function loadSafeToSpend(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<SafeToSpend | null> {
  const month = getMonth(today);
  const progress = await loadBudgetProgress(executor, month);
  if (progress === null) return null;

  const dues = await listDues(executor, { endDate: getMonthRange(month).endDate });
  const dueAmounts = { subscription: 0, loan: 0, recurring: 0 };
  for (const { source, amount } of dues) dueAmounts[source] += amount;
  const totalDueAmount = sumAmounts(dues, ({ amount }) => amount);
  const remainingDayCount = countRemainingDays(today);
  return {
    dailyAmount: calculateSafeToSpend(progress.remaining, totalDueAmount, remainingDayCount),
    budgetRemaining: progress.remaining,
    dueAmounts,
    totalDueAmount,
    remainingDayCount,
  };
}

/**
 * The limits that `saved` took into a more severe band, the overall one first. `saved` must already
 * be stored; `previous` is its state before an edit.
 */
export async function listBudgetCrossings(
  executor: SqlExecutor,
  saved: TransactionInput,
  previous: TransactionInput | null,
): Promise<BudgetCrossing[]> {
  const month = getMonth(saved.date);
  const breakdown = saved.type === 'expense' ? await loadBudgetBreakdown(executor, month) : null;
  if (breakdown === null) return [];

  const limits = [{ ...breakdown.overall, categoryId: null }, ...breakdown.limitedCategories];
  return limits.filter((progress) => {
    const savedAmount = getBudgetedAmount(saved, month, progress.categoryId);
    const previousAmount = getBudgetedAmount(previous, month, progress.categoryId);
    return hasCrossedBand(progress, savedAmount - previousAmount);
  });
}
