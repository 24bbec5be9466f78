import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';
import { useTranslate } from '../../../i18n/useTranslate';
import {
  reopenDatabase,
  replaceUnreadableDatabase,
  shareDatabaseFile,
} from '../../../services/backup/recoveryService';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch, useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import { clearDatabaseCorruption } from '../../../store/sessionSlice';
import { useRestore } from '../../Backup';

export function useRecoveryActions() {
  const t = useTranslate();
  const confirm = useConfirm();
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const updatePreferences = useUpdatePreferences();
  const runWrite = useWriteAction();

  function reloadApp() {
    dispatch(baseApi.util.resetApiState());
    dispatch(clearDatabaseCorruption());
  }

  async function startFresh() {
    const isConfirmed = await confirm({
      title: t('recovery.startFresh.title'),
      message: t('recovery.startFresh.message'),
      confirmLabel: t('recovery.startFresh.label'),
      icon: 'leaf-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await replaceUnreadableDatabase(context);
    updatePreferences({ lastPaymentMethodId: DEFAULT_PAYMENT_METHOD_ID });
    reloadApp();
  }

  const { restoreFromFile, progressDialog } = useRestore({ onRecovered: reloadApp });
  return {
    restoreFromFile,
    progressDialog,
    retryOpening: () => runWrite(() => reopenDatabase(context).then(reloadApp)),
    shareFile: () => runWrite(() => shareDatabaseFile(context)),
    confirmFreshStart: () => runWrite(startFresh),
  };
}
