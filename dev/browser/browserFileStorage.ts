import type { FileStorage } from '../../src/adapters/fileStorage';
import { createMemoryFileStorage, type FileMap } from '../memoryFileStorage';

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

/** Files in memory. The documents area is mirrored to Cache Storage, so that it survives a reload. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('documents');
  const files: FileMap = new Map();
  for (const request of await cache.keys()) {
    const content = await (await cache.match(request))?.arrayBuffer();
    const uri = new URL(request.url).searchParams.get('uri');
    if (content && uri) files.set(uri, new Uint8Array(content));
  }

  const memory = createMemoryFileStorage(files);
  const objectUrls = new WeakMap<Uint8Array, string>();
  let mirroredFiles = new Map(files);

  async function mirrorDocuments(): Promise<void> {
    const previousFiles = mirroredFiles;
    mirroredFiles = new Map(
      [...files].filter(([uri]) => uri.startsWith(memory.getUri('documents', ''))),
    );
    for (const uri of new Set([...previousFiles.keys(), ...mirroredFiles.keys()])) {
      const bytes = mirroredFiles.get(uri);
      const key = `/?${new URLSearchParams({ uri })}`;
      if (!bytes) await cache.delete(key);
      else if (bytes !== previousFiles.get(uri))
        await cache.put(key, new Response(createBlob(bytes)));
    }
  }

  return {
    ...memory,
    getImageSource(uri) {
      const bytes = files.get(uri);
      if (!bytes) return { uri };
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(createBlob(bytes));
      objectUrls.set(bytes, objectUrl);
      return { uri: objectUrl };
    },
    writeFile: (uri, content) => memory.writeFile(uri, content).then(mirrorDocuments),
    copyFile: (source, destination) => memory.copyFile(source, destination).then(mirrorDocuments),
    moveFile: (source, destination) => memory.moveFile(source, destination).then(mirrorDocuments),
    deleteEntry: (uri) => memory.deleteEntry(uri).then(mirrorDocuments),
  };
}
