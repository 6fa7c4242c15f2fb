import type { FileSystem } from '../../src/platform/file-system';
import type { ImageEncoder } from '../../src/platform/images';
import { readBlob, writeBlob } from './blobs';
import { encodeImage } from './canvas';

export function createCanvasImageEncoder(fileSystem: FileSystem): ImageEncoder {
  return {
    async encodeJpeg({ source, targetPath, maxEdgePx, quality }) {
      const bitmap = await createImageBitmap(await readBlob(fileSystem, source));
      const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
      const size = {
        width: Math.max(1, Math.round(bitmap.width * scale)),
        height: Math.max(1, Math.round(bitmap.height * scale)),
      };
      const jpeg = await encodeImage(bitmap, size, 'jpg', quality).finally(() => bitmap.close());
      await writeBlob(fileSystem, targetPath, jpeg);
      return size;
    },
  };
}
