import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { summarizeStoredRecords } from '../../../database/backupRepository';
import { summarizeTables, type BackupDocument } from '../../../domain/backup/backupDocument';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import { RestoreComparison } from '../components/RestoreComparison';

/** With `isRecovery` the database is unreadable, so the dialog describes only the backup. */
export function useConfirmRestore(isRecovery: boolean) {
  const t = useTranslate();
  const confirm = useConfirm();
  const { database } = useServiceContext();

  return async function confirmRestore({ tables, createdAt }: BackupDocument): Promise<boolean> {
    const stored = isRecovery ? null : await summarizeStoredRecords(database, createdAt);
    const hasRecords = stored !== null && stored.transactionCount + stored.otherRecordCount > 0;
    const messageKey = hasRecords ? 'backup.restore.replaceMessage' : 'backup.restore.emptyMessage';
    return confirm({
      title: t('backup.restore.title'),
      message: t(isRecovery ? 'backup.restore.recoveryMessage' : messageKey),
      confirmLabel: t('backup.restore.confirm'),
      icon: 'time-outline',
      isDestructive: hasRecords,
      details: (
        <RestoreComparison createdAt={createdAt} backup={summarizeTables(tables)} stored={stored} />
      ),
    });
  };
}
