import type { FilePath } from '../../src/domain/file-path';
import type { FileSystem } from '../../src/platform/file-system';

export async function requireFileSize(fileSystem: FileSystem, path: FilePath): Promise<number> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) throw new Error(`path ${path} does not exist`);
  return sizeBytes;
}

export async function readFile(fileSystem: FileSystem, path: FilePath): Promise<Uint8Array> {
  return fileSystem.readBytes(path, 0, await requireFileSize(fileSystem, path));
}

export async function requireMissingFile(fileSystem: FileSystem, path: FilePath): Promise<void> {
  if ((await fileSystem.getFileSize(path)) !== null) throw new Error(`path ${path} already exists`);
}
