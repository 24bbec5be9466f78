import type { BackupFile } from '../../../api/apiTypes';
import { Badge } from '../../../components/Badge';
import { useDates } from '../../../components/hooks/useDates';
import { Icon, IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { BACKUP_SCHEMA_VERSION } from '../../../domain/backup/documentMigrations';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { formatFileSize } from '../formatFileSize';

interface DriveBackupRowProps {
  backup: BackupFile;
  isLatest: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DriveBackupRow({ backup, isLatest, isDisabled, onPress }: DriveBackupRowProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const date = useDates().formatTimestamp(backup.createdAt);
  const size = formatFileSize(backup.size);
  const isNewerVersion = backup.schemaVersion > BACKUP_SCHEMA_VERSION;
  return (
    <ListRow
      aria-label={t('backup.list.rowLabel', { date, size })}
      title={date}
      subtitle={size}
      isSubtitleMultiline
      subtitleAccessory={
        isNewerVersion ? (
          <Badge tone="warning" label={t('backup.list.needsUpdate')} />
        ) : (
          isLatest && <Badge tone="accent" label={t('backup.list.latest')} />
        )
      }
      leading={
        <IconTile name="cloud-done-outline" color={isLatest ? colors.accent : colors.neutralFill} />
      }
      trailing={<Icon name="ellipsis-horizontal" size={18} color="textMuted" />}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}
