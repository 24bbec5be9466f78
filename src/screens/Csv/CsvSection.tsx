import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { useCsvExport } from './hooks/useCsvExport';
import { useStartCsvImport } from './hooks/useStartCsvImport';

export function CsvSection() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { exportCsv, exportSheet } = useCsvExport();
  const startCsvImport = useStartCsvImport();
  return (
    <>
      <SectionLabel title={t('csv.sectionTitle')} />
      <ListCard>
        <ActionRow
          title={t('csv.export.title')}
          description={t('csv.export.description')}
          icon="share-outline"
          iconColor={colors.accent}
          onPress={() => exportCsv({})}
        />
        <ActionRow
          title={t('csv.import.title')}
          description={t('csv.import.description')}
          icon="download-outline"
          iconColor={colors.info}
          onPress={startCsvImport}
        />
      </ListCard>
      {exportSheet}
    </>
  );
}
