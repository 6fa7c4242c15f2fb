import { mkdir } from 'node:fs/promises';
import { basename, dirname } from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const columnCount = 5;
const imagesPerSheet = 10;
const gapPx = 12;
const captionHeightPx = 30;

function createCaption(text: string, width: number): Buffer {
  return Buffer.from(`<svg width="${width}" height="${captionHeightPx}">
    <text y="22" font-family="sans-serif" font-size="19" fill="white">${text}</text></svg>`);
}

async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const { width, height } = await sharp(imagePaths[0]).metadata();
  const overlays = imagePaths.flatMap((path, index): OverlayOptions[] => {
    const left = (index % columnCount) * (width + gapPx);
    const top = Math.floor(index / columnCount) * (height + captionHeightPx);
    return [
      { input: createCaption(basename(path, '.png'), width), left, top },
      { input: path, left, top: top + captionHeightPx },
    ];
  });
  const size = {
    width: Math.min(imagePaths.length, columnCount) * (width + gapPx) - gapPx,
    height: Math.ceil(imagePaths.length / columnCount) * (height + captionHeightPx),
  };
  await sharp({ create: { ...size, channels: 3, background: '#59636F' } })
    .composite(overlays)
    .toFile(outputPath);
}

/** Combines images of one size into captioned grids, named `outputPrefix` and a number. */
export async function writeContactSheets(
  imagePaths: string[],
  outputPrefix: string,
): Promise<void> {
  await mkdir(dirname(outputPrefix), { recursive: true });
  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const sheetPath = `${outputPrefix}-${start / imagesPerSheet + 1}.png`;
    await writeContactSheet(imagePaths.slice(start, start + imagesPerSheet), sheetPath);
    console.log(sheetPath);
  }
}
