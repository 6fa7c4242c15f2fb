import { randomUUID } from 'expo-crypto';

import { type FilePath, joinPath } from '../../domain/file-path';
import type { ExternalFile } from '../file-system';
import { fileSystem, moveUri } from './file-system';
import { isFileUri, resolveFileUri } from './file-uri';

const storeDirectory: FilePath = 'cache/picked-files';
const retainedBatchCount = 5;

/**
 * Owns the temporary copies that pickers and the iOS Inbox leave behind. A caller may read an
 * `ExternalFile` more than once, so a batch is deleted only after `retainedBatchCount` newer
 * batches, or at the next launch.
 */
export interface PickedFileStore {
  moveFiles(sourceUris: readonly string[]): Promise<ExternalFile[]>;
  moveFile(sourceUri: string): Promise<ExternalFile>;
}

export function createPickedFileStore(): PickedFileStore {
  const batchDirectories: FilePath[] = [];
  const launchCleanup = deleteExpiredDirectory(storeDirectory);

  async function createBatchDirectory(): Promise<FilePath> {
    await launchCleanup;
    const batchDirectory = joinPath(storeDirectory, randomUUID());
    batchDirectories.unshift(batchDirectory);
    await Promise.all(batchDirectories.splice(retainedBatchCount).map(deleteExpiredDirectory));
    await fileSystem.createDirectory(batchDirectory);
    return batchDirectory;
  }

  return {
    async moveFiles(sourceUris) {
      const batchDirectory = await createBatchDirectory();
      return Promise.all(sourceUris.map((uri) => moveToDirectory(uri, batchDirectory)));
    },
    moveFile: async (sourceUri) => moveToDirectory(sourceUri, await createBatchDirectory()),
  };
}

async function moveToDirectory(sourceUri: string, directory: FilePath): Promise<ExternalFile> {
  // The Android gallery returns its own `content:` URI for a file of unknown type.
  if (!isFileUri(sourceUri)) return { uri: sourceUri };

  // Image loaders cache by URI, so a path is never reused.
  const targetPath = joinPath(directory, `${randomUUID()}${getExtension(sourceUri)}`);
  await moveUri(sourceUri, targetPath);
  return { uri: resolveFileUri(targetPath) };
}

function getExtension(uri: string): string {
  return /\.\w+$/.exec(uri)?.[0] ?? '';
}

/** A failed cleanup must not discard a new photo. The next launch tries again. */
export async function deleteExpiredDirectory(path: FilePath): Promise<void> {
  try {
    await fileSystem.deleteEntry(path);
  } catch (error) {
    console.warn(`Failed to delete path ${path}`, error);
  }
}
