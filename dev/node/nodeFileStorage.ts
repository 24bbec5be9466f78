import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import type { FileStorage } from '../../src/adapters/fileStorage';

function prepareDestination(path: string): string {
  mkdirSync(dirname(path), { recursive: true });
  return path;
}

/** Real files below `rootDirectory`. Its URIs are file system paths. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  return {
    getUri: (area, relativePath) => join(rootDirectory, area, relativePath),
    getImageSource: (uri) => ({ uri }),
    getFileSize: async (uri) => statSync(uri, { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => new Uint8Array(readFileSync(uri)),
    readText: async (uri) => readFileSync(uri, 'utf8'),
    writeFile: async (uri, content) => writeFileSync(prepareDestination(uri), content),
    copyFile: async (source, destination) => copyFileSync(source, prepareDestination(destination)),
    moveFile: async (source, destination) => renameSync(source, prepareDestination(destination)),
    listEntryNames: async (uri) => (existsSync(uri) ? readdirSync(uri) : []),
    deleteEntry: async (uri) => rmSync(uri, { recursive: true, force: true }),
  };
}
