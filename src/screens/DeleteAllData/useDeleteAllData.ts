import type { ReactNode } from 'react';

import { useConfirm } from '../../components/overlays/ConfirmProvider';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { useTranslate } from '../../i18n/useTranslate';
import { useDeleteAllDataMutation } from '../../store/deleteAllDataApi';
import { useUpdatePreferences } from '../../store/hooks';

/** `confirmAndDeleteAll` resolves with whether the user confirmed and everything was deleted. */
export function useDeleteAllData() {
  const t = useTranslate();
  const confirm = useConfirm();
  const updatePreferences = useUpdatePreferences();
  const [deleteAllData, { isLoading: isDeleting }] = useDeleteAllDataMutation();

  async function confirmAndDeleteAll(details: ReactNode): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('deleteAllData.title'),
      message: t('deleteAllData.message'),
      confirmLabel: t('deleteAllData.confirm'),
      isDestructive: true,
      details,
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
    return true;
  }

  return { confirmAndDeleteAll, isDeleting };
}
