import type { BackupFile } from '../../api/apiTypes';
import { assertArchiveSize } from '../../domain/backup/archiveEntries';
import type { BackupSettings } from '../../domain/backup/backupDocument';
import {
  assertSupportedVersion,
  BACKUP_SCHEMA_VERSION,
} from '../../domain/backup/documentMigrations';
import type { Timestamp } from '../../domain/dates';
import { discardEntry, getWorkUri, type ArchiveContext } from './archiveContext';
import { createArchive } from './createArchive';
import { runWithSession, type SessionContext } from './sessionService';

type DriveContext = ArchiveContext & SessionContext;

export interface TransferProgress {
  byteCount: number;
  totalByteCount: number;
}

interface DriveTransferOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Newest first. */
export function listDriveBackups(context: SessionContext): Promise<BackupFile[]> {
  return runWithSession(context, (client) => client.listBackups());
}

export async function deleteDriveBackup(context: SessionContext, name: string): Promise<void> {
  await runWithSession(context, (client) => client.deleteBackup(name));
}

/** Resolves with the time of the snapshot. */
export function uploadDriveBackup(
  context: DriveContext,
  settings: BackupSettings,
  { signal, onProgress }: DriveTransferOptions = {},
): Promise<Timestamp> {
  return runWithSession(context, async (client) => {
    const { uri, size, createdAt } = await createArchive(context, settings, 'upload');
    const reportProgress = (byteCount: number) => onProgress?.({ byteCount, totalByteCount: size });
    try {
      reportProgress(0);
      const query = { schemaVersion: BACKUP_SCHEMA_VERSION };
      await client.uploadBackup(uri, query, { signal, onProgress: reportProgress });
      return createdAt;
    } finally {
      await discardEntry(context.fileStorage, uri);
    }
  });
}

/** Resolves with the URI of a file in the cache, which the caller deletes. */
export async function downloadDriveBackup(
  context: DriveContext,
  { name, size, schemaVersion }: BackupFile,
  { signal, onProgress }: DriveTransferOptions = {},
): Promise<string> {
  assertSupportedVersion(schemaVersion);
  assertArchiveSize(size);
  const uri = getWorkUri(context.fileStorage, 'download', 'backup.zip');
  const reportProgress = (byteCount: number) => onProgress?.({ byteCount, totalByteCount: size });
  try {
    reportProgress(0);
    await runWithSession(context, (client) =>
      client.downloadBackup(name, uri, { signal, onProgress: reportProgress }),
    );
    return uri;
  } catch (error) {
    await discardEntry(context.fileStorage, uri);
    throw error;
  }
}
