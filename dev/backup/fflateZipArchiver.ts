import { unzipSync, zipSync, type Zippable } from 'fflate';

import type { ZipArchiver } from '../../src/adapters/backup/zipArchiver';
import type { FileStorage } from '../../src/adapters/fileStorage';
import type { ArchiveEntry } from '../../src/domain/backup/archiveEntries';

/** For the browser and in-memory tests. fflate does not verify checksums. */
export function createFflateZipArchiver(fileStorage: FileStorage): ZipArchiver {
  return {
    async createArchive(fileUris, archiveUri) {
      const files: Zippable = {};
      for (const uri of fileUris) files[uri.replace(/.*\//, '')] = await fileStorage.readBytes(uri);
      await fileStorage.writeFile(archiveUri, zipSync(files, { level: 1 }));
    },
    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileStorage.readBytes(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ name, size: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archiveUri, directoryUri) {
      const files = unzipSync(await fileStorage.readBytes(archiveUri));
      for (const [name, bytes] of Object.entries(files)) {
        await fileStorage.writeFile(`${directoryUri}/${name}`, bytes);
      }
    },
  };
}
