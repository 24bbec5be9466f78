import { useFormikContext } from 'formik';
import { useRef } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { TRANSACTION_TYPES, type TransactionType } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TransactionFormValues } from '../formValues';

export function TypeTabs() {
  const t = useTranslate();
  const { values, setValues } = useFormikContext<TransactionFormValues>();
  // Switching back restores the category that was chosen for that type.
  const otherCategoryIdRef = useRef('');

  function changeType(type: TransactionType) {
    if (type === values.type) return;
    void setValues({ ...values, type, categoryId: otherCategoryIdRef.current });
    otherCategoryIdRef.current = values.categoryId;
  }

  return (
    <SegmentedControl
      choices={TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`common.${type}`) }))}
      value={values.type}
      onChange={changeType}
    />
  );
}
