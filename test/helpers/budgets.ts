import { saveBudget } from '../../src/services/budgetService';

/** Saves a budget for May 2026 unless `month` is given. `limits` maps category ids to limits. */
export function saveTestBudget(
  context,
  { month = '2026-05', totalLimit = 10000, limits = {} } = {},
) {
  const categoryLimits = Object.entries(limits).map(([categoryId, limit]) => ({
    categoryId,
    limit,
  }));
  return saveBudget(context, { month, totalLimit, categoryLimits });
}
