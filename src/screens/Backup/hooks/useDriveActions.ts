import { useState } from 'react';

import type { BackupFile } from '../../../api/apiTypes';
import { useDates } from '../../../components/hooks/useDates';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { useTranslate } from '../../../i18n/useTranslate';
import { deleteDriveBackup, uploadDriveBackup } from '../../../services/backup/driveService';
import { signIn, signOut } from '../../../services/backup/sessionService';
import { useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import type { Progress } from '../components/ProgressPanel';
import { useBackupSettings } from './useBackupSettings';
import { useDriveTask } from './useDriveTask';
import type { RestoreController } from './useRestore';

// Keeps the finished bar in place of the button, so that a double tap cannot start a second upload.
const COMPLETION_DISPLAY_MS = 700;

export function useDriveActions(restore: RestoreController, backups: readonly BackupFile[] = []) {
  const t = useTranslate();
  const confirm = useConfirm();
  const context = useServiceContext();
  const settings = useBackupSettings();
  const updatePreferences = useUpdatePreferences();
  const { formatTimestamp } = useDates();
  const { runTask, ...taskState } = useDriveTask();
  const [uploadProgress, setUploadProgress] = useState<Progress | null>(null);

  async function uploadBackup() {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    setUploadProgress({ stage: 'preparing', cancel });
    try {
      const lastBackupAt = await uploadDriveBackup(context, settings, {
        signal: controller.signal,
        onProgress(transfer) {
          const stage = transfer.byteCount < transfer.totalByteCount ? 'uploading' : 'storing';
          setUploadProgress({ stage, transfer, cancel });
        },
      });
      updatePreferences({ lastBackupAt });
      setUploadProgress((previous) => ({ stage: 'done', transfer: previous?.transfer }));
      await new Promise((resolve) => setTimeout(resolve, COMPLETION_DISPLAY_MS));
      return { text: t('backup.backedUp') };
    } finally {
      setUploadProgress(null);
    }
  }

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('backup.signOut.title'),
      message: t('backup.signOut.message'),
      confirmLabel: t('backup.signOut.label'),
      icon: 'log-out-outline',
    });
    if (!isConfirmed) return;
    await runTask('signOut', async () => {
      await signOut(context);
      return { text: t('backup.signOut.done') };
    });
  }

  async function confirmDeletion({ name, createdAt }: BackupFile) {
    const isConfirmed = await confirm({
      title: t('backup.deletion.title'),
      message: t('backup.deletion.message', { date: formatTimestamp(createdAt) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask('delete', async () => {
      await deleteDriveBackup(context, name);
      const newestBackup = backups.find((backup) => backup.name !== name);
      updatePreferences({ lastBackupAt: newestBackup?.createdAt ?? null });
      return { text: t('backup.deletion.done') };
    });
  }

  return {
    ...taskState,
    uploadProgress,
    confirmSignOut,
    confirmDeletion,
    startSignIn: () =>
      runTask('signIn', async () => (await signIn(context)) && { text: t('backup.signedIn') }),
    startUpload: () => runTask('upload', uploadBackup),
    startRestore: (backup: BackupFile) =>
      runTask('restore', () => restore.restoreFromDrive(backup)),
  };
}
