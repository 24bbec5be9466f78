import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BusyDialog } from '../../components/overlays/BlockingDialog';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { BackUpFirstButton } from './BackUpFirstButton';
import { useDeleteAllData } from './useDeleteAllData';

export function DeleteAllDataRow() {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const runWrite = useWriteAction();
  const openDrawerScreen = useOpenDrawerScreen();
  const { confirmAndDeleteAll, isDeleting } = useDeleteAllData();

  async function deleteAndShowHome() {
    if (!(await confirmAndDeleteAll(<BackUpFirstButton />))) return false;
    openDrawerScreen('Home');
    return { text: t('deleteAllData.done') };
  }

  return (
    <>
      <ListRow
        aria-label={t('deleteAllData.row')}
        title={t('deleteAllData.row')}
        titleColor="danger"
        subtitle={t('deleteAllData.rowDescription')}
        isSubtitleMultiline
        leading={<IconTile name="trash-outline" color={colors.danger} />}
        onPress={() => runWrite(deleteAndShowHome)}
      />
      {isDeleting && <BusyDialog message={t('deleteAllData.deleting')} />}
    </>
  );
}
