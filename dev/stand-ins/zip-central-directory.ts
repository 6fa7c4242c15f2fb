import { strFromU8 } from 'fflate';

import type { FilePath } from '../../src/domain/file-path';
import type { ArchiveEntry } from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/file-system';
import { requireFileSize } from './read-file';

// Signatures, sizes and field offsets are those of the ZIP specification (APPNOTE.TXT, 4.3).
const endRecordSignature = 0x06054b50;
const endRecordSize = 22;
const maxCommentSize = 0xffff;
const centralHeaderSignature = 0x02014b50;
const centralHeaderSize = 46;
const localHeaderSize = 30;

export interface ZipEntry extends ArchiveEntry {
  isDeflated: boolean;
  crc: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
}

async function readView(
  fileSystem: FileSystem,
  path: FilePath,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = await fileSystem.readBytes(path, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function readEndRecord(fileSystem: FileSystem, archivePath: FilePath): Promise<DataView> {
  const sizeBytes = await requireFileSize(fileSystem, archivePath);
  const tailSize = Math.min(sizeBytes, endRecordSize + maxCommentSize);
  const tail = await readView(fileSystem, archivePath, sizeBytes - tailSize, tailSize);
  for (let offset = tailSize - endRecordSize; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === endRecordSignature) {
      return new DataView(tail.buffer, tail.byteOffset + offset, endRecordSize);
    }
  }
  throw new Error(`archivePath ${archivePath} has no end of central directory record`);
}

/** fflate reads a central directory only from an archive that is entirely in memory. */
export async function readCentralDirectory(
  fileSystem: FileSystem,
  archivePath: FilePath,
): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(fileSystem, archivePath);
  const entryCount = endRecord.getUint16(10, true);
  let offset = endRecord.getUint32(16, true);
  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const header = await readView(fileSystem, archivePath, offset, centralHeaderSize);
    if (header.getUint32(0, true) !== centralHeaderSignature) {
      throw new Error(`archivePath ${archivePath} has no central header at offset ${offset}`);
    }
    offset += centralHeaderSize;
    const nameSize = header.getUint16(28, true);
    entries.push({
      name: strFromU8(await fileSystem.readBytes(archivePath, offset, nameSize)),
      isDeflated: header.getUint16(10, true) === 8,
      crc: header.getInt32(16, true),
      compressedSizeBytes: header.getUint32(20, true),
      sizeBytes: header.getUint32(24, true),
      localHeaderOffset: header.getUint32(42, true),
    });
    offset += nameSize + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}

export async function readDataOffset(
  fileSystem: FileSystem,
  archivePath: FilePath,
  { localHeaderOffset }: ZipEntry,
): Promise<number> {
  const header = await readView(fileSystem, archivePath, localHeaderOffset, localHeaderSize);
  const nameAndExtraSize = header.getUint16(26, true) + header.getUint16(28, true);
  return localHeaderOffset + localHeaderSize + nameAndExtraSize;
}
