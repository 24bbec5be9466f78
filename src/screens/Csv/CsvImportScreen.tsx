import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { readPickedCsvFile } from '../../services/csvImportService';
import { HiddenAmountsGate } from './components/HiddenAmountsGate';
import { ImportFlow } from './components/ImportFlow';
import { ProgressStep } from './components/ProgressStep';
import { RefusalStep } from './components/RefusalStep';
import { useBackgroundTask } from './hooks/useBackgroundTask';

export function CsvImportScreen({ route: { params } }: RootScreenProps<'CsvImport'>) {
  const t = useTranslate();
  const { result: table, error } = useBackgroundTask(readPickedCsvFile, params.document);

  if (error) return <RefusalStep error={error} />;
  if (!table) return <ProgressStep label={t('csv.import.reading')} ratio={0} />;
  return (
    <HiddenAmountsGate>
      <ImportFlow table={table} fileName={params.document.name} />
    </HiddenAmountsGate>
  );
}
