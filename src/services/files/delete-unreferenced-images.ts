import {
  dequeueImages,
  dequeueReferencedImages,
  readOrphanedImages,
} from '../../storage/image-cleanup-queue';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { yieldToEventLoop } from './job-progress';
import { deleteReducedCopies } from './reduced-copies';

const batchSize = 100;

/** Stops while a file job runs, because the job may be reading an image that has lost its row. */
export function deleteUnreferencedImages(context: ServiceContext): Promise<void> {
  const { storage, platform, fileJobs, launchId } = context;
  return fileJobs.cleanupMutex.runExclusive(async () => {
    while (fileJobs.activeCount === 0) {
      const paths = await readOrphanedImages(storage, launchId, batchSize);
      if (paths.length === 0) break;
      for (const path of paths) {
        await platform.fileSystem.deleteEntry(path);
        await deleteReducedCopies(context, path);
      }
      await dequeueImages(storage, paths);
      await yieldToEventLoop();
    }
    await dequeueReferencedImages(storage);
  });
}

/** Never rejects, because the next launch repeats the cleanup. */
export function tryDeleteUnreferencedImages(context: ServiceContext): Promise<void> {
  return runInBackground('deleteUnreferencedImages', () => deleteUnreferencedImages(context));
}
