import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';

export interface SpooledChunk {
  /** The file whose first `end - start` bytes are the chunk. */
  filePath: string;
  /** Offset of the chunk's first byte in the source. */
  start: number;
  /** Offset after the chunk's last byte in the source. */
  end: number;
}

/**
 * Splits `source` into chunks of `chunkBytes` (the last may be shorter). Each chunk overwrites the
 * previous one in a single temporary file, which is removed when iteration ends for any reason.
 */
export async function* spoolChunks(
  source: AsyncIterable<Buffer>,
  chunkBytes: number,
  spoolDirectory: string,
): AsyncGenerator<SpooledChunk> {
  const filePath = join(spoolDirectory, `pennyfern-upload-${randomUUID()}`);
  const file = await open(filePath, 'wx', 0o600);
  try {
    let start = 0;
    let end = 0;
    for await (const buffer of source) {
      let unwritten = buffer;
      while (unwritten.length > 0) {
        const position = end - start;
        const length = Math.min(unwritten.length, chunkBytes - position);
        const { bytesWritten } = await file.write(unwritten, 0, length, position);
        unwritten = unwritten.subarray(bytesWritten);
        end += bytesWritten;
        if (end - start === chunkBytes) {
          yield { filePath, start, end };
          start = end;
        }
      }
    }
    if (end > start) yield { filePath, start, end };
  } finally {
    await file.close();
    await rm(filePath, { force: true });
  }
}
