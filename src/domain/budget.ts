import { getMonth, type Month } from './dates';
import { calculateProgressPercent } from './progress';
import type { GroupTotal, TransactionInput } from './transaction';
import { assertValid, validateAmount, validateDate } from './validation';

export interface CategoryLimit {
  categoryId: string;
  limit: number;
}

export interface Budget {
  id: string;
  month: Month;
  totalLimit: number;
  /** Their sum may exceed `totalLimit`. */
  categoryLimits: CategoryLimit[];
}

export type BudgetInput = Omit<Budget, 'id'>;

/** In ascending severity. */
const BUDGET_STATUSES = ['within', 'warning', 'exceeded'] as const;
export type BudgetStatus = (typeof BUDGET_STATUSES)[number];

const WARNING_PERCENT = 80;

export interface BudgetProgress {
  limit: number;
  spent: number;
  /** Negative when the limit is exceeded. */
  remaining: number;
  /** A whole number that always lies in the band of `status`. */
  percent: number;
  status: BudgetStatus;
}

export interface CategoryProgress extends BudgetProgress {
  categoryId: string;
}

export function getBudgetStatus(spent: number, limit: number): BudgetStatus {
  if (spent > limit) return 'exceeded';
  return spent * 100 >= limit * WARNING_PERCENT ? 'warning' : 'within';
}

export function calculateBudgetProgress(spent: number, limit: number): BudgetProgress {
  const status = getBudgetStatus(spent, limit);
  // 100.01% would round down to 100%, which belongs to the warning band.
  const minPercent = status === 'exceeded' ? 101 : 0;
  const percent = Math.max(minPercent, calculateProgressPercent(spent, limit));
  return { limit, spent, remaining: limit - spent, percent, status };
}

/** The progress of each limit, the most used first. */
export function listCategoryProgress(
  categoryLimits: readonly CategoryLimit[],
  categoryTotals: readonly GroupTotal[],
): CategoryProgress[] {
  const spentById = new Map(categoryTotals.map(({ id, amount }) => [id, amount]));
  return categoryLimits
    .map(({ categoryId, limit }) => ({
      categoryId,
      ...calculateBudgetProgress(spentById.get(categoryId) ?? 0, limit),
    }))
    .sort((first, second) => second.spent / second.limit - first.spent / first.limit);
}

/** Whether `progress` lies in a more severe band than it did before `addedAmount` was spent. */
export function hasCrossedBand({ spent, limit, status }: BudgetProgress, addedAmount: number) {
  const previousStatus = getBudgetStatus(spent - addedAmount, limit);
  return BUDGET_STATUSES.indexOf(status) > BUDGET_STATUSES.indexOf(previousStatus);
}

/** What `transaction` adds to the spending of `month`, overall or in the given `categoryId`. */
export function getBudgetedAmount(
  transaction: TransactionInput | null,
  month: Month,
  categoryId: string | null,
): number {
  if (transaction?.type !== 'expense' || getMonth(transaction.date) !== month) return 0;
  return categoryId === null || categoryId === transaction.categoryId ? transaction.amount : 0;
}

export function assertValidBudget({ month, totalLimit, categoryLimits }: BudgetInput): void {
  assertValid('month', validateDate(`${month}-01`));
  assertValid('totalLimit', validateAmount(totalLimit));
  for (const { limit } of categoryLimits) assertValid('limit', validateAmount(limit));
}
