import { array, object } from 'yup';

import type { Budget } from './budget';
import type { Category } from './category';
import { createAmountSchema } from './fieldSchemas';
import { parseAmount } from './money';
import type { GroupTotal } from './transaction';
import { validateAmount, type ValidationResult } from './validation';

export interface BudgetFormValues {
  totalLimit: string;
  /** One for each `LimitOption`, at its `index`. Blank means no limit. */
  limitTexts: string[];
}

/** An expense category as the budget form offers it. */
export interface LimitOption {
  index: number;
  category: Category;
  storedLimit: number | undefined;
  average: number;
}

/** Every expense category: those with a limit first, then by average spending. */
export function listLimitOptions(
  categories: readonly Category[],
  budget: Budget | null,
  averages: readonly GroupTotal[],
): LimitOption[] {
  const limitById = new Map(budget?.categoryLimits.map((item) => [item.categoryId, item.limit]));
  const averageById = new Map(averages.map(({ id, amount }) => [id, amount]));
  return categories
    .filter(({ type }) => type === 'expense')
    .map((category) => ({
      category,
      storedLimit: limitById.get(category.id),
      average: averageById.get(category.id) ?? 0,
    }))
    .sort(
      (first, second) =>
        (second.storedLimit ?? 0) - (first.storedLimit ?? 0) || second.average - first.average,
    )
    .map((option, index) => ({ ...option, index }));
}

export function validateLimitText(text: string, decimalCount: number): ValidationResult {
  if (text.trim() === '') return null;
  const { amount, errorKey } = parseAmount(text, decimalCount);
  return amount === undefined ? errorKey : validateAmount(amount);
}

export function createBudgetSchema(decimalCount: number) {
  return object({
    totalLimit: createAmountSchema(decimalCount),
    // One test for the whole list: a schema per category would run hundreds on each keystroke.
    limitTexts: array().test('limitTexts', 'common.checkFields', (texts = []) =>
      texts.every((text = '') => validateLimitText(text, decimalCount) === null),
    ),
  });
}
