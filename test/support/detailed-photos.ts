import sharp from 'sharp';

import type { ImageSize } from '../../src/platform/images';

const textureEdgePx = 2560;
/** Noise at each scale, as [cell size in pixels, amplitude]. Natural scenes have all scales. */
const octaves = [
  [320, 60],
  [80, 40],
  [20, 30],
  [8, 20],
  [4, 13],
  [2, 9],
] as const;

let texturePromise: Promise<Buffer> | undefined;

function createNoise(byteCount: number, seed: number) {
  const bytes = Buffer.alloc(byteCount);
  let state = seed;
  for (let index = 0; index < byteCount; index += 1) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    bytes[index] = state >>> 24;
  }
  return bytes;
}

async function createTexture() {
  const pixels = new Uint8ClampedArray(textureEdgePx ** 2).fill(128);
  for (const [cellSizePx, amplitude] of octaves) {
    const cellCount = textureEdgePx / cellSizePx;
    const raw = { width: cellCount, height: cellCount, channels: 1 } as const;
    const layer = await sharp(createNoise(cellCount ** 2, cellSizePx), { raw })
      .resize(textureEdgePx, textureEdgePx)
      .extractChannel(0)
      .raw()
      .toBuffer();
    const gain = amplitude / 128;
    for (let index = 0; index < pixels.length; index += 1) {
      pixels[index] = (pixels[index] ?? 0) + ((layer[index] ?? 0) - 128) * gain;
    }
  }
  return Buffer.from(pixels.buffer);
}

/**
 * Returns a JPEG of about 600 KB at the default size, which shrinks as a detailed photo does when
 * it is resized. Each `index` below 262,144 gives a different image, the same on every run.
 */
export async function createDetailedPhoto(
  index: number,
  size: ImageSize = { width: 2048, height: 1536 },
) {
  texturePromise ??= createTexture();
  const raw = { width: textureEdgePx, height: textureEdgePx, channels: 1 } as const;
  const left = (index * 197) % 512;
  const top = (index * 89 + Math.floor(index / 512)) % 512;
  const jpeg = await sharp(await texturePromise, { raw })
    .extract({ left, top, ...size })
    .jpeg({ quality: 86, optimiseCoding: false })
    .toBuffer();
  return new Uint8Array(jpeg);
}
