import { listBudgets } from '../database/budgetRepository';
import type { SqlExecutor } from '../database/database';
import { listLargestExpenses, listSubscriptionTotals } from '../database/reportRepository';
import { listSubscriptions } from '../database/subscriptionRepository';
import { listDailyTotals, listMonthlyAmounts } from '../database/totalsRepository';
import {
  calculateBudgetProgress,
  listCategoryProgress,
  type BudgetProgress,
  type CategoryProgress,
} from '../domain/budget';
import {
  getMonth,
  listMonthsEndingAt,
  type DateRange,
  type LocalDate,
  type Month,
} from '../domain/dates';
import { calculatePercent, calculatePercentChange } from '../domain/money';
import { getPeriodRange, type ReportPeriod } from '../domain/reportPeriod';
import { listOccurrences } from '../domain/schedule';
import { calculateSubscriptionCost, type Subscription } from '../domain/subscription';
import type { StoredTransaction, Totals } from '../domain/transaction';
import { loadBreakdown, type Breakdown } from './breakdownService';

const MAJOR_TRANSACTION_COUNT = 5;

export interface ReportQuery {
  period: ReportPeriod;
  today: LocalDate;
}

export interface TimelinePoint extends Totals {
  /** A date in a monthly report, a month in a yearly one. */
  key: LocalDate | Month;
}

/** The one model behind the Reports screen, the PDF and the report's CSV. */
export interface Report extends ReportQuery {
  range: DateRange;
  income: Breakdown;
  expense: Breakdown;
  savings: number;
  /** Null without income. */
  savingsPercent: number | null;
  timeline: TimelinePoint[];
  majorTransactions: StoredTransaction[];
  /** Those paid in the period, and active ones that had begun by then. The most paid first. */
  subscriptions: (Subscription & { paidAmount: number })[];
  monthlySubscriptionCost: number;
  /** One for each month of the period that has a budget. */
  monthBudgets: (BudgetProgress & { month: Month })[];
  /** Only in a monthly report. */
  categoryBudgets: CategoryProgress[];
}

async function loadDailyTimeline(
  executor: SqlExecutor,
  range: DateRange,
): Promise<TimelinePoint[]> {
  const dailyTotals = await listDailyTotals(executor, range);
  return listOccurrences({ anchorDate: range.startDate, frequency: 'daily' }, range).map((key) => {
    const totals = dailyTotals.find(({ date }) => date === key);
    return { key, income: totals?.income ?? 0, expense: totals?.expense ?? 0 };
  });
}

async function loadMonthlyTimeline(
  executor: SqlExecutor,
  range: DateRange,
): Promise<TimelinePoint[]> {
  const months = listMonthsEndingAt(getMonth(range.endDate), 12);
  const incomes = await listMonthlyAmounts(executor, 'income', months);
  const expenses = await listMonthlyAmounts(executor, 'expense', months);
  return months.map((key, index) => ({
    key,
    income: incomes[index]?.amount ?? 0,
    expense: expenses[index]?.amount ?? 0,
  }));
}

async function loadSubscriptionFigures(executor: SqlExecutor, range: DateRange, today: LocalDate) {
  const subscriptions = await listSubscriptions(executor);
  const totals = await listSubscriptionTotals(executor, range);
  const paidAmounts = new Map(totals.map(({ id, amount }) => [id, amount]));
  const isActiveInPeriod = ({ isActive, anchorDate }: Subscription) =>
    isActive && (today <= range.endDate || anchorDate <= range.endDate);
  return {
    monthlySubscriptionCost: calculateSubscriptionCost(subscriptions).monthly,
    subscriptions: subscriptions
      .map((subscription) => ({
        ...subscription,
        paidAmount: paidAmounts.get(subscription.id) ?? 0,
      }))
      .filter((subscription) => subscription.paidAmount > 0 || isActiveInPeriod(subscription))
      .sort((first, second) => second.paidAmount - first.paidAmount),
  };
}

export async function loadReport(
  executor: SqlExecutor,
  { period, today }: ReportQuery,
): Promise<Report> {
  const range = getPeriodRange(period);
  const isMonthly = period.unit === 'month';
  const income = await loadBreakdown(executor, 'income', range, today);
  const expense = await loadBreakdown(executor, 'expense', range, today);
  const timeline = await (isMonthly ? loadDailyTimeline : loadMonthlyTimeline)(executor, range);
  const budgets = await listBudgets(executor, getMonth(range.startDate), getMonth(range.endDate));
  const getSpentAmount = (month: Month) =>
    isMonthly ? expense.total : (timeline.find(({ key }) => key === month)?.expense ?? 0);
  const savings = income.total - expense.total;

  return {
    period,
    today,
    range,
    income,
    expense,
    savings,
    savingsPercent: calculatePercent(savings, income.total),
    timeline,
    majorTransactions: await listLargestExpenses(executor, range, MAJOR_TRANSACTION_COUNT),
    ...(await loadSubscriptionFigures(executor, range, today)),
    monthBudgets: budgets.map(({ month, totalLimit }) => ({
      month,
      ...calculateBudgetProgress(getSpentAmount(month), totalLimit),
    })),
    categoryBudgets: isMonthly
      ? listCategoryProgress(budgets[0]?.categoryLimits ?? [], expense.categories)
      : [],
  };
}

export interface ComparisonRow {
  figure: 'income' | 'expense' | 'savings';
  current: number;
  previous: number;
  changePercent: number | null;
}

/** A running period contributes only its span up to today. */
export function listComparisonRows({ income, expense }: Report): ComparisonRow[] {
  const createRow = (figure: ComparisonRow['figure'], current: number, previous: number) => ({
    figure,
    current,
    previous,
    changePercent: calculatePercentChange(current, previous),
  });
  return [
    createRow('income', income.comparableTotal, income.previousTotal),
    createRow('expense', expense.comparableTotal, expense.previousTotal),
    createRow(
      'savings',
      income.comparableTotal - expense.comparableTotal,
      income.previousTotal - expense.previousTotal,
    ),
  ];
}

export function hasTransactions({ income, expense }: Report): boolean {
  return income.total > 0 || expense.total > 0;
}
