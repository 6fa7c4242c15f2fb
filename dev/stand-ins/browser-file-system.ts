import type { FilePath } from '../../src/domain/file-path';
import type { FileSystem } from '../../src/platform/file-system';
import { encodeDataUri, fetchBlob } from './blobs';
import type { Entry, EntryStore } from './entry-store';

type Chunks = Uint8Array<ArrayBuffer>[];

const freeBytes = 16_000_000_000;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getEntrySize(entry: Entry | undefined): number {
  if (entry?.kind !== 'file') return 0;
  return entry.chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0);
}

function sliceChunks(chunks: Chunks, offset: number, byteCount: number): Uint8Array {
  const sizeBytes = getEntrySize({ kind: 'file', chunks });
  const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, sizeBytes - offset)));
  let skipCount = offset;
  let copiedCount = 0;
  for (const chunk of chunks) {
    const part = chunk.subarray(skipCount, skipCount + bytes.length - copiedCount);
    bytes.set(part, copiedCount);
    copiedCount += part.length;
    skipCount = Math.max(0, skipCount - chunk.length);
  }
  return bytes;
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

export function createBrowserFileSystem({ entries, setEntry }: EntryStore): FileSystem {
  const imageUris = new WeakMap<Entry, string>();

  function listDescendants(path: FilePath): string[] {
    return [...entries.keys()].filter((entryPath) => entryPath.startsWith(`${path}/`));
  }

  function getChunks(path: FilePath): Chunks {
    const entry = entries.get(path);
    if (entry?.kind !== 'file') throw new Error(`path ${path} is not a file`);
    return entry.chunks;
  }

  function writeFile(path: FilePath, chunks: Chunks): void {
    const parentPath = getParentPath(path);
    if (parentPath.includes('/') && entries.get(parentPath)?.kind !== 'directory') {
      throw new Error(`the parent directory of path ${path} does not exist`);
    }
    setEntry(path, { kind: 'file', chunks });
  }

  function createFile(path: FilePath, chunks: Chunks): void {
    if (entries.has(path)) throw new Error(`path ${path} already exists`);
    writeFile(path, chunks);
  }

  return {
    async createDirectory(path) {
      for (let current: string = path; current.includes('/'); current = getParentPath(current)) {
        if (!entries.has(current)) setEntry(current, { kind: 'directory' });
      }
    },
    listDirectory: async (path) =>
      listDescendants(path)
        .filter((entryPath) => getParentPath(entryPath) === path)
        .map((entryPath) => entryPath.slice(path.length + 1)),
    async getFileSize(path) {
      const entry = entries.get(path);
      return entry?.kind === 'file' ? getEntrySize(entry) : null;
    },
    getDirectorySize: async (path) =>
      listDescendants(path).reduce((sum, child) => sum + getEntrySize(entries.get(child)), 0),
    getFreeBytes: async () => freeBytes,
    readBytes: async (path, offset, byteCount) => sliceChunks(getChunks(path), offset, byteCount),
    async readBase64(path) {
      const dataUri = await encodeDataUri(new Blob(getChunks(path)));
      return dataUri.split(',')[1] ?? '';
    },
    async appendBytes(path, bytes) {
      writeFile(path, [...(entries.has(path) ? getChunks(path) : []), bytes.slice()]);
    },
    async writeBase64(path, base64) {
      createFile(path, [decodeBase64(base64)]);
    },
    async copyFile(source, targetPath) {
      if (typeof source === 'string') return createFile(targetPath, getChunks(source));
      const blob = await fetchBlob(source.uri);
      createFile(targetPath, [new Uint8Array(await blob.arrayBuffer())]);
    },
    async moveFile(sourcePath, targetPath) {
      createFile(targetPath, getChunks(sourcePath));
      setEntry(sourcePath, null);
    },
    async deleteEntry(path) {
      for (const entryPath of [path, ...listDescendants(path)]) setEntry(entryPath, null);
    },
    getImageUri(path) {
      const entry = entries.get(path);
      // As on a phone, the URI of a missing file fails only when an image loads it.
      if (entry?.kind !== 'file') return 'data:,';
      const uri = imageUris.get(entry) ?? URL.createObjectURL(new Blob(entry.chunks));
      imageUris.set(entry, uri);
      return uri;
    },
  };
}
