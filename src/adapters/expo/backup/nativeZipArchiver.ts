import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '../../backup/zipArchiver';

// The library strips the scheme but does not decode percent escapes.
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const nativeZipArchiver: ZipArchiver = {
  async createArchive(fileUris, archiveUri) {
    await zip(fileUris.map(toFilePath), toFilePath(archiveUri), BEST_SPEED);
  },
  async listEntries(archiveUri) {
    const entries = await listContents(toFilePath(archiveUri));
    return entries.map(({ path, size }) => ({ name: path, size }));
  },
  async extractArchive(archiveUri, directoryUri) {
    await unzip(toFilePath(archiveUri), toFilePath(directoryUri));
  },
};
