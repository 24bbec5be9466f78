import { useState, type ReactNode } from 'react';

import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { CSV_MIME_TYPE } from '../../../domain/csv/csvWriter';
import type { TransactionFilter } from '../../../domain/transaction';
import { exportCsvFiles, type ExportedFile } from '../../../services/csvExportService';
import { useServiceContext } from '../../../store/hooks';
import { ExportSheet } from '../components/ExportSheet';

interface CsvExport {
  exportCsv: (filter: TransactionFilter) => void;
  /** Shows progress and the exported parts. The caller must render it. */
  exportSheet: ReactNode;
}

/** A single file goes straight to the share sheet. Several parts are listed in `exportSheet`. */
export function useCsvExport(): CsvExport {
  const context = useServiceContext();
  const runAction = useWriteAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [progressRatio, setProgressRatio] = useState(0);
  const [parts, setParts] = useState<ExportedFile[] | null>(null);

  function showProgress(ratio: number) {
    setProgressRatio(ratio);
    // Progress advances part by part, so a single file opens no sheet.
    if (ratio > 0) setIsSheetVisible(true);
  }

  async function exportAndShare(filter: TransactionFilter) {
    setParts(null);
    const files = await exportCsvFiles(context, filter, showProgress).catch((error: unknown) => {
      setIsSheetVisible(false);
      throw error;
    });
    const [file] = files;
    if (file && files.length === 1) return context.fileSharer.shareFile(file.uri, CSV_MIME_TYPE);
    setParts(files);
    setIsSheetVisible(true);
  }

  return {
    exportCsv: (filter) => void runAction(() => exportAndShare(filter)),
    exportSheet: (
      <ExportSheet
        isVisible={isSheetVisible}
        progressRatio={progressRatio}
        parts={parts}
        onClose={() => setIsSheetVisible(false)}
      />
    ),
  };
}
