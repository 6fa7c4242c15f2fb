import type { FilePath } from '../../domain/file-path';
import { tryDeleteUnreferencedImages } from '../files/delete-unreferenced-images';
import { throwIfCancelled, type JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import type { ServiceContext } from '../service-context';

/**
 * Runs a file job after every earlier backup job, because the archiver handles one call at a time.
 * Afterwards deletes the unreferenced images, which the job kept from being deleted.
 */
export async function runBackupJob<T>(
  context: ServiceContext,
  options: JobOptions,
  job: (workDirectoryPath: FilePath) => Promise<T>,
): Promise<T> {
  try {
    return await context.backups.mutex.runExclusive(() => {
      throwIfCancelled(options);
      return runFileJob(context, job);
    });
  } catch (error) {
    // The archiver reports cancellation with an error of its own.
    throwIfCancelled(options);
    throw error;
  } finally {
    await tryDeleteUnreferencedImages(context);
  }
}
