import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}
