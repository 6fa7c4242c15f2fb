import type { FilePath } from '../../src/domain/file-path';
import type { ExternalFile, FileSystem } from '../../src/platform/file-system';

const rootDirectories = ['documents', 'cache'];
const defaultCapacityBytes = 8 * 1024 ** 3;

/** Holds appended chunks separately, so that appending does not copy the file. */
interface StoredFile {
  chunks: Uint8Array[];
  sizeBytes: number;
}

export function createDiskFullError(): Error {
  return new Error('ENOSPC: No space left on device');
}

function getParentPath(path: string) {
  return path.slice(0, path.lastIndexOf('/'));
}

function isInside(path: string, directoryPath: string) {
  return path.startsWith(`${directoryPath}/`);
}

/** An in-memory file system that rejects what a phone rejects. */
export class FakeFileSystem implements FileSystem {
  largestReadBytes = 0;
  largestWriteBytes = 0;

  private capacityBytes = defaultCapacityBytes;
  private usedBytes = 0;
  private readonly directories = new Set(rootDirectories);
  private readonly files = new Map<FilePath, StoredFile>();
  private readonly externalFiles = new Map<string, Uint8Array>();

  async createDirectory(path: FilePath) {
    this.assertMissing(path);
    this.addDirectories(path);
  }

  async listDirectory(path: FilePath) {
    return [...this.directories, ...this.files.keys()]
      .filter((entryPath) => getParentPath(entryPath) === path)
      .map((entryPath) => entryPath.slice(path.length + 1));
  }

  async getFileSize(path: FilePath) {
    return this.files.get(path)?.sizeBytes ?? null;
  }

  async getDirectorySize(path: FilePath) {
    return this.listFiles(path).reduce((sum, file) => sum + this.getFile(file).sizeBytes, 0);
  }

  async getFreeBytes() {
    return this.capacityBytes - this.usedBytes;
  }

  async readBytes(path: FilePath, offset: number, byteCount: number) {
    const bytes = this.getContents(path).slice(offset, offset + byteCount);
    this.largestReadBytes = Math.max(this.largestReadBytes, bytes.length);
    return bytes;
  }

  async readBase64(path: FilePath) {
    const bytes = this.getContents(path);
    this.largestReadBytes = Math.max(this.largestReadBytes, bytes.length);
    return Buffer.from(bytes).toString('base64');
  }

  async appendBytes(path: FilePath, bytes: Uint8Array) {
    this.largestWriteBytes = Math.max(this.largestWriteBytes, bytes.length);
    this.appendChunk(path, bytes);
  }

  async writeBase64(path: FilePath, base64: string) {
    const bytes = Buffer.from(base64, 'base64');
    this.largestWriteBytes = Math.max(this.largestWriteBytes, bytes.length);
    this.writeFile(path, bytes);
  }

  async copyFile(source: FilePath | ExternalFile, targetPath: FilePath) {
    this.writeFile(targetPath, this.readFile(source));
  }

  async moveFile(sourcePath: FilePath, targetPath: FilePath) {
    const file = this.getFile(sourcePath);
    this.assertWritable(targetPath);
    this.assertMissing(targetPath);
    this.files.delete(sourcePath);
    this.files.set(targetPath, file);
  }

  async deleteEntry(path: FilePath) {
    this.removeContents(path);
    this.directories.delete(path);
    this.removeFile(path);
  }

  getImageUri(path: FilePath) {
    return `file:///${path}`;
  }

  // The members below are for tests and stand-ins. They are not counted as reads or writes.

  hasFile(path: FilePath) {
    return this.files.has(path);
  }

  /** Lists files recursively; without `directoryPath`, all files of the app. */
  listFiles(directoryPath?: FilePath | 'documents' | 'cache') {
    const paths = [...this.files.keys()];
    return paths.filter((path) => !directoryPath || isInside(path, directoryPath)).sort();
  }

