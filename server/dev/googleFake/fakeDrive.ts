import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, mkdtempSync, rmSync } from 'node:fs';
import { appendFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

interface FileMetadata {
  name: string;
  appProperties?: Record<string, string>;
}

export interface FakeFile extends FileMetadata {
  id: string;
  createdTime: string;
  size: string;
  md5Checksum: string;
}

export interface FakeUpload {
  id: string;
  ownerEmail: string;
  metadata: FileMetadata;
  size: number;
  receivedBytes: number;
  file?: FakeFile;
}

/** The app-data folders of all accounts: metadata in memory, content in a temporary directory. */
export class FakeDrive {
  quotaBytes = 15 * 1024 ** 3;

  private readonly storageDirectory = mkdtempSync(join(tmpdir(), 'pennyfern-google-fake-'));
  private readonly uploads = new Map<string, FakeUpload>();

  /** Returns the completed uploads of one account, oldest first. */
  listFiles(ownerEmail: string): FakeFile[] {
    return [...this.uploads.values()]
      .filter((upload) => upload.ownerEmail === ownerEmail)
      .flatMap((upload) => upload.file ?? []);
  }

  hasQuotaFor({ ownerEmail, size }: FakeUpload): boolean {
    const usedBytes = this.listFiles(ownerEmail).reduce((sum, file) => sum + Number(file.size), 0);
    return usedBytes + size <= this.quotaBytes;
  }

  getContentPath(fileId: string): string {
    return join(this.storageDirectory, fileId);
  }

  startUpload(ownerEmail: string, metadata: FileMetadata, size: number): FakeUpload {
    const upload = { id: randomUUID(), ownerEmail, metadata, size, receivedBytes: 0 };
    this.uploads.set(upload.id, upload);
    return upload;
  }

  findUpload(uploadId: string): FakeUpload | undefined {
    return this.uploads.get(uploadId);
  }

  /** The file exists from the moment its last byte is appended. */
  async appendContent(upload: FakeUpload, content: Buffer): Promise<void> {
    const contentPath = this.getContentPath(upload.id);
    await appendFile(contentPath, content);
    upload.receivedBytes += content.length;
    if (upload.receivedBytes < upload.size) return;

    const hash = createHash('md5');
    await pipeline(createReadStream(contentPath), hash);
    upload.file = {
      id: upload.id,
      name: upload.metadata.name,
      appProperties: upload.metadata.appProperties,
      createdTime: new Date().toISOString(),
      size: String(upload.size),
      md5Checksum: hash.digest('hex'),
    };
  }

  async deleteFile(fileId: string): Promise<void> {
    this.uploads.delete(fileId);
    await rm(this.getContentPath(fileId));
  }

  removeStorage(): void {
    rmSync(this.storageDirectory, { recursive: true, force: true });
  }
}
