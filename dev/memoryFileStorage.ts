import type { FileStorage } from '../src/adapters/fileStorage';

export type FileMap = Map<string, Uint8Array>;

/** Directories are implicit: one exists while a file's URI starts with it. */
export function createMemoryFileStorage(files: FileMap = new Map()): FileStorage {
  function getDirectoryPrefix(uri: string): string {
    return uri.endsWith('/') ? uri : `${uri}/`;
  }

  function listDescendantUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(getDirectoryPrefix(directoryUri)));
  }

  function requireBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`uri ${uri} does not exist`);
    return bytes;
  }

  return {
    getUri: (area, relativePath) => `file:///${area}/${relativePath}`,
    getImageSource: (uri) => ({ uri }),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    readBytes: async (uri) => requireBytes(uri),
    readText: async (uri) => new TextDecoder().decode(requireBytes(uri)),
    async writeFile(uri, content) {
      files.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    async copyFile(sourceUri, destinationUri) {
      files.set(destinationUri, requireBytes(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      const bytes = requireBytes(sourceUri);
      files.delete(sourceUri);
      files.set(destinationUri, bytes);
    },
    async listEntryNames(directoryUri) {
      const prefixLength = getDirectoryPrefix(directoryUri).length;
      const names = listDescendantUris(directoryUri).map((uri) =>
        uri.slice(prefixLength).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async deleteEntry(uri) {
      for (const fileUri of [uri, ...listDescendantUris(uri)]) files.delete(fileUri);
    },
  };
}
