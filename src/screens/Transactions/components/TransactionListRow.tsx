import { useNavigation } from '@react-navigation/native';
import { View, type AccessibilityActionEvent } from 'react-native';

import { Icon } from '../../../components/Icon';
import { TransactionRow } from '../../../components/records/TransactionRow';
import type { Transaction } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { Selection } from '../hooks/useSelection';
import { SwipeActions } from './SwipeActions';

function SelectedTile() {
  const { tw } = useAppTheme();
  return (
    <View style={tw`w-10 h-10 items-center justify-center rounded-full bg-accent`}>
      <Icon name="checkmark" size={22} color="onAccent" />
    </View>
  );
}

interface TransactionListRowProps {
  transaction: Transaction;
  selection: Selection;
  isSwiped: boolean;
  onSwipedIdChange: (id: string | null) => void;
  onDelete: () => void;
}

export function TransactionListRow({
  transaction,
  selection,
  isSwiped,
  onSwipedIdChange,
  onDelete,
}: TransactionListRowProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const isSelected = selection.isSelected(transaction.id);

  function editTransaction() {
    onSwipedIdChange(null);
    navigation.navigate('TransactionForm', { transactionId: transaction.id });
  }

  function deleteTransaction() {
    onSwipedIdChange(null);
    onDelete();
  }

  function toggleSelection() {
    onSwipedIdChange(null);
    selection.toggleTransaction(transaction);
  }

  function pressRow() {
    if (selection.isActive) toggleSelection();
    // With a mouse, the release that ends a swipe also counts as a press.
    else if (!isSwiped) editTransaction();
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'edit') editTransaction();
    if (actionName === 'delete') deleteTransaction();
    if (actionName === 'select') toggleSelection();
  }

  const accessibilityActions = [
    { name: 'edit', label: t('common.edit') },
    { name: 'delete', label: t('common.delete') },
    { name: 'select', label: t('transactions.selection.select') },
  ];

  return (
    <SwipeActions
      rowId={transaction.id}
      isEnabled={!selection.isActive}
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipedIdChange(isOpen ? transaction.id : null)}
      onEdit={editTransaction}
      onDelete={deleteTransaction}
    >
      <TransactionRow
        transaction={transaction}
        role={selection.isActive ? 'checkbox' : 'button'}
        aria-checked={selection.isActive ? isSelected : undefined}
        accessibilityActions={selection.isActive ? [] : accessibilityActions}
        onAccessibilityAction={runAccessibilityAction}
        onPress={pressRow}
        onLongPress={toggleSelection}
        {...(isSelected && { leading: <SelectedTile />, style: tw`bg-accentSoft` })}
      />
    </SwipeActions>
  );
}
