import { toTimestamp } from '../../domain/calendar-date';
import { maxPhotoEdgePx } from '../../domain/limits';
import type { PhotoContent } from '../../domain/records/photo';
import type { ExternalFile } from '../../platform/file-system';
import { createImagePath, writeImageFiles } from '../files/image-files';
import type { ServiceContext } from '../service-context';
import { writeThumbnail } from './write-thumbnail';

const photoQuality = 0.8;

/** Stores a picked image as a photo that no record owns yet. */
export function createPhoto(context: ServiceContext, source: ExternalFile): Promise<PhotoContent> {
  const { imageEncoder, crypto, clock } = context.platform;
  const filePath = createImagePath(context, 'jpg');
  const thumbnailPath = createImagePath(context, 'jpg');
  return writeImageFiles(context, [filePath, thumbnailPath], async () => {
    const { width, height } = await imageEncoder.encodeJpeg({
      source,
      targetPath: filePath,
      maxEdgePx: maxPhotoEdgePx,
      quality: photoQuality,
    });
    await writeThumbnail(context, filePath, thumbnailPath);
    return {
      id: crypto.createUuid(),
      filePath,
      annotatedPath: null,
      thumbnailPath,
      markup: [],
      width,
      height,
      takenAt: toTimestamp(clock.getEpochMs()),
    };
  });
}
