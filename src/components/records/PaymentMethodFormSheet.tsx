import { object } from 'yup';

import { createTextSchema } from '../../domain/fieldSchemas';
import { validateUniqueName } from '../../domain/namedRecords';
import type { PaymentMethod } from '../../domain/paymentMethod';
import { useTranslate } from '../../i18n/useTranslate';
import {
  useCreatePaymentMethodMutation,
  useRenamePaymentMethodMutation,
} from '../../store/categoryApi';
import { Button } from '../Button';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { useLedger } from '../hooks/useLedger';
import type { RecordFormSheetProps } from './CategoryFormSheet';

interface PaymentMethodFormSheetProps extends RecordFormSheetProps {
  /** The payment method to rename. Without it the sheet creates one. */
  paymentMethod?: PaymentMethod;
}

export function PaymentMethodFormSheet({
  paymentMethod,
  onCreated,
  onDelete,
  ...sheetProps
}: PaymentMethodFormSheetProps) {
  const t = useTranslate();
  const { paymentMethods } = useLedger();
  const [createPaymentMethod] = useCreatePaymentMethodMutation();
  const [renamePaymentMethod] = useRenamePaymentMethodMutation();

  async function savePaymentMethod(values: { name: string }) {
    if (paymentMethod) {
      await renamePaymentMethod({ id: paymentMethod.id, name: values.name }).unwrap();
      return { text: t('categories.saved', { name: values.name.trim() }) };
    }
    const { id, name } = await createPaymentMethod(values.name).unwrap();
    return onCreated ? onCreated(id) : { text: t('categories.added', { name }) };
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t(paymentMethod ? 'categories.paymentMethod.edit' : 'categories.paymentMethod.new')}
      saveLabel={t('categories.paymentMethod.save')}
      initialValues={{ name: paymentMethod?.name ?? '' }}
      validationSchema={object({
        name: createTextSchema((name) =>
          validateUniqueName(name, paymentMethods, paymentMethod?.id),
        ),
      })}
      onSave={savePaymentMethod}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('categories.paymentMethod.placeholder')}
        hint={paymentMethod?.isBuiltIn ? t('categories.builtInNotDeletable') : undefined}
      />
      {onDelete && paymentMethod?.isBuiltIn === false && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          isCompact
          label={t('categories.paymentMethod.delete')}
          onPress={onDelete}
        />
      )}
    </FormSheet>
  );
}
