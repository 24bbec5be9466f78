export type StorageArea = 'documents' | 'cache';

/** URIs change when iOS updates the app: store relative paths and resolve them with `getUri`. */
export interface FileStorage {
  getUri(area: StorageArea, relativePath: string): string;
  /** The `source` that an `Image` needs to show the file at `uri`. */
  getImageSource(uri: string): { uri: string };
  /** In bytes, or null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Decodes UTF-8 in native code. */
  readText(uri: string): Promise<string>;
  /** Like `copyFile` and `moveFile`, creates parent directories and replaces an existing file. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Names of the files and directories in `directoryUri`; empty when it does not exist. */
  listEntryNames(directoryUri: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
}
