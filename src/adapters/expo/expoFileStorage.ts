import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileStorage: FileStorage = {
  getUri: (area, relativePath) =>
    Paths.join(area === 'documents' ? Paths.document : Paths.cache, relativePath),
  getImageSource: (uri) => ({ uri }),
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),
  writeFile: async (uri, content) => prepareDestination(uri).write(content),
  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
  async listEntryNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteEntry(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
