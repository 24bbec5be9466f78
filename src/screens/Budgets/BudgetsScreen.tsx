import { useNavigationState } from '@react-navigation/native';

import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useSelectedMonth } from '../../components/hooks/useSelectedMonth';
import { MonthStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { getMonth } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import type { BudgetMonth } from '../../services/budgetProgressService';
import { useGetBudgetMonthQuery } from '../../store/budgetApi';
import { useToday } from '../../store/hooks';
import { BudgetEmptyState } from './components/BudgetEmptyState';
import { BudgetHeaderActions } from './components/BudgetHeaderActions';
import { BudgetSummaryCard } from './components/BudgetSummaryCard';
import { LimitedCategorySection, UnlimitedCategorySection } from './components/CategorySections';
import { PaceSection } from './components/PaceSection';

/** Resets when another drawer screen opens, because Home's cards link to the current month. */
function useBudgetMonth() {
  const [month, setMonth] = useSelectedMonth();
  const currentMonth = getMonth(useToday());
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.name === 'Budgets');
  if (!isActive && month !== currentMonth) setMonth(currentMonth);
  return [month, setMonth] as const;
}

function BudgetContent({ month, breakdown, pacePoints, hasPreviousBudget }: BudgetMonth) {
  if (!breakdown) return <BudgetEmptyState month={month} hasPreviousBudget={hasPreviousBudget} />;
  return (
    <>
      <BudgetSummaryCard month={month} progress={breakdown.overall} />
      <LimitedCategorySection month={month} categories={breakdown.limitedCategories} />
      <PaceSection month={month} points={pacePoints} />
      <UnlimitedCategorySection month={month} totals={breakdown.unlimitedCategories} />
    </>
  );
}

export function BudgetsScreen() {
  const t = useTranslate();
  const [month, setMonth] = useBudgetMonth();
  const query = useGetBudgetMonthQuery(month, useFocusedQueryOptions());
  // While another month loads, `query.data` still holds the previous one.
  const data = query.data?.month === month ? query.data : undefined;
  return (
    <ScrollScreen
      title={t('navigation.Budgets')}
      toolbar={<MonthStepper month={month} onChange={setMonth} />}
      actions={
        data?.breakdown && (
          <BudgetHeaderActions
            budget={data.breakdown.budget}
            hasPreviousBudget={data.hasPreviousBudget}
          />
        )
      }
    >
      <QueryContent query={{ ...query, data }}>
        {(budgetMonth) => <BudgetContent {...budgetMonth} />}
      </QueryContent>
    </ScrollScreen>
  );
}
