import { object } from 'yup';

import type { LocalDate } from '../../domain/dates';
import { createRequiredSchema, createTextSchema } from '../../domain/fieldSchemas';
import { DEFAULT_PAYMENT_METHOD_ID, type PaymentMethod } from '../../domain/paymentMethod';
import type { Transaction } from '../../domain/transaction';
import { validateNote } from '../../domain/validation';
import type { RootStackParamList } from '../../navigation/routes';

export type FormParams = RootStackParamList['TransactionForm'];
export type FormMode = 'new' | 'edit' | 'duplicate';

/** `KeypadStore` holds the amount and `useReceipts` the receipts. `categoryId` is '' until chosen. */
export type TransactionFormValues = Pick<
  Transaction,
  'type' | 'categoryId' | 'paymentMethodId' | 'date' | 'note'
>;

export const TRANSACTION_FORM_SCHEMA = object({
  categoryId: createRequiredSchema('validation.categoryRequired'),
  note: createTextSchema(validateNote),
});

export function getFormMode({ transactionId, duplicateOfId }: FormParams): FormMode {
  if (transactionId !== undefined) return 'edit';
  return duplicateOfId === undefined ? 'new' : 'duplicate';
}

interface FormDefaults {
  today: LocalDate;
  lastPaymentMethodId: string;
  paymentMethods: readonly PaymentMethod[];
}

export function createInitialValues(
  params: FormParams,
  source: Transaction | null,
  { today, lastPaymentMethodId, paymentMethods }: FormDefaults,
): TransactionFormValues {
  const newDate = params.date ?? today;
  if (source !== null) {
    const { type, categoryId, paymentMethodId, note } = source;
    const date = getFormMode(params) === 'edit' ? source.date : newDate;
    return { type, categoryId, paymentMethodId, date, note };
  }
  const hasLastMethod = paymentMethods.some(({ id }) => id === lastPaymentMethodId);
  return {
    type: params.type ?? 'expense',
    categoryId: '',
    paymentMethodId: hasLastMethod ? lastPaymentMethodId : DEFAULT_PAYMENT_METHOD_ID,
    date: newDate,
    note: '',
  };
}
