import { joinPath, type FilePath } from '../../domain/file-path';
import { enqueueNewImages } from '../../storage/image-cleanup-queue';
import type { ServiceContext } from '../service-context';
import { classifyWriteError } from './free-space';

export const imageDirectoryPath: FilePath = 'documents/images';

export function createImagePath(context: ServiceContext, extension: 'jpg' | 'png'): FilePath {
  return joinPath(imageDirectoryPath, `${context.platform.crypto.createUuid()}.${extension}`);
}

/**
 * Runs `write`, which creates the new files `paths` and may end by committing their rows. If it
 * rejects, the files are deleted. If no row or draft ever refers to one, a later launch deletes it.
 */
export async function writeImageFiles<T>(
  context: ServiceContext,
  paths: readonly FilePath[],
  write: () => Promise<T>,
): Promise<T> {
  const { fileSystem } = context.platform;
  try {
    await enqueueNewImages(context.storage, paths, context.launchId);
    await fileSystem.createDirectory(imageDirectoryPath);
    return await write();
  } catch (error) {
    const classifiedError = await classifyWriteError(context, error);
    for (const path of paths) await fileSystem.deleteEntry(path);
    throw classifiedError;
  }
}
