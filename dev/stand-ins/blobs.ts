import type { FilePath } from '../../src/domain/file-path';
import type { ExternalFile, FileSystem } from '../../src/platform/file-system';
import { readFile } from './read-file';

function createBlob(bytes: Uint8Array, type = ''): Blob {
  return new Blob([bytes.slice()], { type });
}

export function createExternalFile(blob: Blob): ExternalFile {
  return { uri: URL.createObjectURL(blob) };
}

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
  return response.blob();
}

export async function readBlob(
  fileSystem: FileSystem,
  source: FilePath | ExternalFile,
): Promise<Blob> {
  if (typeof source !== 'string') return fetchBlob(source.uri);
  return createBlob(await readFile(fileSystem, source));
}

export async function writeBlob(
  fileSystem: FileSystem,
  targetPath: FilePath,
  blob: Blob,
): Promise<void> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  await fileSystem.deleteEntry(targetPath);
  await fileSystem.appendBytes(targetPath, bytes);
}

export function encodeDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
