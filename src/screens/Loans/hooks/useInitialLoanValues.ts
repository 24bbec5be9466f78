import { useState } from 'react';

import { useAmountText, useMoney } from '../../../components/hooks/useMoney';
import { suggestInstallmentAmount } from '../../../domain/amortization';
import { LOAN_CATEGORY_ID } from '../../../domain/category';
import type { LoanSummary } from '../../../domain/loan';
import { formatRate, type LoanFormValues } from '../../../domain/loanForm';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';
import { useToday } from '../../../store/hooks';

const BLANK_VALUES = {
  name: '',
  principal: '',
  rate: '',
  monthCount: '',
  installment: '',
  isInstallmentOverridden: false,
  paidCount: '',
  categoryId: LOAN_CATEGORY_ID,
  paymentMethodId: DEFAULT_PAYMENT_METHOD_ID,
  isCountedInNetWorth: true,
};

/** The form's values for the loan of `summary`, or for a new loan. Computed once. */
export function useInitialLoanValues(summary?: LoanSummary): LoanFormValues {
  const today = useToday();
  const { decimalSeparator } = useMoney();
  const { formatAmountText } = useAmountText();
  const [initialValues] = useState((): LoanFormValues => {
    if (summary === undefined) return { ...BLANK_VALUES, startDate: today };
    const { loan } = summary;
    return {
      name: loan.name,
      principal: formatAmountText(loan.principalAmount),
      rate: formatRate(loan.annualRatePercent, decimalSeparator),
      monthCount: String(loan.monthCount),
      installment: formatAmountText(loan.installmentAmount),
      isInstallmentOverridden: loan.installmentAmount !== suggestInstallmentAmount(loan),
      startDate: loan.startDate,
      paidCount: String(summary.paidCount),
      categoryId: loan.categoryId,
      paymentMethodId: loan.paymentMethodId,
      isCountedInNetWorth: loan.isCountedInNetWorth,
    };
  });
  return initialValues;
}
