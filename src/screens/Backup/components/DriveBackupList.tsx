import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { BackupFile } from '../../../api/apiTypes';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { SectionLabel } from '../../../components/SectionLabel';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { DriveBackupRow } from './DriveBackupRow';

const COLLAPSED_ROW_COUNT = 3;

interface DriveBackupListProps {
  /** Undefined while loading. */
  backups: BackupFile[] | undefined;
  isBusy: boolean;
  onRestore: (backup: BackupFile) => void;
  onDelete: (backup: BackupFile) => void;
}

export function DriveBackupList({ backups, isBusy, onRestore, onDelete }: DriveBackupListProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { formatTimestamp } = useDates();
  const [isExpanded, setIsExpanded] = useState(false);
  // The backup outlives `isVisible`, so that the sheet keeps its title while it closes.
  const [menu, setMenu] = useState<{ backup: BackupFile; isVisible: boolean } | null>(null);
  const count = backups?.length ?? 0;
  const toggleAction = {
    label: isExpanded ? t('backup.list.showFewer') : t('backup.list.showAll', { count }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const placeholderTile = <IconTile name="cloud-outline" color={colors.neutralFill} />;

  return (
    <>
      <SectionLabel
        title={t('backup.list.title')}
        action={count > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <ListCard>
        {backups === undefined && (
          <ListRow
            title={t('backup.list.loading')}
            titleColor="textMuted"
            leading={placeholderTile}
            trailing={<ActivityIndicator color={colors.accent} />}
          />
        )}
        {backups?.length === 0 && (
          <ListRow
            title={t('backup.list.emptyTitle')}
            subtitle={t('backup.list.emptyMessage')}
            isSubtitleMultiline
            leading={placeholderTile}
          />
        )}
        {backups?.slice(0, isExpanded ? count : COLLAPSED_ROW_COUNT).map((backup, index) => (
          <DriveBackupRow
            key={backup.name}
            backup={backup}
            isLatest={index === 0}
            isDisabled={isBusy}
            onPress={() => setMenu({ backup, isVisible: true })}
          />
        ))}
      </ListCard>
      {menu && (
        <MenuSheet
          isVisible={menu.isVisible}
          title={formatTimestamp(menu.backup.createdAt)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
          items={[
            {
              label: t('backup.list.restore'),
              description: t('backup.list.restoreDescription'),
              icon: 'time-outline',
              onPress: () => onRestore(menu.backup),
            },
            {
              label: t('common.delete'),
              description: t('backup.list.deleteDescription'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onDelete(menu.backup),
            },
          ]}
        />
      )}
    </>
  );
}
