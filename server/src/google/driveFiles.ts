import { drive, type drive_v3 } from '@googleapis/drive';
import type { Readable } from 'node:stream';

import {
  APP_DATA_FOLDER,
  DRIVE_FILE_FIELDS,
  retryWithBackoff,
  type DriveConnection,
} from './driveConnection.js';
import { hasStatus } from './googleErrors.js';

const PAGE_SIZE = 1000;
// gaxios applies its timeout to the whole response body, which a download can legitimately exceed.
const NO_TIMEOUT = 0;

export type DriveFile = drive_v3.Schema$File;

function getFilesResource({ authClient, config }: DriveConnection) {
  // The client's own retries skip 403 rate limits, so retryWithBackoff replaces them.
  return drive({ version: 'v3', auth: authClient, rootUrl: config.GOOGLE_DRIVE_URL, retry: false })
    .files;
}

/** Lists the app-data folder across all pages. `query` is a Drive `q` expression. */
export async function listFiles(connection: DriveConnection, query?: string): Promise<DriveFile[]> {
  const files: DriveFile[] = [];
  let pageToken: string | undefined;
  do {
    const parameters = {
      spaces: APP_DATA_FOLDER,
      q: query,
      fields: `nextPageToken,files(${DRIVE_FILE_FIELDS})`,
      pageSize: PAGE_SIZE,
      pageToken,
    };
    const { data: page } = await retryWithBackoff(connection, () =>
      getFilesResource(connection).list(parameters),
    );
    files.push(...(page.files ?? []));
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken);
  return files;
}

/** Returns null if the file no longer exists. */
export async function openFileStream(
  connection: DriveConnection,
  fileId: string,
): Promise<Readable | null> {
  try {
    const response = await retryWithBackoff(connection, () =>
      getFilesResource(connection).get(
        { fileId, alt: 'media' },
        { responseType: 'stream', signal: connection.signal, timeout: NO_TIMEOUT },
      ),
    );
    return response.data;
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

export async function deleteFile(connection: DriveConnection, fileId: string): Promise<void> {
  try {
    await retryWithBackoff(connection, () => getFilesResource(connection).delete({ fileId }));
  } catch (error) {
    // The file is already gone if an earlier attempt succeeded and its response was lost.
    if (!hasStatus(error, 404)) throw error;
  }
}
