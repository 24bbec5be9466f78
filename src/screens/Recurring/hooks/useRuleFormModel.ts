import { useState } from 'react';
import { object, string } from 'yup';

import { useAmountText } from '../../../components/hooks/useMoney';
import type { LocalDate } from '../../../domain/dates';
import {
  createAmountSchema,
  createRequiredSchema,
  createTextSchema,
} from '../../../domain/fieldSchemas';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';
import {
  validateEndDate,
  validateNextRunDate,
  type RecurringRule,
  type RecurringRuleInput,
} from '../../../domain/recurringRule';
import { validateNote } from '../../../domain/validation';
import { useToday } from '../../../store/hooks';

export interface RuleValues extends Omit<RecurringRuleInput, 'amount' | 'endDate'> {
  amountText: string;
  /** '' for no end date. */
  endDate: LocalDate;
}

/** The initial values and schema of the form for `rule`, and the conversion of its values. */
export function useRuleFormModel(rule: RecurringRule | null) {
  const today = useToday();
  const { decimalCount, formatAmountText, tryParseAmountText } = useAmountText();
  const [initialValues] = useState<RuleValues>({
    type: rule?.type ?? 'expense',
    amountText: formatAmountText(rule?.amount),
    note: rule?.note ?? '',
    categoryId: rule?.categoryId ?? '',
    paymentMethodId: rule?.paymentMethodId ?? DEFAULT_PAYMENT_METHOD_ID,
    frequency: rule?.frequency ?? 'monthly',
    nextRunDate: rule?.nextRunDate ?? today,
    endDate: rule?.endDate ?? '',
  });

  // A run at midnight or on resume can advance the rule while the form is open.
  const resolveNextRunDate = (date: LocalDate) =>
    rule && date === initialValues.nextRunDate ? rule.nextRunDate : date;

  /** An invalid `amountText` becomes 0. Only the date preview passes unvalidated values. */
  function toInput({
    amountText,
    nextRunDate,
    endDate,
    ...values
  }: RuleValues): RecurringRuleInput {
    return {
      ...values,
      amount: tryParseAmountText(amountText) ?? 0,
      nextRunDate: resolveNextRunDate(nextRunDate),
      endDate: endDate || null,
    };
  }

  const validationSchema = object({
    amountText: createAmountSchema(decimalCount),
    note: createTextSchema(validateNote),
    categoryId: createRequiredSchema('validation.categoryRequired'),
    nextRunDate: createTextSchema((date) =>
      validateNextRunDate(resolveNextRunDate(date), rule, today),
    ),
    endDate: string().when('nextRunDate', ([nextRunDate]) =>
      createTextSchema((endDate) =>
        validateEndDate(
          { endDate: endDate || null, nextRunDate: resolveNextRunDate(nextRunDate) },
          rule,
        ),
      ),
    ),
  });

  return { initialValues, validationSchema, toInput };
}
