import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { openPromise as openZipFile } from 'yauzl';
import { ZipFile } from 'yazl';

import type { ZipArchiver } from '../../src/adapters/backup/zipArchiver';
import type { ArchiveEntry } from '../../src/domain/backup/archiveEntries';

/** Like the phone's library, it compresses in native code. Its URIs are file system paths. */
export const nodeZipArchiver: ZipArchiver = {
  async createArchive(filePaths, archivePath) {
    const zipFile = new ZipFile();
    for (const path of filePaths) zipFile.addFile(path, basename(path), { compressionLevel: 1 });
    zipFile.end();
    await pipeline(zipFile.outputStream, createWriteStream(archivePath));
  },

  async listEntries(archivePath) {
    const zipFile = await openZipFile(archivePath);
    const entries: ArchiveEntry[] = [];
    for await (const { fileName, uncompressedSize } of zipFile.eachEntry()) {
      entries.push({ name: fileName, size: uncompressedSize });
    }
    return entries;
  },

  async extractArchive(archivePath, directoryPath) {
    await mkdir(directoryPath, { recursive: true });
    const zipFile = await openZipFile(archivePath);
    for await (const entry of zipFile.eachEntry()) {
      const content = await buffer(await zipFile.openReadStreamPromise(entry));
      // yauzl leaves checksums to its caller.
      if (crc32(content) !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32`);
      await writeFile(join(directoryPath, entry.fileName), content);
    }
  },
};
