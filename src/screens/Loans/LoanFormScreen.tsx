import { useMemo } from 'react';

import { SwitchField } from '../../components/forms/ChoiceField';
import { FieldRow } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { CategoryField, PaymentMethodField } from '../../components/forms/RecordFields';
import { AmountField, TextField } from '../../components/forms/TextField';
import { useAmountText } from '../../components/hooks/useMoney';
import type { LoanSummary } from '../../domain/loan';
import { createLoanSchema, toLoanInput, type LoanFormValues } from '../../domain/loanForm';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useSaveLoanMutation } from '../../store/loanApi';
import { InstallmentField } from './components/InstallmentField';
import { LoanPreviewCard } from './components/LoanPreviewCard';
import { LoanQueryScreen } from './components/LoanQueryScreen';
import { PaidCountField, StartDateField } from './components/RepaymentFields';
import { useInitialLoanValues } from './hooks/useInitialLoanValues';

function LoanForm({ summary }: { summary?: LoanSummary }) {
  const t = useTranslate();
  const { decimalCount } = useAmountText();
  const [saveLoan] = useSaveLoanMutation();
  const initialValues = useInitialLoanValues(summary);
  const validationSchema = useMemo(() => createLoanSchema(decimalCount), [decimalCount]);

  async function saveValues(values: LoanFormValues) {
    await saveLoan({ id: summary?.loan.id, input: toLoanInput(values, decimalCount) }).unwrap();
    return { text: t('loans.form.saved') };
  }

  return (
    <FormScreen
      title={t(summary ? 'loans.edit' : 'loans.form.newTitle')}
      saveLabel={t('loans.form.save')}
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSave={saveValues}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('loans.form.namePlaceholder')}
      />
      <AmountField name="principal" label={t('loans.form.principal')} />
      <FieldRow>
        <TextField name="rate" label={t('loans.form.rate')} unit="%" inputMode="decimal" />
        <TextField
          name="monthCount"
          label={t('loans.form.duration')}
          unit={t('loans.form.months')}
          inputMode="numeric"
        />
      </FieldRow>
      <InstallmentField />
      <LoanPreviewCard />
      <StartDateField />
      <PaidCountField />
      <CategoryField type="expense" />
      <PaymentMethodField />
      <SwitchField
        name="isCountedInNetWorth"
        label={t('loans.form.countInNetWorth')}
        hint={t('loans.form.countInNetWorthHint')}
      />
    </FormScreen>
  );
}

export function LoanFormScreen({ route }: RootScreenProps<'LoanForm'>) {
  const { loanId } = route.params;
  if (loanId === undefined) return <LoanForm />;
  return (
    <LoanQueryScreen loanId={loanId}>{(detail) => <LoanForm summary={detail} />}</LoanQueryScreen>
  );
}
