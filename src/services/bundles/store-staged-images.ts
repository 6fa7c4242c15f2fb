import { createInvalidBundleError } from '../../domain/exchange/bundle-errors';
import { classifyWriteError } from '../files/free-space';
import { writeImageFiles } from '../files/image-files';
import { reportProgress, type JobOptions } from '../files/job-progress';
import { writeThumbnail } from '../photos/write-thumbnail';
import type { ServiceContext } from '../service-context';
import type { StagedImage } from './stage-bundle';

/** Writing the thumbnail also proves that the image can be decoded. */
async function storeImage(context: ServiceContext, image: StagedImage): Promise<void> {
  const { fileSystem } = context.platform;
  await fileSystem.moveFile(image.stagedPath, image.path);
  try {
    await writeThumbnail(context, image.path, image.thumbnailPath);
  } catch (error) {
    const cause = await classifyWriteError(context, error);
    throw cause === error
      ? createInvalidBundleError('One of its images is damaged.', cause)
      : cause;
  }
  // A signature has no thumbnail.
  if (image.path.endsWith('.png')) await fileSystem.deleteEntry(image.thumbnailPath);
}

/** Moves `images` to their reserved paths, then runs `commit`. A failure deletes them again. */
export function storeStagedImages<T>(
  context: ServiceContext,
  images: readonly StagedImage[],
  options: JobOptions,
  commit: () => Promise<T>,
): Promise<T> {
  const paths = images.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]);
  return writeImageFiles(context, paths, async () => {
    for (const [index, image] of images.entries()) {
      await reportProgress(options, index / images.length);
      await storeImage(context, image);
    }
    await reportProgress(options, 1);
    return commit();
  });
}
