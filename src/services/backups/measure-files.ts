import type { FilePath } from '../../domain/file-path';
import { reportProgress, type JobOptions } from '../files/job-progress';
import type { ServiceContext } from '../service-context';

const filesPerProgressReport = 100;

/** Returns the size in bytes of each file of `paths` that exists. */
export async function measureFiles(
  { platform }: ServiceContext,
  paths: readonly FilePath[],
  options: JobOptions,
): Promise<Map<FilePath, number>> {
  const sizesByPath = new Map<FilePath, number>();
  for (const [index, path] of paths.entries()) {
    if (index % filesPerProgressReport === 0) await reportProgress(options, index / paths.length);
    const sizeBytes = await platform.fileSystem.getFileSize(path);
    if (sizeBytes !== null) sizesByPath.set(path, sizeBytes);
  }
  return sizesByPath;
}
