import { useMemo, useState } from 'react';

import { summarizeRows, type ImportPreview } from '../../../domain/csv/importPreview';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';

/** The rows that will be imported, given the user's choices on the preview. */
export function useImportSelection({ rows, invalidRows }: ImportPreview) {
  const [areDuplicatesIncluded, setAreDuplicatesIncluded] = useState(false);
  const [defaultPaymentMethodId, setDefaultPaymentMethodId] = useState(DEFAULT_PAYMENT_METHOD_ID);
  const newRows = useMemo(() => rows.filter(({ isDuplicate }) => !isDuplicate), [rows]);
  const duplicateRows = useMemo(() => rows.filter(({ isDuplicate }) => isDuplicate), [rows]);
  const selectedRows = areDuplicatesIncluded ? rows : newRows;
  const summary = useMemo(() => summarizeRows(selectedRows), [selectedRows]);
  return {
    newRows,
    duplicateRows,
    invalidRows,
    selectedRows,
    summary,
    areDuplicatesIncluded,
    setAreDuplicatesIncluded,
    defaultPaymentMethodId,
    setDefaultPaymentMethodId,
  };
}

export type ImportSelection = ReturnType<typeof useImportSelection>;
