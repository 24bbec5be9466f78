import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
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
        <ListRow
          aria-label={t('csv.export.title')}
          title={t('csv.export.title')}
          subtitle={t('csv.export.description')}
          isSubtitleMultiline
          leading={<IconTile name="share-outline" color={colors.accent} />}
          hasChevron
          onPress={() => exportCsv({})}
        />
        <ListRow
          aria-label={t('csv.import.title')}
          title={t('csv.import.title')}
          subtitle={t('csv.import.description')}
          isSubtitleMultiline
          leading={<IconTile name="download-outline" color={colors.info} />}
          hasChevron
          onPress={startCsvImport}
        />
      </ListCard>
      {exportSheet}
    </>
  );
}
