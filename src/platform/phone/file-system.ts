import { Directory, File, FileMode } from 'expo-file-system';
// The legacy API runs off the JavaScript thread; the `File` and `Directory` equivalents block it.
import {
  copyAsync,
  deleteAsync,
  EncodingType,
  getFreeDiskStorageAsync,
  getInfoAsync,
  makeDirectoryAsync,
  moveAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';

import type { FilePath } from '../../domain/file-path';
import type { ExternalFile, FileSystem } from '../file-system';
import { getParentUri, resolveFileUri, resolveSourceUri } from './file-uri';

export async function getUriSize(uri: string): Promise<number | null> {
  const info = await getInfoAsync(uri);
  return info.exists ? info.size : null;
}

export async function readUriBytes(
  uri: string,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  // File handles are synchronous. This native call also yields to the event loop between chunks.
  if ((await getUriSize(uri)) === null) throw new Error(`uri ${uri} does not exist`);

  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function deleteUri(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

/** Moves a file that a native module wrote to the cache directory. */
export async function moveUri(sourceUri: string, targetPath: FilePath): Promise<void> {
  await moveAsync({ from: sourceUri, to: resolveNewFileUri(targetPath) });
}

/** Native copy and move overwrite the target, and Android's copy creates missing parents. */
function resolveNewFileUri(targetPath: FilePath): string {
  const targetUri = resolveFileUri(targetPath);
  if (new File(targetUri).exists) throw new Error(`targetPath ${targetPath} already exists`);
  if (!directoryExists(getParentUri(targetUri))) {
    throw new Error(`The parent directory of targetPath ${targetPath} does not exist`);
  }
  return targetUri;
}

/** `getInfoAsync` is avoided for this check because it sums the sizes of all descendants. */
function directoryExists(uri: string): boolean {
  return new Directory(uri).exists;
}

async function listDirectory(path: FilePath): Promise<string[]> {
  const uri = resolveFileUri(path);
  return directoryExists(uri) ? readDirectoryAsync(uri) : [];
}

async function appendBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
  const uri = resolveFileUri(path);
  const previousSize = await getUriSize(uri);
  const file = new File(uri);
  if (previousSize === null) file.create();

  // `File.write` with `append` raises an uncatchable exception on iOS when the disk is full.
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }

  const expectedSize = (previousSize ?? 0) + bytes.length;
  if (file.size !== expectedSize) {
    throw new Error(`path ${path} has ${file.size} bytes after append, expected ${expectedSize}`);
  }
}

async function copyFile(source: FilePath | ExternalFile, targetPath: FilePath): Promise<void> {
  const targetUri = resolveNewFileUri(targetPath);
  try {
    await copyAsync({ from: resolveSourceUri(source), to: targetUri });
  } catch (error) {
    await deleteUri(targetUri);
    throw error;
  }
}

export const fileSystem: FileSystem = {
  createDirectory: (path) => makeDirectoryAsync(resolveFileUri(path), { intermediates: true }),
  listDirectory,
  getFileSize: (path) => getUriSize(resolveFileUri(path)),
  getDirectorySize: async (path) => (await getUriSize(resolveFileUri(path))) ?? 0,
  getFreeBytes: () => getFreeDiskStorageAsync(),
  readBytes: (path, offset, byteCount) => readUriBytes(resolveFileUri(path), offset, byteCount),
  readBase64: (path) => new File(resolveFileUri(path)).base64(),
  appendBytes,
  writeBase64: (path, base64) =>
    writeAsStringAsync(resolveFileUri(path), base64, { encoding: EncodingType.Base64 }),
  copyFile,
  moveFile: (sourcePath, targetPath) => moveUri(resolveFileUri(sourcePath), targetPath),
  deleteEntry: (path) => deleteUri(resolveFileUri(path)),
  getImageUri: resolveFileUri,
};
