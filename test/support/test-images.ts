import { createHash } from 'node:crypto';

import type { ImageSize } from '../../src/platform/images';

let imageCount = 0;

/** Loaded on first use, because most test files need no images. */
async function loadSharp() {
  return (await import('sharp')).default;
}

/** Returns a valid image that differs from every other one in the test file, even once resized. */
export async function createTestImage(
  size: ImageSize = { width: 64, height: 48 },
  format: 'jpg' | 'png' = 'jpg',
) {
  imageCount += 1;
  const pixels = createHash('sha384').update(String(imageCount)).digest();
  const sharp = await loadSharp();
  const image = sharp(pixels, { raw: { width: 4, height: 4, channels: 3 } })
    .resize(Math.round(size.width), Math.round(size.height), { fit: 'fill', kernel: 'nearest' })
    .toFormat(format === 'jpg' ? 'jpeg' : 'png');
  return new Uint8Array(await image.toBuffer());
}

export async function readImageSize(bytes: Uint8Array): Promise<ImageSize> {
  const sharp = await loadSharp();
  const { width, height } = await sharp(bytes).metadata();
  return { width, height };
}

export async function convertToJpeg(
  source: Uint8Array | string,
  maxEdgePx: number,
  quality: number,
) {
  const sharp = await loadSharp();
  const { data, info } = await sharp(source)
    .rotate()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, size: { width: info.width, height: info.height } };
}
