import { StackActions, useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/Button';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useDeleteTransactions } from '../../../components/records/useDeleteTransactions';
import { useTranslate } from '../../../i18n/useTranslate';

interface EditActionsProps {
  transactionId: string;
  onDeleted: () => void;
}

export function EditActions({ transactionId, onDeleted }: EditActionsProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const deleteTransactions = useDeleteTransactions();

  function openDuplicate() {
    navigation.dispatch(StackActions.replace('TransactionForm', { duplicateOfId: transactionId }));
  }

  async function deleteTransaction() {
    const message = await deleteTransactions([transactionId]);
    if (message) onDeleted();
    return message;
  }

  return (
    <>
      <IconButton
        icon="copy-outline"
        size={22}
        label={t('transactionForm.duplicate')}
        onPress={openDuplicate}
      />
      <IconButton
        icon="trash-outline"
        size={22}
        color="danger"
        label={t('common.delete')}
        onPress={() => runWrite(deleteTransaction)}
      />
    </>
  );
}
