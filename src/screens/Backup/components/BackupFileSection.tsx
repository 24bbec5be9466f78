import { ActivityIndicator } from 'react-native';

import { ActionRow } from '../../../components/ActionRow';
import { ListCard } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useSaveBackupFile } from '../hooks/useSaveBackupFile';

export function BackupFileSection({ onRestore }: { onRestore: () => void }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { saveBackupFile, isSaving } = useSaveBackupFile();
  return (
    <>
      <SectionLabel title={t('backup.file.title')} />
      <ListCard>
        <ActionRow
          aria-busy={isSaving}
          title={t('backup.file.save')}
          description={t('backup.file.saveDescription')}
          icon="archive-outline"
          iconColor={RECORD_COLORS.violet}
          trailing={isSaving && <ActivityIndicator color={colors.accent} />}
          hasChevron={!isSaving}
          onPress={saveBackupFile}
        />
        <ActionRow
          title={t('backup.file.restore')}
          description={t('backup.file.restoreDescription')}
          icon="time-outline"
          iconColor={RECORD_COLORS.amber}
          onPress={onRestore}
        />
      </ListCard>
    </>
  );
}
