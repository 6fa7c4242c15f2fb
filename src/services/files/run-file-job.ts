import { joinPath, type FilePath } from '../../domain/file-path';
import type { ServiceContext } from '../service-context';
import { classifyWriteError } from './free-space';

const jobsDirectoryPath: FilePath = 'cache/jobs';

/**
 * Runs an export, import, backup or restore with a new, empty directory. No stored image is
 * deleted meanwhile. If `job` rejects, the directory is deleted. Otherwise whatever `job` leaves
 * there stays until the next launch, because another app may still be reading a shared file.
 */
export async function runFileJob<T>(
  context: ServiceContext,
  job: (workDirectoryPath: FilePath) => Promise<T>,
): Promise<T> {
  const { fileSystem, crypto } = context.platform;
  const workDirectoryPath = joinPath(
    jobsDirectoryPath,
    `${context.launchId}.${crypto.createUuid()}`,
  );
  context.fileJobs.activeCount += 1;
  try {
    await context.fileJobs.cleanupMutex.waitForUnlock();
    await fileSystem.createDirectory(workDirectoryPath);
    return await job(workDirectoryPath);
  } catch (error) {
    const classifiedError = await classifyWriteError(context, error);
    await fileSystem.deleteEntry(workDirectoryPath);
    throw classifiedError;
  } finally {
    context.fileJobs.activeCount -= 1;
  }
}

export async function deleteEarlierJobFiles(context: ServiceContext): Promise<void> {
  const { fileSystem } = context.platform;
  for (const entryName of await fileSystem.listDirectory(jobsDirectoryPath)) {
    if (entryName.startsWith(context.launchId)) continue;
    await fileSystem.deleteEntry(joinPath(jobsDirectoryPath, entryName));
  }
}
