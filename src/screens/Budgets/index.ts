export { BudgetFormScreen } from './BudgetFormScreen';
export { BudgetsScreen } from './BudgetsScreen';
export { HomeBudgetCard } from './HomeBudgetCard';
export { SafeToSpendCard } from './SafeToSpendCard';
export { useBudgetWarning } from './useBudgetWarning';
