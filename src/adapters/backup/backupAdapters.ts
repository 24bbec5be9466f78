import type { SqlConnection } from '../databaseFile';
import type { FileTransferClient } from './fileTransferClient';
import type { GoogleAuthenticator } from './googleAuthenticator';
import type { NetworkMonitor } from './networkMonitor';
import type { ZipArchiver } from './zipArchiver';

export interface DriveBackupConfig {
  apiUrl: string;
  googleAuthenticator: GoogleAuthenticator;
}

export interface BackupAdapters {
  /** Null in a build without a server address or a Google client id. */
  driveBackup: DriveBackupConfig | null;
  fileTransferClient: FileTransferClient;
  networkMonitor: NetworkMonitor;
  /** Opens an empty in-memory database. */
  openMemoryDatabase(): Promise<SqlConnection>;
  zipArchiver: ZipArchiver;
}
