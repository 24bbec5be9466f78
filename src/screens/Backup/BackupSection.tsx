import { Banner } from '../../components/Banner';
import { useTranslate } from '../../i18n/useTranslate';
import { useServiceContext } from '../../store/hooks';
import { BackupFileSection } from './components/BackupFileSection';
import { DriveSection } from './components/DriveSection';
import { useRestore } from './hooks/useRestore';

export function BackupSection() {
  const t = useTranslate();
  const { driveBackup } = useServiceContext();
  const restore = useRestore();
  return (
    <>
      {driveBackup ? (
        <DriveSection restore={restore} />
      ) : (
        <Banner
          tone="info"
          icon="cloud-offline-outline"
          title={t('backup.notSetUp.title')}
          message={t('backup.notSetUp.message')}
        />
      )}
      <BackupFileSection onRestore={restore.restoreFromFile} />
      {restore.progressDialog}
    </>
  );
}
