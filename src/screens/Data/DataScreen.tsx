import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import { BackupSection } from '../Backup';
import { CsvSection } from '../Csv';

export function DataScreen() {
  const t = useTranslate();
  return (
    <ScrollScreen title={t('navigation.Data')}>
      <BackupSection />
      <CsvSection />
    </ScrollScreen>
  );
}
