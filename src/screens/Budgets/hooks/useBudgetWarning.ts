import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { getMonth, type Month } from '../../../domain/dates';
import type { TransactionInput } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { listBudgetCrossings, type BudgetCrossing } from '../../../services/budgetProgressService';
import { useServiceContext } from '../../../store/hooks';

/**
 * Returns a function to call after a save. It resolves with the text to show when the save took a
 * budget across 80% or 100%, and with null otherwise. It never rejects.
 */
export function useBudgetWarning(): (
  saved: TransactionInput,
  previous: TransactionInput | null,
) => Promise<string | null> {
  const t = useTranslate();
  const money = useMoney();
  const { formatMonth } = useDates();
  const { getCategory } = useLedger();
  const { database, crashReporter } = useServiceContext();

  function describeCrossing({ categoryId, status, ...progress }: BudgetCrossing, month: Month) {
    const severity = status === 'exceeded' ? 'Exceeded' : 'Warning';
    const figures = { percent: progress.percent, excess: money.format(-progress.remaining) };
    return categoryId === null
      ? t(`budgets.crossing.overall${severity}`, { ...figures, month: formatMonth(month, 'name') })
      : t(`budgets.crossing.category${severity}`, {
          ...figures,
          name: getCategory(categoryId).name,
        });
  }

  return async (saved, previous) => {
    try {
      const crossings = await listBudgetCrossings(database, saved, previous);
      const month = getMonth(saved.date);
      return crossings.map((crossing) => describeCrossing(crossing, month)).join(' ') || null;
    } catch (error) {
      // The transaction is already stored, so a failed check must not look like a failed save.
      crashReporter.captureError(error);
      return null;
    }
  };
}
