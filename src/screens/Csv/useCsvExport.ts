import type { ReactNode } from 'react';

import type { TransactionFilter } from '../../domain/transaction';

interface CsvExport {
  exportCsv: (filter: TransactionFilter) => void;
  /** Shows progress and the exported parts. The caller must render it. */
  exportSheet: ReactNode;
}

export function useCsvExport(): CsvExport {
  return { exportCsv: () => undefined, exportSheet: null };
}
