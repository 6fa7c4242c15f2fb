import type { FilePath } from '../../domain/file-path';
import type { ServiceContext } from '../service-context';

/** Returns sizes in bytes. A missing or empty file has no entry. */
export async function readFileSizes(
  context: ServiceContext,
  paths: readonly FilePath[],
): Promise<Map<FilePath, number>> {
  const sizesByPath = new Map<FilePath, number>();
  for (const path of paths) {
    const byteCount = await context.platform.fileSystem.getFileSize(path);
    if (byteCount) sizesByPath.set(path, byteCount);
  }
  return sizesByPath;
}
