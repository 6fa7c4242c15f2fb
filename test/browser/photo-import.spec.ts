import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { test } from './support/fixtures';
import { openScenario } from './support/preview-page';
import { chooseFiles } from './support/user-actions';

const uprightSize = { width: 640, height: 480 };
const cornerColors = ['red', 'lime', 'blue', 'yellow'];
const expectedCornerPixels = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [1, 1, 0],
];

/** Converts upright pixels to those that a camera stores. Index 0 is EXIF orientation 1. */
const storedTransforms = [
  { isMirrored: false, angle: 0 },
  { isMirrored: true, angle: 0 },
  { isMirrored: false, angle: 180 },
  { isMirrored: true, angle: 180 },
  { isMirrored: true, angle: 270 },
  { isMirrored: false, angle: 270 },
  { isMirrored: true, angle: 90 },
  { isMirrored: false, angle: 90 },
];

/** Returns a JPEG with GPS tags that shows `cornerColors` in reading order when upright. */
async function createCameraJpeg(
  { isMirrored, angle }: (typeof storedTransforms)[0],
  index: number,
) {
  const quadrants = cornerColors.map(
    (color, corner) =>
      `<rect x="${(corner % 2) * 50}%" y="${corner < 2 ? 0 : 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  const svg = `<svg width="${uprightSize.width}" height="${uprightSize.height}">${quadrants.join('')}</svg>`;
  const mirroredPng = await sharp(Buffer.from(svg)).flop(isMirrored).png().toBuffer();
  const buffer = await sharp(mirroredPng)
    .rotate(angle)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: index + 1 })
    .jpeg()
    .toBuffer();
  return { name: `orientation-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Returns each corner's red, green and blue channel, rounded to 0 or 1. */
async function readCornerPixels(jpeg: Buffer) {
  const pixels = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return cornerColors.map((_, corner) =>
    [...pixels.subarray(corner * 3, corner * 3 + 3)].map((value) => Math.round(value / 255)),
  );
}

/** Returns the stored file that the viewer shows for `photoNumber`. */
async function readViewedPhoto(page: Page, photoNumber: number) {
  const image = page.getByLabel('Photo viewer').locator(`img[alt="Photo ${photoNumber}"]`).first();
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

test('a 640 px photo in each EXIF orientation is stored upright, without metadata, at its own size', async ({
  page,
}) => {
  const files = await Promise.all(storedTransforms.map(createCameraJpeg));
  await openScenario(page, 'finding-editor-new');

  await chooseFiles(page.getByRole('button', { name: 'Gallery' }), files);

  await page.getByRole('button', { name: `Photo 1 of ${files.length}` }).click();
  for (const [index, file] of files.entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Next photo' }).click();
    const jpeg = await readViewedPhoto(page, index + 1);
    const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
    expect((await sharp(file.buffer).metadata()).orientation).toBe(index + 1);
    expect({ format, width, height, exif, xmp }, file.name).toEqual({
      format: 'jpeg',
      ...uprightSize,
    });
    expect(await readCornerPixels(jpeg), file.name).toEqual(expectedCornerPixels);
  }
});
