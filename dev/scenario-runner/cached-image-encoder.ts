import type { FilePath } from '../../src/domain/file-path';
import type { ExternalFile, FileSystem } from '../../src/platform/file-system';
import type { ImageEncoder, ImageSize } from '../../src/platform/images';
import { readFile } from '../stand-ins/read-file';

const resultsByKey = new Map<string, { bytes: Uint8Array; size: ImageSize }>();

/** An external file is a `blob:` URL, whose content cannot change. */
async function getContentKey(
  fileSystem: FileSystem,
  source: FilePath | ExternalFile,
): Promise<string> {
  if (typeof source !== 'string') return source.uri;
  const bytes = await readFile(fileSystem, source);
  return new Uint32Array(await crypto.subtle.digest('SHA-1', bytes.slice())).join();
}

/** Scenarios encode the same few sample images many times, which dominates their seeding time. */
export function createCachedImageEncoder(
  encoder: ImageEncoder,
  fileSystem: FileSystem,
): ImageEncoder {
  return {
    async encodeJpeg(request) {
      const { source, targetPath, maxEdgePx, quality } = request;
      const key = `${await getContentKey(fileSystem, source)}:${maxEdgePx}:${quality}`;
      const result = resultsByKey.get(key);
      if (result) {
        await fileSystem.deleteEntry(targetPath);
        await fileSystem.appendBytes(targetPath, result.bytes);
        return result.size;
      }
      const size = await encoder.encodeJpeg(request);
      resultsByKey.set(key, { size, bytes: await readFile(fileSystem, targetPath) });
      return size;
    },
  };
}
