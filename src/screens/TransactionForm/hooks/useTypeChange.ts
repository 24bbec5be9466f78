import type { FormikProps } from 'formik';
import { useRef } from 'react';

import type { TransactionType } from '../../../domain/transaction';
import type { TransactionFormValues } from '../formValues';

/** Returns a function that sets the type. Switching back restores that type's chosen category. */
export function useTypeChange({
  values,
  setValues,
}: FormikProps<TransactionFormValues>): (type: TransactionType) => void {
  const otherCategoryIdRef = useRef('');
  return (type) => {
    if (type === values.type) return;
    void setValues({ ...values, type, categoryId: otherCategoryIdRef.current });
    otherCategoryIdRef.current = values.categoryId;
  };
}
