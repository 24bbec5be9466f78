import { crc32, deflateRawSync, inflateRawSync } from 'node:zlib';

import type { ZipArchiver } from '../../src/adapters/backup/zipArchiver';
import type { FileStorage } from '../../src/adapters/fileStorage';

// Offsets and signatures are those of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const REQUIRED_VERSION = 20;
const DEFLATE_METHOD = 8;
const DOS_EPOCH_DATE = 0x21;

/** The 26 bytes that local and central headers share. */
function encodeSharedFields(name: Buffer, content: Uint8Array, compressedSize: number): Buffer {
  const fields = Buffer.alloc(26);
  fields.writeUInt16LE(REQUIRED_VERSION, 0);
  fields.writeUInt16LE(DEFLATE_METHOD, 4);
  fields.writeUInt16LE(DOS_EPOCH_DATE, 8);
  fields.writeUInt32LE(crc32(content), 10);
  fields.writeUInt32LE(compressedSize, 14);
  fields.writeUInt32LE(content.length, 18);
  fields.writeUInt16LE(name.length, 22);
  return fields;
}

function encodeArchive(files: { name: Buffer; content: Uint8Array }[]): Buffer {
  const localParts: Buffer[] = [];
  const centralParts: Buffer[] = [];
  let offset = 0;
  for (const { name, content } of files) {
    const data = deflateRawSync(content, { level: 1 });
    const sharedFields = encodeSharedFields(name, content, data.length);

    const localHeader = Buffer.alloc(LOCAL_HEADER.size);
    localHeader.writeUInt32LE(LOCAL_HEADER.signature, 0);
    localHeader.set(sharedFields, 4);
    localParts.push(localHeader, name, data);

    const centralHeader = Buffer.alloc(CENTRAL_HEADER.size);
    centralHeader.writeUInt32LE(CENTRAL_HEADER.signature, 0);
    centralHeader.set(sharedFields, 6);
    centralHeader.writeUInt32LE(offset, 42);
    centralParts.push(centralHeader, name);
    offset += LOCAL_HEADER.size + name.length + data.length;
  }

  const centralDirectory = Buffer.concat(centralParts);
  const endRecord = Buffer.alloc(END_RECORD.size);
  endRecord.writeUInt32LE(END_RECORD.signature, 0);
  endRecord.writeUInt16LE(files.length, 8);
  endRecord.writeUInt16LE(files.length, 10);
  endRecord.writeUInt32LE(centralDirectory.length, 12);
  endRecord.writeUInt32LE(offset, 16);
  return Buffer.concat([...localParts, centralDirectory, endRecord]);
}

function readCentralDirectory(archive: Buffer) {
  const endOffset = archive.length - END_RECORD.size;
  if (archive.readUInt32LE(endOffset) !== END_RECORD.signature) {
    throw new Error('end of central directory record is missing');
  }
  let nextOffset = archive.readUInt32LE(endOffset + 16);
  return Array.from({ length: archive.readUInt16LE(endOffset + 10) }, () => {
    const header = archive.subarray(nextOffset);
    const nameEnd = CENTRAL_HEADER.size + header.readUInt16LE(28);
    nextOffset += nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32);
    return {
      name: header.toString('utf8', CENTRAL_HEADER.size, nameEnd),
      isDeflated: header.readUInt16LE(10) === DEFLATE_METHOD,
      checksum: header.readUInt32LE(16),
      compressedSize: header.readUInt32LE(20),
      size: header.readUInt32LE(24),
      localOffset: header.readUInt32LE(42),
    };
  });
}

function readContent(archive: Buffer, entry: ReturnType<typeof readCentralDirectory>[number]) {
  const header = archive.subarray(entry.localOffset);
  const dataOffset = LOCAL_HEADER.size + header.readUInt16LE(26) + header.readUInt16LE(28);
  const data = header.subarray(dataOffset, dataOffset + entry.compressedSize);
  const content = entry.isDeflated ? inflateRawSync(data) : data;
  if (crc32(content) !== entry.checksum) throw new Error(`entry ${entry.name} fails its CRC-32`);
  return new Uint8Array(content);
}

/** Like the phone's library, it compresses in native code and verifies checksums. No ZIP64. */
export function createNodeZipArchiver(fileStorage: FileStorage): ZipArchiver {
  const readArchive = async (uri: string) => Buffer.from(await fileStorage.readBytes(uri));
  return {
    async createArchive(fileUris, archiveUri) {
      const files = await Promise.all(
        fileUris.map(async (uri) => ({
          name: Buffer.from(uri.replace(/.*\//, '')),
          content: await fileStorage.readBytes(uri),
        })),
      );
      await fileStorage.writeFile(archiveUri, new Uint8Array(encodeArchive(files)));
    },
    listEntries: async (archiveUri) => readCentralDirectory(await readArchive(archiveUri)),
    async extractArchive(archiveUri, directoryUri) {
      const archive = await readArchive(archiveUri);
      for (const entry of readCentralDirectory(archive)) {
        await fileStorage.writeFile(`${directoryUri}/${entry.name}`, readContent(archive, entry));
      }
    },
  };
}
