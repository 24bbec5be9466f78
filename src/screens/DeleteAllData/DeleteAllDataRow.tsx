import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { useTranslate } from '../../i18n/useTranslate';
import { useDeleteAllDataMutation } from '../../store/deleteAllDataApi';
import { useUpdatePreferences } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';

export function DeleteAllDataRow() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const openDrawerScreen = useOpenDrawerScreen();
  const updatePreferences = useUpdatePreferences();
  const [deleteAllData] = useDeleteAllDataMutation();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('deleteAllData.title'),
      message: t('deleteAllData.message'),
      confirmLabel: t('deleteAllData.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteAllData().unwrap();
    updatePreferences({
      isLockEnabled: false,
      isBiometricEnabled: false,
      lastBackupAt: null,
      backupReminderDismissedAt: null,
      lastPaymentMethodId: DEFAULT_PREFERENCES.lastPaymentMethodId,
    });
    openDrawerScreen('Home');
    return { text: t('deleteAllData.done') };
  }

  return (
    <ListRow
      aria-label={t('deleteAllData.row')}
      title={t('deleteAllData.row')}
      titleColor="danger"
      subtitle={t('deleteAllData.rowDescription')}
      isSubtitleMultiline
      leading={<IconTile name="trash-outline" color={colors.danger} />}
      onPress={() => runWrite(confirmAndDelete)}
    />
  );
}
