import { Button } from '../../components/Button';
import { useTranslate } from '../../i18n/useTranslate';
import { useSaveBackupFile } from '../Backup';

export function BackUpFirstButton() {
  const t = useTranslate();
  const { saveBackupFile, isSaving } = useSaveBackupFile();
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('deleteAllData.backUpFirst')}
      isLoading={isSaving}
      onPress={saveBackupFile}
    />
  );
}
