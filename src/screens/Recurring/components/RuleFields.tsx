import { useFormikContext } from 'formik';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { CategoryField, PaymentMethodField } from '../../../components/forms/RecordFields';
import { AmountField, TextField } from '../../../components/forms/TextField';
import { useDates } from '../../../components/hooks/useDates';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { isValidLocalDate } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits';
import {
  applyRuleInput,
  getEarliestRunDate,
  listPendingDates,
  RECURRING_FREQUENCIES,
  type RecurringRule,
  type RecurringRuleInput,
} from '../../../domain/recurringRule';
import { TRANSACTION_TYPES, type TransactionType } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import type { RuleValues } from '../hooks/useRuleFormModel';

const PREVIEW_DATE_COUNT = 3;

interface RuleFieldsProps {
  /** Null for a new rule. */
  rule: RecurringRule | null;
  toInput: (values: RuleValues) => RecurringRuleInput;
}

export function RuleFields({ rule, toInput }: RuleFieldsProps) {
  const t = useTranslate();
  const today = useToday();
  const { formatShortDate } = useDates();
  const { values, setValues } = useFormikContext<RuleValues>();

  function changeType(type: TransactionType) {
    // A category belongs to one type.
    if (type !== values.type) void setValues({ ...values, type, categoryId: '' });
  }

  function describeFollowingDates(): string | undefined {
    if (!isValidLocalDate(values.nextRunDate)) return undefined;
    const draft = applyRuleInput(rule, toInput(values));
    const dates = listPendingDates(draft, LIMITS.maxDate, PREVIEW_DATE_COUNT + 1).slice(1);
    if (dates.length === 0) return undefined;
    return t('recurring.form.preview', { dates: dates.map(formatShortDate).join(' · ') });
  }

  return (
    <>
      <SegmentedControl
        choices={TRANSACTION_TYPES.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={values.type}
        onChange={changeType}
      />
      <AmountField name="amountText" label={t('common.amount')} />
      <TextField
        name="note"
        label={t('common.note')}
        placeholder={t('recurring.form.notePlaceholder')}
      />
      <CategoryField type={values.type} />
      <PaymentMethodField />
      <ChoiceField
        name="frequency"
        label={t('recurring.form.frequency')}
        choices={RECURRING_FREQUENCIES.map((value) => ({
          value,
          label: t(`recurring.frequencies.${value}`),
        }))}
      />
      <DateField
        name="nextRunDate"
        label={t(rule?.lastRunDate ? 'recurring.form.nextDate' : 'recurring.form.startDate')}
        hint={describeFollowingDates()}
        minDate={getEarliestRunDate(rule, today)}
      />
      <DateField
        name="endDate"
        label={t('recurring.form.endDate')}
        emptyText={t('recurring.form.noEndDate')}
      />
    </>
  );
}
