import { useNavigation } from '@react-navigation/native';

import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { MenuButton } from '../../../components/overlays/MenuButton';
import type { MenuItem } from '../../../components/overlays/MenuSheet';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanDetail } from '../../../services/loanService';
import { useDeleteLoanMutation, useUndoLoanPaymentMutation } from '../../../store/loanApi';

export function LoanMenuButton({ detail: { loan, paidCount, payments } }: { detail: LoanDetail }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const [deleteLoan] = useDeleteLoanMutation();
  const [undoLoanPayment] = useUndoLoanPaymentMutation();
  const loanId = loan.id;
  const expensePayments = payments.filter((payment) => payment.transactionId !== null);

  async function undoLastPayment() {
    const hasExpense = expensePayments.some((payment) => payment.installmentNumber === paidCount);
    const isConfirmed = await confirm({
      title: t('loans.payment.undoTitle'),
      message: t(`loans.payment.${hasExpense ? 'undoMessageWithExpense' : 'undoMessage'}`, {
        number: paidCount,
      }),
      confirmLabel: t('loans.payment.undoConfirm'),
      icon: 'arrow-undo-outline',
    });
    if (!isConfirmed) return;
    await undoLoanPayment({ loanId, installmentNumber: paidCount }).unwrap();
    return { text: t('loans.payment.undone') };
  }

  const confirmAndDelete = () =>
    confirmDelete({
      title: t('loans.delete.title', { name: loan.name }),
      message: t('loans.delete.message'),
      deleteRecord: () => deleteLoan(loanId).unwrap(),
      onDeleted: navigation.goBack,
      successMessage: { text: t('loans.delete.done') },
    });

  const items: (MenuItem | false)[] = [
    {
      label: t('loans.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('LoanForm', { loanId }),
    },
    expensePayments.length > 0 && {
      label: t('loans.viewExpenses'),
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('TransactionSearch', { filter: { loanId } }),
    },
    paidCount > 0 && {
      label: t('loans.payment.undo'),
      icon: 'arrow-undo-outline',
      onPress: () => runWrite(undoLastPayment),
    },
    {
      label: t('loans.delete.label'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runWrite(confirmAndDelete),
    },
  ];

  return <MenuButton title={loan.name} items={items} />;
}
