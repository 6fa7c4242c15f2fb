import { Inflate, Zip, ZipPassThrough } from 'fflate';

import { getFileName, joinPath, type FilePath } from '../../src/domain/file-path';
import type { ArchiveJobOptions, Archiver } from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/file-system';
import { requireFileSize, requireMissingFile } from './read-file';
import { readCentralDirectory, readDataOffset, type ZipEntry } from './zip-central-directory';

const maxChunkBytes = 1_000_000;

/** Copies a byte range to a file through a synchronous fflate stream, one chunk at a time. */
interface RangeTransfer {
  sourcePath: FilePath;
  offset: number;
  byteCount: number;
  targetPath: FilePath;
  push: (chunk: Uint8Array, isFinal: boolean) => void;
  /** The stream adds its output here, and the transfer drains it after each `push`. */
  outputChunks: Uint8Array[];
  signal: AbortSignal | undefined;
}

async function drainChunks(
  fileSystem: FileSystem,
  targetPath: FilePath,
  chunks: Uint8Array[],
): Promise<void> {
  for (const chunk of chunks.splice(0)) await fileSystem.appendBytes(targetPath, chunk);
}

async function transferRange(fileSystem: FileSystem, transfer: RangeTransfer): Promise<void> {
  const { sourcePath, targetPath } = transfer;
  const endOffset = transfer.offset + transfer.byteCount;
  let offset = transfer.offset;
  do {
    if (transfer.signal?.aborted) throw new Error(`transfer to ${targetPath} was aborted`);
    const chunkSize = Math.min(maxChunkBytes, endOffset - offset);
    const chunk = await fileSystem.readBytes(sourcePath, offset, chunkSize);
    if (chunk.length < chunkSize) throw new Error(`sourcePath ${sourcePath} is truncated`);
    offset += chunkSize;
    transfer.push(chunk, offset === endOffset);
    await drainChunks(fileSystem, targetPath, transfer.outputChunks);
  } while (offset < endOffset);
}

async function extractEntry(
  fileSystem: FileSystem,
  archivePath: FilePath,
  entry: ZipEntry,
  targetDirectoryPath: FilePath,
  { signal }: ArchiveJobOptions,
): Promise<void> {
  const segments = entry.name.split(/[/\\]/);
  if (segments[0] === '' || segments.includes('..')) {
    throw new Error(`entry name ${entry.name} is outside ${targetDirectoryPath}`);
  }
  if (segments.length > 1) {
    const parentName = segments.slice(0, -1).join('/');
    await fileSystem.createDirectory(joinPath(targetDirectoryPath, parentName));
  }
  if (entry.name.endsWith('/')) return;

  const targetPath = joinPath(targetDirectoryPath, segments.join('/'));
  const outputChunks: Uint8Array[] = [];
  // fflate exposes CRC-32 only through its zip entry streams.
  const checksumStream = new ZipPassThrough(entry.name);
  checksumStream.ondata = (_error, chunk) => outputChunks.push(chunk);
  const inputStream = entry.isDeflated
    ? new Inflate((chunk, isFinal) => checksumStream.push(chunk, isFinal))
    : checksumStream;
  await fileSystem.deleteEntry(targetPath);
  await transferRange(fileSystem, {
    sourcePath: archivePath,
    offset: await readDataOffset(fileSystem, archivePath, entry),
    byteCount: entry.compressedSizeBytes,
    targetPath,
    push: (chunk, isFinal) => inputStream.push(chunk, isFinal),
    outputChunks,
    signal,
  });
  if (checksumStream.crc !== entry.crc) throw new Error(`entry ${entry.name} has a CRC mismatch`);
}

export function createZipArchiver(fileSystem: FileSystem): Archiver {
  return {
    async createArchive(sourcePaths, targetPath, options = {}) {
      await requireMissingFile(fileSystem, targetPath);
      const outputChunks: Uint8Array[] = [];
      const zip = new Zip((error, chunk) => {
        if (error) throw error;
        outputChunks.push(chunk);
      });
      for (const [index, sourcePath] of sourcePaths.entries()) {
        const entryStream = new ZipPassThrough(getFileName(sourcePath));
        zip.add(entryStream);
        await transferRange(fileSystem, {
          sourcePath,
          offset: 0,
          byteCount: await requireFileSize(fileSystem, sourcePath),
          targetPath,
          push: (chunk, isFinal) => entryStream.push(chunk, isFinal),
          outputChunks,
          signal: options.signal,
        });
        options.onProgress?.((index + 1) / sourcePaths.length);
      }
      zip.end();
      await drainChunks(fileSystem, targetPath, outputChunks);
    },

    async listEntries(archivePath) {
      const entries = await readCentralDirectory(fileSystem, archivePath);
      return entries.map(({ name, sizeBytes }) => ({ name, sizeBytes }));
    },

    async extractArchive(archivePath, targetDirectoryPath, options = {}) {
      const entries = await readCentralDirectory(fileSystem, archivePath);
      for (const [index, entry] of entries.entries()) {
        await extractEntry(fileSystem, archivePath, entry, targetDirectoryPath, options);
        options.onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
