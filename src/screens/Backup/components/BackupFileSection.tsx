import { ActivityIndicator } from 'react-native';

import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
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
        <ListRow
          aria-label={t('backup.file.save')}
          aria-busy={isSaving}
          title={t('backup.file.save')}
          subtitle={t('backup.file.saveDescription')}
          isSubtitleMultiline
          leading={<IconTile name="archive-outline" color={RECORD_COLORS.violet} />}
          trailing={isSaving && <ActivityIndicator color={colors.accent} />}
          hasChevron={!isSaving}
          onPress={saveBackupFile}
        />
        <ListRow
          aria-label={t('backup.file.restore')}
          title={t('backup.file.restore')}
          subtitle={t('backup.file.restoreDescription')}
          isSubtitleMultiline
          leading={<IconTile name="time-outline" color={RECORD_COLORS.amber} />}
          hasChevron
          onPress={onRestore}
        />
      </ListCard>
    </>
  );
}
