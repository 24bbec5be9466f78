import { useState } from 'react';

import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { useLedger } from '../hooks/useLedger';
import { Icon } from '../Icon';
import { CategorySheet } from '../records/CategorySheet';
import { CategoryTile } from '../records/CategoryTile';
import { getPaymentMethodIcon, PaymentMethodSheet } from '../records/PaymentMethodSheet';
import { FieldFrame, useFormField } from './FieldFrame';
import { SelectBox } from './SelectBox';

/** Edits the Formik field `categoryId`, which is '' until a category is chosen. */
export function CategoryField({ type }: { type: TransactionType }) {
  const t = useTranslate();
  const { getCategory } = useLedger();
  const { value, errorMessage, setValue } = useFormField<string>('categoryId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const category = value === '' ? null : getCategory(value);
  return (
    <FieldFrame label={t('common.category')} errorMessage={errorMessage}>
      <SelectBox
        label={t('common.category')}
        valueText={category?.name ?? null}
        leading={category && <CategoryTile category={category} size={28} />}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <CategorySheet
        isVisible={isSheetVisible}
        type={type}
        selectedId={value}
        onSelect={setValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldFrame>
  );
}

/** Edits the Formik field `paymentMethodId`. */
export function PaymentMethodField() {
  const t = useTranslate();
  const { getPaymentMethod } = useLedger();
  const { value, setValue } = useFormField<string>('paymentMethodId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <FieldFrame label={t('common.paymentMethod')}>
      <SelectBox
        label={t('common.paymentMethod')}
        valueText={getPaymentMethod(value).name}
        leading={<Icon name={getPaymentMethodIcon(value)} size={18} color="textMuted" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <PaymentMethodSheet
        isVisible={isSheetVisible}
        selectedId={value}
        onSelect={setValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldFrame>
  );
}
