import type { SnackbarMessage } from '../../../components/overlays/SnackbarProvider';
import type { Transaction, TransactionInput } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useUpdatePreferences } from '../../../store/hooks';
import {
  useCreateTransactionsMutation,
  useUpdateTransactionMutation,
} from '../../../store/transactionApi';
import { useBudgetWarning } from '../../Budgets';

/** Returns a function that updates `edited`, or creates a transaction when `edited` is null. */
export function useSaveTransaction(
  edited: Transaction | null,
): (input: TransactionInput) => Promise<SnackbarMessage> {
  const t = useTranslate();
  const [createTransactions] = useCreateTransactionsMutation();
  const [updateTransaction] = useUpdateTransactionMutation();
  const updatePreferences = useUpdatePreferences();
  const getBudgetWarning = useBudgetWarning();

  return async (input) => {
    if (edited) {
      await updateTransaction({ id: edited.id, input }).unwrap();
    } else {
      await createTransactions([input]).unwrap();
      updatePreferences({ lastPaymentMethodId: input.paymentMethodId });
    }
    const warningText = await getBudgetWarning(input, edited);
    if (warningText !== null) return { text: warningText, isWarning: true };
    return { text: t(edited ? 'transactionForm.updated' : `transactionForm.saved.${input.type}`) };
  };
}
