import { object, string } from 'yup';

import { Amount } from '../../../components/Amount';
import { ListCard } from '../../../components/Card';
import { SwitchField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { useFormField } from '../../../components/forms/FieldFrame';
import { FormSheet } from '../../../components/forms/FormSheet';
import { AmountField } from '../../../components/forms/TextField';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useAmountText } from '../../../components/hooks/useMoney';
import { ListRow } from '../../../components/ListRow';
import { createAmountSchema, createTextSchema } from '../../../domain/fieldSchemas';
import { getOccurrenceAfter } from '../../../domain/schedule';
import {
  createSubscriptionExpense,
  getSubscriptionSchedule,
  validatePaidDate,
  type Subscription,
} from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import {
  useMarkSubscriptionPaidMutation,
  useUndoSubscriptionPaymentMutation,
} from '../../../store/subscriptionApi';
import { useBudgetWarning } from '../../Budgets';
import { SubscriptionTile } from './SubscriptionTile';

interface PaymentValues {
  paidDate: string;
  shouldCreateExpense: boolean;
  amountText: string;
}

export interface MarkPaidSheetProps {
  subscription: Subscription;
  isVisible: boolean;
  onClose: () => void;
}

function PaymentFields({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const today = useToday();
  const { formatDueDate, formatShortDate } = useDates();
  const { getCategory, getPaymentMethod } = useLedger();
  const { value: shouldCreateExpense } = useFormField<boolean>('shouldCreateExpense');
  const { name, amount, nextDueDate, categoryId, paymentMethodId } = subscription;
  const followingDate = getOccurrenceAfter(getSubscriptionSchedule(subscription), nextDueDate);
  return (
    <>
      <ListCard>
        <ListRow
          title={name}
          subtitle={formatDueDate(nextDueDate)}
          isSubtitleMultiline
          leading={<SubscriptionTile subscription={subscription} />}
          trailing={<Amount amount={amount} />}
        />
      </ListCard>
      <DateField
        name="paidDate"
        label={t('subscriptions.payment.paidOn')}
        hint={t('subscriptions.payment.nextDueHint', { date: formatShortDate(followingDate) })}
        maxDate={today}
      />
      <SwitchField
        name="shouldCreateExpense"
        label={t('subscriptions.payment.addExpense')}
        hint={`${getCategory(categoryId).name} · ${getPaymentMethod(paymentMethodId).name}`}
      />
      {shouldCreateExpense && <AmountField name="amountText" label={t('common.amount')} />}
    </>
  );
}

export function MarkPaidSheet({ subscription, ...sheetProps }: MarkPaidSheetProps) {
  const t = useTranslate();
  const today = useToday();
  const { formatShortDate } = useDates();
  const { decimalCount, formatAmountText, parseAmountText } = useAmountText();
  const getBudgetWarning = useBudgetWarning();
  const [markPaid] = useMarkSubscriptionPaidMutation();
  const [undoPayment] = useUndoSubscriptionPaymentMutation();

  async function savePayment({ paidDate, shouldCreateExpense, amountText }: PaymentValues) {
    const expenseAmount = shouldCreateExpense ? parseAmountText(amountText) : null;
    const payment = await markPaid({
      subscriptionId: subscription.id,
      dueDate: subscription.nextDueDate,
      paidDate,
      expenseAmount,
    }).unwrap();
    const date = formatShortDate(payment.nextDueDate);
    const doneText = t('subscriptions.payment.done', { name: subscription.name, date });
    const warningText =
      expenseAmount === null
        ? null
        : await getBudgetWarning(
            createSubscriptionExpense(subscription, expenseAmount, paidDate),
            null,
          );
    return {
      text: warningText === null ? doneText : `${doneText} ${warningText}`,
      isWarning: warningText !== null,
      undo: () => undoPayment(payment).unwrap(),
    };
  }

  return (
    <FormSheet<PaymentValues>
      {...sheetProps}
      title={t('subscriptions.payment.markPaid')}
      saveLabel={t('subscriptions.payment.confirm')}
      initialValues={{
        paidDate: today,
        shouldCreateExpense: subscription.shouldCreateExpense,
        amountText: formatAmountText(subscription.amount),
      }}
      validationSchema={object({
        paidDate: createTextSchema((date) => validatePaidDate(date, today)),
        amountText: string().when('shouldCreateExpense', {
          is: true,
          then: () => createAmountSchema(decimalCount),
        }),
      })}
      onSave={savePayment}
    >
      <PaymentFields subscription={subscription} />
    </FormSheet>
  );
}
