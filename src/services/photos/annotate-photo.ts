import type { FilePath } from '../../domain/file-path';
import type { MarkupShape } from '../../domain/records/markup';
import type { PhotoContent } from '../../domain/records/photo';
import { createImagePath, writeImageFiles } from '../files/image-files';
import type { ServiceContext } from '../service-context';
import { writeThumbnail } from './write-thumbnail';

export interface AnnotatePhotoInput {
  photo: PhotoContent;
  /** An empty list removes the annotation. */
  markup: MarkupShape[];
  /** Writes the original with `markup` on top, as a JPEG of the photo's own size. */
  writeImage: (targetPath: FilePath) => Promise<void>;
}

/**
 * Returns `photo` with new files for `markup`. No file is overwritten, because the stored record
 * refers to the previous ones until its editor saves.
 */
export function annotatePhoto(
  context: ServiceContext,
  { photo, markup, writeImage }: AnnotatePhotoInput,
): Promise<PhotoContent> {
  const annotatedPath = markup.length > 0 ? createImagePath(context, 'jpg') : null;
  const thumbnailPath = createImagePath(context, 'jpg');
  const newPaths = annotatedPath ? [annotatedPath, thumbnailPath] : [thumbnailPath];
  return writeImageFiles(context, newPaths, async () => {
    if (annotatedPath) await writeImage(annotatedPath);
    await writeThumbnail(context, annotatedPath ?? photo.filePath, thumbnailPath);
    return { ...photo, markup, annotatedPath, thumbnailPath };
  });
}
