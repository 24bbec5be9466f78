import { useState } from 'react';
import { View } from 'react-native';

import { useLedger } from '../../../components/hooks/useLedger';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { CategorySheet } from '../../../components/records/CategorySheet';
import { PaymentMethodSheet } from '../../../components/records/PaymentMethodSheet';
import { useDeleteTransactions } from '../../../components/records/useDeleteTransactions';
import { TileButton } from '../../../components/TileButton';
import { TRANSACTION_TYPES, type TransactionType } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { BulkEdit } from '../../../services/transactionBulkEditService';
import {
  useEditTransactionsMutation,
  useRestoreAssignmentsMutation,
} from '../../../store/transactionListApi';
import { useAppTheme } from '../../../theme/appTheme';
import type { Selection } from '../hooks/useSelection';

function useBulkActions(selection: Selection) {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const deleteTransactions = useDeleteTransactions();
  const [editTransactions] = useEditTransactionsMutation();
  const [restoreAssignments] = useRestoreAssignmentsMutation();

  return {
    deleteSelected: (ids: string[]) =>
      runWrite(async () => {
        const message = await deleteTransactions(ids);
        if (message) selection.clearSelection();
        return message;
      }),
    editSelected: (edit: BulkEdit, name: string) =>
      runWrite(async () => {
        const previousAssignments = await editTransactions(edit).unwrap();
        selection.clearSelection();
        return {
          text: t('transactions.selection.changed', { count: previousAssignments.length, name }),
          undo: () => restoreAssignments(previousAssignments).unwrap(),
        };
      }),
  };
}

export function SelectionBar({ selection }: { selection: Selection }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { getCategory, getPaymentMethod } = useLedger();
  const { deleteSelected, editSelected } = useBulkActions(selection);
  const [openSheetName, setOpenSheetName] = useState<'type' | 'category' | 'method' | null>(null);
  const [categoryType, setCategoryType] = useState<TransactionType>('expense');

  const ids = selection.transactions.map(({ id }) => id);
  const listIdsOfType = (type: TransactionType) =>
    selection.transactions.filter((transaction) => transaction.type === type).map(({ id }) => id);
  const selectedTypes = TRANSACTION_TYPES.filter((type) => listIdsOfType(type).length > 0);
  const closeSheet = () => setOpenSheetName(null);

  function openCategorySheet(type: TransactionType) {
    setCategoryType(type);
    setOpenSheetName('category');
  }

  // A category has one type, so a mixed selection first asks which part to change.
  function startCategoryChange() {
    const [firstType, secondType] = selectedTypes;
    if (firstType && !secondType) openCategorySheet(firstType);
    else setOpenSheetName('type');
  }

  return (
    <View style={tw`flex-row justify-around py-2 rounded-card bg-surface border border-border`}>
      <TileButton
        label={t('common.category')}
        aria-label={t('transactions.selection.changeCategory')}
        icon="pricetag-outline"
        color={colors.accent}
        onPress={startCategoryChange}
      />
      <TileButton
        label={t('transactions.selection.paymentMethod')}
        aria-label={t('transactions.selection.changePaymentMethod')}
        icon="card-outline"
        color={colors.info}
        onPress={() => setOpenSheetName('method')}
      />
      <TileButton
        label={t('common.delete')}
        aria-label={t('transactions.selection.deleteSelected')}
        icon="trash-outline"
        color={colors.danger}
        onPress={() => deleteSelected(ids)}
      />
      <MenuSheet
        isVisible={openSheetName === 'type'}
        title={t('transactions.selection.chooseType')}
        onClose={closeSheet}
        items={selectedTypes.map((type) => ({
          label: t(`transactions.selection.${type}`, { count: listIdsOfType(type).length }),
          description: t(`transactions.selection.unchanged.${type}`),
          icon: type === 'income' ? 'arrow-down-outline' : 'arrow-up-outline',
          onPress: () => openCategorySheet(type),
        }))}
      />
      <CategorySheet
        isVisible={openSheetName === 'category'}
        title={t('transactions.selection.changeCategory')}
        type={categoryType}
        onClose={closeSheet}
        onSelect={(categoryId) =>
          editSelected(
            { ids: listIdsOfType(categoryType), changes: { categoryId } },
            getCategory(categoryId).name,
          )
        }
      />
      <PaymentMethodSheet
        isVisible={openSheetName === 'method'}
        title={t('transactions.selection.changePaymentMethod')}
        onClose={closeSheet}
        onSelect={(paymentMethodId) =>
          editSelected(
            { ids, changes: { paymentMethodId } },
            getPaymentMethod(paymentMethodId).name,
          )
        }
      />
    </View>
  );
}
