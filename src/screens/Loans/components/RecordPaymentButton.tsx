import { useState } from 'react';
import { View } from 'react-native';
import { object } from 'yup';

import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { SwitchField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import type { Installment } from '../../../domain/amortization';
import { createTextSchema } from '../../../domain/fieldSchemas';
import { getInstallmentDate, type LoanSummary } from '../../../domain/loan';
import { validateDate } from '../../../domain/validation';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanPaymentInput } from '../../../services/loanService';
import { useToday } from '../../../store/hooks';
import { useRecordLoanPaymentMutation, useUndoLoanPaymentMutation } from '../../../store/loanApi';
import { useAppTheme } from '../../../theme/appTheme';

const PAYMENT_SCHEMA = object({ paidDate: createTextSchema(validateDate) });

type PaymentValues = Pick<LoanPaymentInput, 'paidDate' | 'shouldCreateExpense'>;

interface PaymentProps {
  summary: LoanSummary;
  installment: Installment;
}

function InstallmentBreakdown({ summary, installment }: PaymentProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatDueDate } = useDates();
  return (
    <Card>
      <View accessible style={tw`items-center gap-0.5`}>
        <Amount amount={installment.amount} variant="display" hasSmallFraction />
        <Text variant="caption" color="textMuted" style={tw`text-center`}>
          {t('loans.payment.installment', {
            number: installment.number,
            total: summary.installmentCount,
            due: formatDueDate(getInstallmentDate(summary.loan, installment.number)),
          })}
        </Text>
      </View>
      <Divider />
      <StatRow>
        <Stat label={t('loans.payment.principal')}>
          <Amount amount={installment.principalAmount} />
        </Stat>
        <Stat label={t('loans.payment.interest')}>
          <Amount amount={installment.interestAmount} />
        </Stat>
        <Stat label={t('loans.payment.owedAfter')}>
          <Amount amount={installment.outstandingAmount} />
        </Stat>
      </StatRow>
    </Card>
  );
}

export function RecordPaymentButton({ summary, installment: nextInstallment }: PaymentProps) {
  const t = useTranslate();
  const today = useToday();
  const { getCategory, getPaymentMethod } = useLedger();
  const [recordLoanPayment] = useRecordLoanPaymentMutation();
  const [undoLoanPayment] = useUndoLoanPaymentMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Fixed when the sheet opens, so that it does not show the following instalment while closing.
  const [installment, setInstallment] = useState(nextInstallment);
  const { loan } = summary;

  function openSheet() {
    setInstallment(nextInstallment);
    setIsSheetVisible(true);
  }

  async function recordPayment(values: PaymentValues) {
    const reference = { loanId: loan.id, installmentNumber: installment.number };
    await recordLoanPayment({ ...reference, ...values }).unwrap();
    const isLast = installment.outstandingAmount === 0;
    return {
      text: t(isLast ? 'loans.payment.recordedLast' : 'loans.payment.recorded'),
      undo: () => undoLoanPayment(reference).unwrap(),
    };
  }

  return (
    <>
      <Button label={t('loans.payment.record')} onPress={openSheet} />
      <FormSheet<PaymentValues>
        isVisible={isSheetVisible}
        title={t('loans.payment.record')}
        saveLabel={t('loans.payment.confirm')}
        initialValues={{ paidDate: today, shouldCreateExpense: true }}
        validationSchema={PAYMENT_SCHEMA}
        onSave={recordPayment}
        onClose={() => setIsSheetVisible(false)}
      >
        <InstallmentBreakdown summary={summary} installment={installment} />
        <DateField name="paidDate" label={t('loans.payment.paidOn')} maxDate={today} />
        <SwitchField
          name="shouldCreateExpense"
          label={t('loans.payment.createExpense')}
          hint={t('loans.payment.expenseDestination', {
            category: getCategory(loan.categoryId).name,
            paymentMethod: getPaymentMethod(loan.paymentMethodId).name,
          })}
        />
      </FormSheet>
    </>
  );
}
