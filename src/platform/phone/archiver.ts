import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { Platform } from 'react-native';

import type { ArchiveJobOptions, Archiver } from '../documents';
import { resolveAbsolutePath } from './file-uri';

/**
 * The library's own `signal` option rejects while native code is still writing. Waiting for the
 * native promise lets the caller delete the partial output safely.
 */
async function runJob(
  startJob: () => Promise<unknown>,
  { signal, onProgress }: ArchiveJobOptions,
): Promise<void> {
  if (signal?.aborted) throw new Error('signal was aborted before the archive job started');

  const cancelJob = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelJob);
  try {
    await startJob();
  } finally {
    signal?.removeEventListener('abort', cancelJob);
    subscription.remove();
  }
  if (signal?.aborted) throw new Error('signal was aborted while the archive job was running');
}

export const archiver: Archiver = {
  createArchive(sourcePaths, targetPath, { signal, onProgress } = {}) {
    const absoluteSourcePaths = sourcePaths.map(resolveAbsolutePath);
    // Android reports 0 once, then 1 after every file, so progress is derived from the event count.
    let eventCount = 0;
    const reportProgress = (fraction: number): void => {
      const countedFraction = Math.min(eventCount++ / sourcePaths.length, 1);
      onProgress?.(Platform.OS === 'android' ? countedFraction : fraction);
    };

    return runJob(() => zip(absoluteSourcePaths, resolveAbsolutePath(targetPath), NO_COMPRESSION), {
      signal,
      onProgress: reportProgress,
    });
  },

  async listEntries(archivePath) {
    const entries = await listContents(resolveAbsolutePath(archivePath));
    return entries.map((entry) => ({ name: entry.path, sizeBytes: entry.size }));
  },

  extractArchive(archivePath, targetDirectoryPath, options = {}) {
    return runJob(
      () => unzip(resolveAbsolutePath(archivePath), resolveAbsolutePath(targetDirectoryPath)),
      options,
    );
  },
};
