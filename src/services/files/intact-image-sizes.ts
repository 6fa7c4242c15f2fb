import type { FilePath } from '../../domain/file-path';
import type { ServiceContext } from '../service-context';

/** The bytes that start and end each format, one character for each byte. */
const jpegMarkers = { start: '\xff\xd8\xff', end: '\xff\xd9' };
const pngMarkers = { start: '\x89PNG', end: 'IEND' };
/** Some encoders write padding after the end marker. */
const trailerByteCount = 1024;

/** Returns the size in bytes, or null if the file is missing or lacks its start or end marker. */
export async function readIntactImageSize(
  { platform: { fileSystem } }: Pick<ServiceContext, 'platform'>,
  path: FilePath,
): Promise<number | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes) return null;
  const { start, end } = path.endsWith('.png') ? pngMarkers : jpegMarkers;
  const trailerOffset = Math.max(sizeBytes - trailerByteCount, 0);
  const header = await fileSystem.readBytes(path, 0, start.length);
  const trailer = await fileSystem.readBytes(path, trailerOffset, trailerByteCount);
  const isIntact =
    String.fromCharCode(...header) === start && String.fromCharCode(...trailer).includes(end);
  return isIntact ? sizeBytes : null;
}

/** Returns the sizes of image files in bytes. A missing or damaged file has no entry. */
export async function readIntactImageSizes(
  context: ServiceContext,
  paths: readonly FilePath[],
): Promise<Map<FilePath, number>> {
  const sizesByPath = new Map<FilePath, number>();
  for (const path of paths) {
    const sizeBytes = await readIntactImageSize(context, path);
    if (sizeBytes !== null) sizesByPath.set(path, sizeBytes);
  }
  return sizesByPath;
}
