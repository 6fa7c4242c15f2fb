import { backupReserveBytes } from '../../domain/backup-rules';
import { getFileName, joinPath, type FilePath } from '../../domain/file-path';
import { readJpegSize } from '../../formats/bundle/image-data';
import type { ImageSize } from '../../platform/images';
import { getResourceMutex } from '../resource-mutex';
import type { PlatformContext, ServiceContext } from '../service-context';
import { hasImageMarkers } from './intact-image-sizes';

/**
 * Holds one directory for each stored image, with one JPEG for each long edge. Stored images are
 * immutable, so a copy is never stale. Any of it can be deleted, by the system too.
 */
const reducedCopyDirectoryPath: FilePath = 'cache/reduced';

const reducedQuality = 0.6;
/** The copies for about eight long reports. */
const maxTotalBytes = 100_000_000;

export interface MeasuredImage extends ImageSize {
  path: FilePath;
  sizeBytes: number;
}

function getCopyDirectoryPath(imagePath: FilePath): FilePath {
  return joinPath(reducedCopyDirectoryPath, getFileName(imagePath));
}

/** Call it after deleting the image itself, so that a concurrent `getReducedCopy` leaves none. */
export function deleteReducedCopies(
  { platform }: PlatformContext,
  imagePath: FilePath,
): Promise<void> {
  return platform.fileSystem.deleteEntry(getCopyDirectoryPath(imagePath));
}

export function deleteAllReducedCopies({ platform }: PlatformContext): Promise<void> {
  return platform.fileSystem.deleteEntry(reducedCopyDirectoryPath);
}

/** False if the copies would take the space that is reserved for a day's photos. */
export async function canKeepReducedCopies({ platform }: PlatformContext): Promise<boolean> {
  return (await platform.fileSystem.getFreeBytes()) >= backupReserveBytes;
}

/** Deletes nothing while a file job runs, because the job may be reading a copy. */
export function deleteExcessReducedCopies(context: ServiceContext): Promise<void> {
  const { fileJobs, platform } = context;
  return fileJobs.cleanupMutex.runExclusive(async () => {
    if (fileJobs.activeCount > 0) return;
    const totalBytes = await platform.fileSystem.getDirectorySize(reducedCopyDirectoryPath);
    if (totalBytes <= maxTotalBytes && (await canKeepReducedCopies(context))) return;
    await deleteAllReducedCopies(context);
  });
}

/** A copy is small, so one read of all of it is faster than separate reads of its two ends. */
async function findIntactCopy(
  { platform: { fileSystem } }: PlatformContext,
  path: FilePath,
): Promise<MeasuredImage | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes) return null;
  const bytes = await fileSystem.readBytes(path, 0, sizeBytes);
  const size = hasImageMarkers(path, bytes, bytes) ? readJpegSize(bytes) : null;
  return size && { ...size, path, sizeBytes };
}

async function writeCopy(
  context: PlatformContext,
  imagePath: FilePath,
  edgePx: number,
  path: FilePath,
): Promise<MeasuredImage> {
  const { fileSystem, imageEncoder } = context.platform;
  try {
    await fileSystem.deleteEntry(path);
    await fileSystem.createDirectory(getCopyDirectoryPath(imagePath));
    const size = await imageEncoder.encodeJpeg({
      source: imagePath,
      targetPath: path,
      maxEdgePx: edgePx,
      quality: reducedQuality,
    });
    return { ...size, path, sizeBytes: (await fileSystem.getFileSize(path)) ?? 0 };
  } catch (error) {
    await fileSystem.deleteEntry(path);
    throw error;
  } finally {
    const isImageDeleted = (await fileSystem.getFileSize(imagePath)) === null;
    if (isImageDeleted) await deleteReducedCopies(context, imagePath);
  }
}

/** Returns the copy of `imagePath` with a long edge of at most `edgePx`. Encodes it only once. */
export function getReducedCopy(
  context: PlatformContext,
  imagePath: FilePath,
  edgePx: number,
): Promise<MeasuredImage> {
  const path = joinPath(getCopyDirectoryPath(imagePath), `${edgePx}.jpg`);
  return getResourceMutex(context.platform.imageEncoder).runExclusive(
    async () =>
      (await findIntactCopy(context, path)) ?? writeCopy(context, imagePath, edgePx, path),
  );
}
