import type { FilePath } from '../../domain/file-path';
import { splitIntoBatches } from '../../domain/record-list';
import type { PlatformContext } from '../service-context';
import { reportProgress, type JobOptions } from './job-progress';

/** The bytes that start and end each format, one character for each byte. */
const jpegMarkers = { start: '\xff\xd8\xff', end: '\xff\xd9' };
const pngMarkers = { start: '\x89PNG', end: 'IEND' };
/** Holds either start marker. */
const headerByteCount = 4;
/** Some encoders write padding after the end marker. */
const trailerByteCount = 1024;
const imagesPerBatch = 50;

/** `header` and `trailer` are the start and the end of the file `path`, and may overlap. */
export function hasImageMarkers(path: FilePath, header: Uint8Array, trailer: Uint8Array): boolean {
  const { start, end } = path.endsWith('.png') ? pngMarkers : jpegMarkers;
  return (
    String.fromCharCode(...header.subarray(0, start.length)) === start &&
    String.fromCharCode(...trailer.subarray(-trailerByteCount)).includes(end)
  );
}

/** Returns the size in bytes, or null if the file is missing or lacks its start or end marker. */
export async function readIntactImageSize(
  { platform: { fileSystem } }: PlatformContext,
  path: FilePath,
): Promise<number | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes) return null;
  const trailerOffset = Math.max(sizeBytes - trailerByteCount, 0);
  const header = await fileSystem.readBytes(path, 0, headerByteCount);
  const trailer = await fileSystem.readBytes(path, trailerOffset, trailerByteCount);
  return hasImageMarkers(path, header, trailer) ? sizeBytes : null;
}

/** Returns the sizes of image files in bytes. A missing or damaged file has no entry. */
export async function readIntactImageSizes(
  context: PlatformContext,
  paths: readonly FilePath[],
  options: JobOptions = {},
): Promise<Map<FilePath, number>> {
  const sizesByPath = new Map<FilePath, number>();
  async function measureImage(path: FilePath): Promise<void> {
    const sizeBytes = await readIntactImageSize(context, path);
    if (sizeBytes !== null) sizesByPath.set(path, sizeBytes);
  }
  for (const batch of splitIntoBatches(paths, imagesPerBatch)) {
    await reportProgress(options, 0);
    await Promise.all(batch.map(measureImage));
  }
  return sizesByPath;
}
