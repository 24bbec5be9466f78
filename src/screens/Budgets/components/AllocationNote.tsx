import { useFormikContext } from 'formik';

import { Banner } from '../../../components/Banner';
import { useAmountText, useMoney } from '../../../components/hooks/useMoney';
import type { BudgetFormValues } from '../../../domain/budgetForm';
import { sumAmounts } from '../../../domain/money';
import { useTranslate } from '../../../i18n/useTranslate';

/** Compares the category limits with the total. Always shown, so typing barely shifts the fields. */
export function AllocationNote() {
  const t = useTranslate();
  const money = useMoney();
  const { tryParseAmountText } = useAmountText();
  const { values } = useFormikContext<BudgetFormValues>();
  const totalLimit = tryParseAmountText(values.totalLimit);
  const allocatedAmount = sumAmounts(values.limitTexts, (text) => tryParseAmountText(text) ?? 0);
  if (totalLimit === undefined || allocatedAmount === 0) {
    return <Banner tone="neutral" message={t('budgets.form.categoryHint')} />;
  }

  const amountTexts = {
    allocated: money.format(allocatedAmount),
    difference: money.format(Math.abs(totalLimit - allocatedAmount)),
  };
  return allocatedAmount > totalLimit ? (
    <Banner tone="warning" message={t('budgets.form.overAllocated', amountTexts)} />
  ) : (
    <Banner tone="neutral" message={t('budgets.form.allocated', amountTexts)} />
  );
}
