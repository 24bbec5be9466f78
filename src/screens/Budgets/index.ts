export { BudgetFormScreen } from './BudgetFormScreen';
export { BudgetsScreen } from './BudgetsScreen';
export { BudgetProgressRow } from './components/BudgetProgressRow';
export { LimitedCategoryRow } from './components/CategorySections';
export { HomeBudgetCard } from './HomeBudgetCard';
export { SafeToSpendCard } from './SafeToSpendCard';
export { useBudgetWarning } from './hooks/useBudgetWarning';
