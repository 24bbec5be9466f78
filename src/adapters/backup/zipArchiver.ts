import type { ArchiveEntry } from '../../domain/backup/archiveEntries';

export interface ZipArchiver {
  /** Stores each file under its base name. `archiveUri` must not exist, and its directory must. */
  createArchive(fileUris: readonly string[], archiveUri: string): Promise<void>;
  /** Reads only the central directory. Rejects when the file is not a complete zip archive. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Creates `directoryUri`. Rejects when an entry fails its checksum. */
  extractArchive(archiveUri: string, directoryUri: string): Promise<void>;
}
