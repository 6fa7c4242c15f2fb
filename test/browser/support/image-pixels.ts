import type { Locator } from '@playwright/test';
import sharp from 'sharp';

/** Returns the file that an `img` element shows. */
export async function readImageBytes(image: Locator) {
  const bytes = await image.evaluate(async (element: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(element.src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** Transparency becomes black, so that it cannot pass for white. */
export async function decodePixels(bytes: Buffer) {
  const { data, info } = await sharp(bytes)
    .flatten({ background: 'black' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    getColor(x: number, y: number) {
      const offset = (Math.round(y) * info.width + Math.round(x)) * info.channels;
      const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
      return { red, green, blue };
    },
  };
}

export type DecodedImage = Awaited<ReturnType<typeof decodePixels>>;
