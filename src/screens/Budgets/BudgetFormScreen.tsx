import { useMemo } from 'react';

import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { AmountField } from '../../components/forms/TextField';
import { useDates } from '../../components/hooks/useDates';
import { useLedger } from '../../components/hooks/useLedger';
import { useAmountText, useMoney } from '../../components/hooks/useMoney';
import {
  createBudgetSchema,
  listLimitOptions,
  type BudgetFormValues,
} from '../../domain/budgetForm';
import type { Month } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import type { BudgetFormData } from '../../services/budgetService';
import { useGetBudgetFormDataQuery, useSaveBudgetMutation } from '../../store/budgetApi';
import { AllocationNote } from './components/AllocationNote';
import { CategoryLimitFields } from './components/CategoryLimitFields';

interface BudgetFormProps extends BudgetFormData {
  title: string;
  month: Month;
}

function BudgetForm({ title, month, budget, averages }: BudgetFormProps) {
  const t = useTranslate();
  const money = useMoney();
  const { categories } = useLedger();
  const { decimalCount, formatAmountText, parseAmountText, tryParseAmountText } = useAmountText();
  const [saveBudget] = useSaveBudgetMutation();
  const options = useMemo(
    () => listLimitOptions(categories, budget, averages?.categories ?? []),
    [averages, budget, categories],
  );

  async function saveValues({ totalLimit, limitTexts }: BudgetFormValues) {
    const categoryLimits = options.flatMap(({ index, category }) => {
      const limit = tryParseAmountText(limitTexts[index] ?? '');
      return limit === undefined ? [] : [{ categoryId: category.id, limit }];
    });
    await saveBudget({ month, totalLimit: parseAmountText(totalLimit), categoryLimits }).unwrap();
    return { text: t('budgets.form.saved') };
  }

  const averageHint =
    averages &&
    t('budgets.form.averageHint', {
      count: averages.monthCount,
      amount: money.format(averages.total),
    });

  return (
    <FormScreen
      title={title}
      saveLabel={t('budgets.form.save')}
      initialValues={{
        totalLimit: formatAmountText(budget?.totalLimit),
        limitTexts: options.map(({ storedLimit }) => formatAmountText(storedLimit)),
      }}
      validationSchema={createBudgetSchema(decimalCount)}
      onSave={saveValues}
    >
      <AmountField
        name="totalLimit"
        label={t('budgets.form.totalLimit')}
        hint={averageHint ?? t('budgets.form.totalHint')}
      />
      <AllocationNote />
      <CategoryLimitFields options={options} />
    </FormScreen>
  );
}

export function BudgetFormScreen({ route }: RootScreenProps<'BudgetForm'>) {
  const t = useTranslate();
  const { month } = route.params;
  const title = t('budgets.monthBudget', { month: useDates().formatMonth(month) });
  const query = useGetBudgetFormDataQuery(month);
  return (
    <FormLoader title={title} query={query}>
      {(formData) => <BudgetForm title={title} month={month} {...formData} />}
    </FormLoader>
  );
}