  readFile(source: FilePath | ExternalFile): Uint8Array {
    if (typeof source === 'string') return this.getContents(source).slice();
    const bytes = this.externalFiles.get(source.uri);
    if (!bytes) throw new Error(`ENOENT: external file ${source.uri} does not exist`);
    return bytes.slice();
  }

  /** Creates a file, as a native module does. */
  writeFile(path: FilePath, bytes: Uint8Array) {
    this.assertMissing(path);
    this.appendChunk(path, bytes);
  }

  /** As `writeFile`, but first creates the missing parent directories. */
  writeFileWithParents(path: FilePath, bytes: Uint8Array) {
    this.addDirectories(getParentPath(path));
    this.writeFile(path, bytes);
  }

  /** Creates a file that belongs to another app and uses none of the capacity. */
  createExternalFile(bytes: Uint8Array, fileName = 'file'): ExternalFile {
    const uri = `content://external/${this.externalFiles.size + 1}/${encodeURIComponent(fileName)}`;
    this.externalFiles.set(uri, new Uint8Array(bytes));
    return { uri };
  }

  setFreeBytes(freeBytes: number) {
    this.capacityBytes = this.usedBytes + freeBytes;
  }

  /** Deletes everything below `cache/`, as the operating system may at any time. */
  clearCache() {
    this.removeContents('cache');
  }

  /** Runs `operation` without the capacity limit, and without recording its reads and writes. */
  async runUnmetered<Result>(operation: () => Promise<Result>) {
    const { largestReadBytes, largestWriteBytes } = this;
    this.capacityBytes += defaultCapacityBytes;
    try {
      return await operation();
    } finally {
      this.capacityBytes = Math.max(this.usedBytes, this.capacityBytes - defaultCapacityBytes);
      this.largestReadBytes = largestReadBytes;
      this.largestWriteBytes = largestWriteBytes;
    }
  }

  resetStatistics() {
    this.largestReadBytes = 0;
    this.largestWriteBytes = 0;
  }

  private addDirectories(path: string) {
    for (let current = path; current.includes('/'); current = getParentPath(current)) {
      this.directories.add(current);
    }
  }

  /** A write that exceeds the capacity leaves a partial file, as on a real disk. */
  private appendChunk(path: FilePath, bytes: Uint8Array) {
    this.assertWritable(path);
    const chunk = new Uint8Array(bytes.subarray(0, this.capacityBytes - this.usedBytes));
    const file = this.files.get(path) ?? { chunks: [], sizeBytes: 0 };
    file.chunks.push(chunk);
    file.sizeBytes += chunk.length;
    this.files.set(path, file);
    this.usedBytes += chunk.length;
    if (chunk.length < bytes.length) throw createDiskFullError();
  }

  private getFile(path: FilePath) {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: file ${path} does not exist`);
    return file;
  }

  private getContents(path: FilePath) {
    const file = this.getFile(path);
    const [firstChunk] = file.chunks;
    if (firstChunk?.length === file.sizeBytes) return firstChunk;
    const contents = new Uint8Array(Buffer.concat(file.chunks));
    file.chunks = [contents];
    return contents;
  }

  private removeFile(path: FilePath) {
    this.usedBytes -= this.files.get(path)?.sizeBytes ?? 0;
    this.files.delete(path);
  }

  private removeContents(directoryPath: FilePath | 'cache') {
    this.listFiles(directoryPath).forEach((path) => this.removeFile(path));
    for (const path of this.directories) {
      if (isInside(path, directoryPath)) this.directories.delete(path);
    }
  }

  private assertWritable(path: FilePath) {
    if (this.directories.has(path)) throw new Error(`EISDIR: ${path} is a directory`);
    if (!this.directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: the parent directory of ${path} does not exist`);
    }
    if (Buffer.byteLength(path.slice(path.lastIndexOf('/') + 1)) > 255) {
      throw new Error(`ENAMETOOLONG: the file name of ${path} exceeds 255 bytes`);
    }
  }

  private assertMissing(path: FilePath) {
    if (this.files.has(path)) throw new Error(`EEXIST: ${path} already exists`);
  }
}
