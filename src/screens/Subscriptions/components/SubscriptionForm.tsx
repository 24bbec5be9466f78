import { useFormikContext } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { ChoiceField, SwitchField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { CategoryField, PaymentMethodField } from '../../../components/forms/RecordFields';
import { AmountField, TextField } from '../../../components/forms/TextField';
import { useAmountText, useMoney } from '../../../components/hooks/useMoney';
import { SUBSCRIPTION_CATEGORY_ID } from '../../../domain/category';
import {
  createAmountSchema,
  createIntegerSchema,
  createTextSchema,
} from '../../../domain/fieldSchemas';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';
import {
  calculateSubscriptionCost,
  DEFAULT_REMINDER_DAYS,
  MAX_REMINDER_DAYS,
  SUBSCRIPTION_CYCLES,
  type Subscription,
  type SubscriptionInput,
} from '../../../domain/subscription';
import { validateDate, validateName } from '../../../domain/validation';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useSaveSubscriptionMutation } from '../../../store/subscriptionApi';

interface SubscriptionValues extends Omit<SubscriptionInput, 'amount' | 'reminderDays'> {
  amountText: string;
  reminderDaysText: string;
}

function createSubscriptionSchema(decimalCount: number) {
  return object({
    name: createTextSchema(validateName),
    amountText: createAmountSchema(decimalCount),
    nextDueDate: createTextSchema(validateDate),
    reminderDaysText: createIntegerSchema(
      0,
      MAX_REMINDER_DAYS,
      'subscriptions.errors.reminderDays',
    ),
  });
}

function CycleField() {
  const t = useTranslate();
  const money = useMoney();
  const { cycle, amountText } = useFormikContext<SubscriptionValues>().values;
  const amount = useAmountText().tryParseAmountText(amountText);
  const cost = amount ? calculateSubscriptionCost([{ amount, cycle, isActive: true }]) : undefined;
  return (
    <ChoiceField
      name="cycle"
      label={t('subscriptions.form.cycle')}
      choices={SUBSCRIPTION_CYCLES.map((value) => ({
        value,
        label: t(`subscriptions.cycles.${value}`),
      }))}
      hint={
        cost &&
        t('subscriptions.form.cost', {
          monthly: money.format(cost.monthly),
          yearly: money.format(cost.yearly),
        })
      }
    />
  );
}

function useInitialValues(subscription: Subscription | undefined): SubscriptionValues {
  const today = useToday();
  const { formatAmountText } = useAmountText();
  const [initialValues] = useState<SubscriptionValues>({
    name: subscription?.name ?? '',
    amountText: formatAmountText(subscription?.amount),
    cycle: subscription?.cycle ?? 'monthly',
    nextDueDate: subscription?.nextDueDate ?? today,
    reminderDaysText: String(subscription?.reminderDays ?? DEFAULT_REMINDER_DAYS),
    categoryId: subscription?.categoryId ?? SUBSCRIPTION_CATEGORY_ID,
    paymentMethodId: subscription?.paymentMethodId ?? DEFAULT_PAYMENT_METHOD_ID,
    shouldCreateExpense: subscription?.shouldCreateExpense ?? true,
  });
  return initialValues;
}

/** Edits `subscription`, or creates one when it is absent. */
export function SubscriptionForm({ subscription }: { subscription?: Subscription }) {
  const t = useTranslate();
  const { decimalCount, parseAmountText } = useAmountText();
  const initialValues = useInitialValues(subscription);
  const [saveSubscription] = useSaveSubscriptionMutation();

  async function saveValues({ amountText, reminderDaysText, ...values }: SubscriptionValues) {
    // A payment made from a reminder can advance the due date while this form is open.
    const isDateUnchanged = subscription && values.nextDueDate === initialValues.nextDueDate;
    const input = {
      ...values,
      amount: parseAmountText(amountText),
      reminderDays: Number(reminderDaysText),
      nextDueDate: isDateUnchanged ? subscription.nextDueDate : values.nextDueDate,
    };
    await saveSubscription({ id: subscription?.id, input }).unwrap();
    return { text: t('subscriptions.form.saved') };
  }

  return (
    <FormScreen
      title={t(subscription ? 'subscriptions.form.editTitle' : 'subscriptions.form.newTitle')}
      saveLabel={t('subscriptions.form.save')}
      initialValues={initialValues}
      validationSchema={createSubscriptionSchema(decimalCount)}
      onSave={saveValues}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('subscriptions.form.namePlaceholder')}
      />
      <AmountField name="amountText" label={t('common.amount')} />
      <CycleField />
      <DateField name="nextDueDate" label={t('subscriptions.form.nextDueDate')} />
      <TextField
        name="reminderDaysText"
        label={t('subscriptions.form.reminderDays')}
        unit={t('subscriptions.form.reminderUnit')}
        hint={t('subscriptions.form.reminderHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <CategoryField type="expense" />
      <PaymentMethodField />
      <SwitchField
        name="shouldCreateExpense"
        label={t('subscriptions.form.createExpense')}
        hint={t('subscriptions.form.createExpenseHint')}
      />
    </FormScreen>
  );
}
