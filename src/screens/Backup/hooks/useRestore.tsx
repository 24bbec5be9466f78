import { useState } from 'react';

import type { BackupFile } from '../../../api/apiTypes';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import type { BackupDocument } from '../../../domain/backup/backupDocument';
import { DEFAULT_PAYMENT_METHOD_ID } from '../../../domain/paymentMethod';
import { useTranslate } from '../../../i18n/useTranslate';
import { discardEntry } from '../../../services/backup/archiveContext';
import { downloadDriveBackup } from '../../../services/backup/driveService';
import { closeArchive, openArchive } from '../../../services/backup/openArchive';
import { recoverFromArchive } from '../../../services/backup/recoveryService';
import { restoreArchive } from '../../../services/backup/restoreArchive';
import { baseApi, RECORD_TAGS } from '../../../store/baseApi';
import { useAppDispatch, useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import { incrementRestoreCount } from '../../../store/sessionSlice';
import type { Progress } from '../components/ProgressPanel';
import { RestoreProgressDialog } from '../components/RestoreProgressDialog';
import { useConfirmRestore } from './useConfirmRestore';

interface RestoreOptions {
  /** Given by the recovery screen: the current database is moved aside instead of overwritten. */
  onRecovered?: () => void;
}

/** The caller renders `progressDialog`. */
export function useRestore({ onRecovered }: RestoreOptions = {}) {
  const t = useTranslate();
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const updatePreferences = useUpdatePreferences();
  const runWrite = useWriteAction();
  const confirmRestore = useConfirmRestore(onRecovered !== undefined);
  const [progress, setProgress] = useState<Progress | null>(null);

  function showRestoredRecords({ settings }: BackupDocument) {
    updatePreferences({
      ...settings,
      lastPaymentMethodId: DEFAULT_PAYMENT_METHOD_ID,
      backupReminderDismissedAt: context.clock.getNow().toISOString(),
    });
    if (onRecovered) onRecovered();
    else dispatch(baseApi.util.invalidateTags([...RECORD_TAGS]));
    dispatch(incrementRestoreCount());
  }

  /** Deletes the file at `uri`, a copy in the cache. Resolves with false when the user declines. */
  async function restoreCachedFile(uri: string) {
    setProgress({ stage: 'checking' });
    try {
      const archive = await openArchive(context, uri);
      setProgress(null);
      if (!(await confirmRestore(archive.document))) return false;

      setProgress({ stage: 'restoring' });
      await (onRecovered ? recoverFromArchive : restoreArchive)(context, archive);
      showRestoredRecords(archive.document);
      return { text: t('backup.restore.done') };
    } finally {
      await closeArchive(context);
      await discardEntry(context.fileStorage, uri);
      setProgress(null);
    }
  }

  /** Shows its own result or error. */
  function restoreFromFile(): Promise<void> {
    return runWrite(async () => {
      const file = await context.documentPicker.pickDocument();
      return file !== null && restoreCachedFile(file.uri);
    });
  }

  /** Resolves with the message to announce; the caller shows errors. */
  async function restoreFromDrive(backup: BackupFile) {
    const controller = new AbortController();
    const uri = await downloadDriveBackup(context, backup, {
      signal: controller.signal,
      onProgress: (transfer) =>
        setProgress({ stage: 'downloading', transfer, cancel: () => controller.abort() }),
    }).finally(() => setProgress(null));
    return restoreCachedFile(uri);
  }

  return {
    restoreFromFile,
    restoreFromDrive,
    progressDialog: progress && <RestoreProgressDialog progress={progress} />,
  };
}

export type RestoreController = ReturnType<typeof useRestore>;
