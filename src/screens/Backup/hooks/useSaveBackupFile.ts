import { useState } from 'react';

import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { ARCHIVE_MIME_TYPE } from '../../../domain/backup/archiveEntries';
import { createArchive } from '../../../services/backup/createArchive';
import { useServiceContext, useUpdatePreferences } from '../../../store/hooks';
import { useBackupSettings } from './useBackupSettings';

/** `saveBackupFile` opens the share sheet with a new archive, and shows its own errors. */
export function useSaveBackupFile() {
  const context = useServiceContext();
  const settings = useBackupSettings();
  const updatePreferences = useUpdatePreferences();
  const runWrite = useWriteAction();
  const [isSaving, setIsSaving] = useState(false);

  async function shareArchive() {
    const { uri, createdAt } = await createArchive(context, settings, 'share');
    await context.fileSharer.shareFile(uri, ARCHIVE_MIME_TYPE);
    // The share sheet does not report a cancellation, so this is not claimed as the last backup.
    updatePreferences({ backupReminderDismissedAt: createdAt });
  }

  function saveBackupFile(): Promise<void> {
    return runWrite(() => {
      setIsSaving(true);
      return shareArchive().finally(() => setIsSaving(false));
    });
  }

  return { saveBackupFile, isSaving };
}
