import { useTranslate } from '../../i18n/useTranslate';
import {
  useDeleteTransactionsMutation,
  useRestoreTransactionsMutation,
} from '../../store/transactionApi';
import { useConfirm } from '../overlays/ConfirmProvider';
import type { SnackbarMessage } from '../overlays/SnackbarProvider';

/** Returns a function that confirms and deletes, then resolves with the Undo message or false. */
export function useDeleteTransactions(): (ids: string[]) => Promise<SnackbarMessage | false> {
  const t = useTranslate();
  const confirm = useConfirm();
  const [deleteTransactions] = useDeleteTransactionsMutation();
  const [restoreTransactions] = useRestoreTransactionsMutation();

  return async (ids) => {
    const isConfirmed = await confirm({
      title: t('common.deleteTransactions.title', { count: ids.length }),
      message: t('common.deleteTransactions.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const deletedTransactions = await deleteTransactions(ids).unwrap();
    return {
      text: t('common.deleteTransactions.done', { count: deletedTransactions.length }),
      undo: () => restoreTransactions(deletedTransactions).unwrap(),
    };
  };
}
