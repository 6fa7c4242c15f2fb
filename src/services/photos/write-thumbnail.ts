import type { FilePath } from '../../domain/file-path';
import type { ServiceContext } from '../service-context';

const thumbnailEdgePx = 400;
const thumbnailQuality = 0.7;

export async function writeThumbnail(
  context: ServiceContext,
  sourcePath: FilePath,
  targetPath: FilePath,
): Promise<void> {
  await context.platform.imageEncoder.encodeJpeg({
    source: sourcePath,
    targetPath,
    maxEdgePx: thumbnailEdgePx,
    quality: thumbnailQuality,
  });
}
