import { Button } from '../../../components/Button';
import { useTranslate } from '../../../i18n/useTranslate';
import { INITIAL_BOUNDS } from '../../../domain/transactionWindow';
import { useSnackbar } from '../../../components/overlays/SnackbarProvider';
import type { SearchResult } from '../../../services/transactionSearchService';
import { useLazyGetTransactionWindowQuery } from '../../../store/transactionListApi';
import type { Selection } from '../hooks/useSelection';

// Selected rows are held in memory, and again for Undo.
const MAX_SELECT_ALL_COUNT = 2000;

interface SelectAllButtonProps {
  result: SearchResult;
  selection: Selection;
}

export function SelectAllButton({ result: { filter, totals }, selection }: SelectAllButtonProps) {
  const t = useTranslate();
  const snackbar = useSnackbar();
  const [loadWindow] = useLazyGetTransactionWindowQuery();
  const { transactionCount } = totals;

  async function selectAll() {
    const bounds = { ...INITIAL_BOUNDS, olderCount: transactionCount };
    const { transactions } = await loadWindow({ filter, bounds }).unwrap();
    selection.selectTransactions(transactions);
  }

  if (transactionCount > MAX_SELECT_ALL_COUNT) return null;
  return (
    <Button
      variant="text"
      isCompact
      label={t('transactions.selection.selectAll')}
      isDisabled={selection.transactions.length === transactionCount}
      onPress={() => void selectAll().catch(snackbar.showError)}
    />
  );
}
