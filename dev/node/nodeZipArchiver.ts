import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { ZipArchiver } from '../../src/adapters/backup/zipArchiver';

const OPTIONS = { useWebWorkers: false, checkCrc32: true };

async function createReader(path: string): Promise<Uint8ArrayReader> {
  return new Uint8ArrayReader(new Uint8Array(await readFile(path)));
}

async function readEntries(archivePath: string) {
  return new ZipReader(await createReader(archivePath), OPTIONS).getEntries();
}

/**
 * Like the phone's library, it compresses and verifies checksums in native code. Its URIs are file
 * system paths.
 */
export const nodeZipArchiver: ZipArchiver = {
  async createArchive(filePaths, archivePath) {
    const zipWriter = new ZipWriter(new Uint8ArrayWriter(), OPTIONS);
    for (const path of filePaths) await zipWriter.add(basename(path), await createReader(path));
    await writeFile(archivePath, await zipWriter.close());
  },

  async listEntries(archivePath) {
    const entries = await readEntries(archivePath);
    return entries.map((entry) => ({ name: entry.filename, size: entry.uncompressedSize }));
  },

  async extractArchive(archivePath, directoryPath) {
    await mkdir(directoryPath, { recursive: true });
    for (const entry of await readEntries(archivePath)) {
      if (entry.directory) continue;
      const content = await entry.getData(new Uint8ArrayWriter());
      await writeFile(join(directoryPath, entry.filename), content);
    }
  },
};
