import { Button } from '../../components/Button';
import { useTranslate } from '../../i18n/useTranslate';
import { useRestore } from './hooks/useRestore';

export function RestoreFromFileButton() {
  const t = useTranslate();
  const { restoreFromFile, progressDialog } = useRestore();
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t('backup.restore.button')}
        onPress={restoreFromFile}
      />
      {progressDialog}
    </>
  );
}
