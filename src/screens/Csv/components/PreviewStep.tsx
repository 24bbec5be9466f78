import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { playSuccessHaptic } from '../../../components/haptics';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { Screen } from '../../../components/Screen';
import { isSignSuspect, type ImportPreview } from '../../../domain/csv/importPreview';
import { useTranslate } from '../../../i18n/useTranslate';
import { useImportCsvRowsMutation } from '../../../store/csvApi';
import { useImportSelection } from '../hooks/useImportSelection';
import { EditColumnsButton } from './EditColumnsButton';
import { ImportOptions } from './ImportOptions';
import { ImportTotalsCard } from './ImportTotalsCard';
import { PreviewList } from './PreviewList';
import { ProgressStep } from './ProgressStep';
import { SummaryStep } from './SummaryStep';

interface PreviewStepProps {
  preview: ImportPreview;
  fileName: string;
  onEditColumns: () => void;
  /** Absent once the user has decided what the sign means. */
  onFlipSign?: () => void;
}

/** The preview, then the progress of the import, then its summary. */
export function PreviewStep({ preview, fileName, onEditColumns, onFlipSign }: PreviewStepProps) {
  const t = useTranslate();
  const runAction = useWriteAction();
  const selection = useImportSelection(preview);
  const [importCsvRows, { data: importedIds, isLoading }] = useImportCsvRowsMutation();
  const [progressRatio, setProgressRatio] = useState(0);
  // Leaving would not stop the import, and would lose the summary with its Undo button.
  usePreventRemove(isLoading, () => undefined);

  async function importSelection() {
    const { selectedRows: rows, defaultPaymentMethodId } = selection;
    await importCsvRows({ rows, defaultPaymentMethodId, onProgress: setProgressRatio }).unwrap();
    playSuccessHaptic();
  }

  if (importedIds) return <SummaryStep {...{ importedIds, selection, fileName }} />;
  if (isLoading) return <ProgressStep label={t('csv.import.importing')} ratio={progressRatio} />;

  const count = selection.selectedRows.length;
  return (
    <Screen
      title={t('csv.import.title')}
      navigationButton="close"
      actions={<EditColumnsButton onPress={onEditColumns} />}
      footer={
        <Button
          label={count > 0 ? t('csv.preview.confirm', { count }) : t('csv.preview.nothingToImport')}
          isDisabled={count === 0}
          onPress={() => void runAction(importSelection)}
        />
      }
    >
      <PreviewList selection={selection}>
        <ImportTotalsCard fileName={fileName} summary={selection.summary} />
        {onFlipSign && isSignSuspect(preview.rows) && (
          <Banner
            tone="warning"
            message={t('csv.preview.signWarning')}
            action={{ label: t('csv.columns.flipSign'), onPress: onFlipSign }}
          />
        )}
        <ImportOptions selection={selection} />
      </PreviewList>
    </Screen>
  );
}
