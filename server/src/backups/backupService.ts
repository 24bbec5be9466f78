import { randomBytes } from 'node:crypto';
import type { Readable } from 'node:stream';

import { ApiError } from '../errors.js';
import type { DriveConnection } from '../google/driveConnection.js';
import { deleteFile, listFiles, openFileStream, type DriveFile } from '../google/driveFiles.js';
import { uploadFile } from '../google/resumableUpload.js';
import { ARCHIVE_CONTENT_TYPE, backupFileSchema, type BackupFile } from '../schemas.js';

interface BackupUpload {
  schemaVersion: number;
  size: number;
  content: AsyncIterable<Buffer>;
}

// Drive allows duplicate names, so a random suffix separates backups made in the same second.
function createBackupName(): string {
  const timestamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
  return `pennyfern-${timestamp}-${randomBytes(4).toString('hex')}.zip`;
}

/** Returns undefined for a file that is not a backup. */
function parseBackupFile(file: DriveFile): BackupFile | undefined {
  return backupFileSchema.safeParse({
    name: file.name,
    createdAt: file.createdTime,
    schemaVersion: Number(file.appProperties?.schemaVersion),
    size: Number(file.size),
  }).data;
}

/** `name` must already match the backup name pattern, since it enters a `q` expression. */
async function findBackupFile(connection: DriveConnection, name: string) {
  const [file] = await listFiles(connection, `name = '${name}'`);
  if (!file?.id) throw new ApiError('not_found', `Backup ${name} does not exist`);
  return { fileId: file.id, size: Number(file.size) };
}

export async function listBackups(connection: DriveConnection): Promise<BackupFile[]> {
  const files = await listFiles(connection);
  return files
    .flatMap((file) => parseBackupFile(file) ?? [])
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export async function uploadBackup(
  connection: DriveConnection,
  { schemaVersion, size, content }: BackupUpload,
): Promise<BackupFile> {
  const name = createBackupName();
  const file = await uploadFile(connection, {
    name,
    mimeType: ARCHIVE_CONTENT_TYPE,
    appProperties: { schemaVersion: String(schemaVersion) },
    size,
    content,
  });
  const backup = parseBackupFile(file);
  if (!backup) throw new ApiError('google_unavailable', `Drive's metadata for ${name} is invalid`);
  return backup;
}

export async function openBackup(
  connection: DriveConnection,
  name: string,
): Promise<{ size: number; content: Readable }> {
  const { fileId, size } = await findBackupFile(connection, name);
  const content = await openFileStream(connection, fileId);
  if (!content) throw new ApiError('not_found', `Backup ${name} was deleted after its lookup`);
  return { size, content };
}

export async function deleteBackup(connection: DriveConnection, name: string): Promise<void> {
  const { fileId } = await findBackupFile(connection, name);
  await deleteFile(connection, fileId);
}
