import { useFormikContext } from 'formik';

import { useAmountText } from '../../../components/hooks/useMoney';
import { calculateAmortizationSchedule } from '../../../domain/amortization';
import { parseLoanTerms, type LoanFormValues } from '../../../domain/loanForm';

/** The terms typed into the loan form and their schedule. Null and empty while any is invalid. */
export function useFormTerms() {
  const { values } = useFormikContext<LoanFormValues>();
  const terms = parseLoanTerms(values, useAmountText().decimalCount);
  const installments = terms === null ? [] : calculateAmortizationSchedule(terms);
  return { terms, installments, startDate: values.startDate };
}
