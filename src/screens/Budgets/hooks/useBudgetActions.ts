import { useNavigation } from '@react-navigation/native';

import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useDates } from '../../../components/hooks/useDates';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import type { Budget } from '../../../domain/budget';
import { addMonthsToMonth, type Month } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import {
  useCopyPreviousBudgetMutation,
  useDeleteBudgetMutation,
  useSaveBudgetMutation,
} from '../../../store/budgetApi';

/** `budget` is the stored budget of `month`, which Undo restores. */
export function useBudgetActions(month: Month, budget: Budget | null) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const { formatMonth } = useDates();
  const [saveBudget] = useSaveBudgetMutation();
  const [copyPreviousBudget] = useCopyPreviousBudgetMutation();
  const [deleteBudget] = useDeleteBudgetMutation();

  const monthNames = {
    month: formatMonth(month, 'name'),
    previousMonth: formatMonth(addMonthsToMonth(month, -1), 'name'),
  };
  const undo = () => (budget ? saveBudget(budget) : deleteBudget(month)).unwrap();

  function confirmOverwrite() {
    return confirm({
      title: t('budgets.copy.confirmTitle', monthNames),
      message: t('budgets.copy.confirmMessage', monthNames),
      confirmLabel: t('budgets.copy.confirm'),
      icon: 'copy-outline',
    });
  }

  async function confirmAndCopy() {
    if (budget !== null && !(await confirmOverwrite())) return false;
    await copyPreviousBudget(month).unwrap();
    return { text: t('budgets.copy.done', monthNames), undo };
  }

  function confirmAndDelete() {
    return confirmDelete({
      title: t('budgets.delete.confirmTitle', monthNames),
      message: t('budgets.delete.confirmMessage'),
      deleteRecord: () => deleteBudget(month).unwrap(),
      successMessage: { text: t('budgets.delete.done'), undo },
    });
  }

  return {
    monthNames,
    openForm: () => navigation.navigate('BudgetForm', { month }),
    copyLastMonth: () => runWrite(confirmAndCopy),
    removeBudget: () => runWrite(confirmAndDelete),
  };
}
