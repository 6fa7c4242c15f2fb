import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { test } from './support/fixtures';
import { decodePixels, readImageBytes, type DecodedImage } from './support/image-pixels';
import { openScenario } from './support/preview-page';
import { chooseFiles, dragTouch } from './support/user-actions';

const photoSize = { width: 2048, height: 878 };
const photoColor = { r: 20, g: 60, b: 160 };

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getImage(page: Page, name: string) {
  return page.getByRole('img', { name, exact: true });
}

/** Adds a plain blue photo to the scenario's three, opens its annotator and returns its file. */
async function openAnnotator(page: Page, toolName: string) {
  await openScenario(page, 'photo-viewer');
  await getButton(page, 'Close').tap();
  const buffer = await sharp({ create: { ...photoSize, channels: 3, background: photoColor } })
    .jpeg()
    .toBuffer();
  await chooseFiles(getButton(page, 'Gallery'), {
    name: 'wide.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await getButton(page, 'Photo 4 of 4').tap();
  const originalBytes = await readImageBytes(getImage(page, 'Photo 4'));
  await getButton(page, 'Annotate').tap();
  await page.getByRole('radio', { name: toolName }).tap();
  return { surface: getImage(page, 'Drawing area'), originalBytes };
}

async function saveAndDecode(page: Page) {
  await getButton(page, 'Save').tap();
  return decodePixels(await readImageBytes(getImage(page, 'Annotated photo 4')));
}

function isRed(image: DecodedImage, x: number, y: number) {
  const { red, green } = image.getColor(x, y);
  return red > 180 && green < 100;
}

function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

test('a drawn arrow is in the flattened image and its thumbnail', async ({ page }) => {
  const { surface } = await openAnnotator(page, 'Arrow');
  await dragTouch(surface, [
    [0.2, 0.5],
    [0.5, 0.5],
    [0.8, 0.5],
  ]);

  const image = await saveAndDecode(page);
  await getButton(page, 'Close').tap();
  const thumbnail = await decodePixels(
    await readImageBytes(getButton(page, 'Photo 4 of 4').locator('img')),
  );

  expect(isRed(image, 1024, 439), 'shaft').toBe(true);
  expect(isRed(image, 1638 - 87, 439 - 50), 'head').toBe(true);
  expect(image.getColor(100, 100).blue, 'photo').toBeCloseTo(photoColor.b, -1);
  expect(thumbnail.getColor(200, 85).red, 'thumbnail').toBeGreaterThan(150);
});

test('a rectangle from 25% to 75% lies at x 512 and 1536 of a 2048 x 878 photo', async ({
  page,
}) => {
  const { surface } = await openAnnotator(page, 'Box');
  await dragTouch(surface, [
    [0.25, 0.25],
    [0.5, 0.5],
    [0.75, 0.75],
  ]);

  const image = await saveAndDecode(page);

  const redColumns = [...Array(image.width).keys()].filter((x) => isRed(image, x, 439));
  expect(image).toMatchObject(photoSize);
  expect(Math.abs(getMean(redColumns.filter((x) => x < 1024)) - 512)).toBeLessThanOrEqual(2);
  expect(Math.abs(getMean(redColumns.filter((x) => x > 1024)) - 1536)).toBeLessThanOrEqual(2);
});

test('annotating leaves the original unchanged', async ({ page }) => {
  const { surface, originalBytes } = await openAnnotator(page, 'Pen');
  await dragTouch(surface, [
    [0.25, 0.25],
    [0.5, 0.7],
    [0.75, 0.25],
  ]);
  await getButton(page, 'Save').tap();

  await page.getByRole('radio', { name: 'Original' }).tap();

  expect(await readImageBytes(getImage(page, 'Photo 4'))).toEqual(originalBytes);
});

test('text placed in a corner stays inside the photo', async ({ page }) => {
  const { surface } = await openAnnotator(page, 'Text');
  await dragTouch(surface, [[0.99, 0.99]]);
  await page.getByLabel('Text on the photo').fill('No barrier');
  await getButton(page, 'Add').tap();

  const image = await saveAndDecode(page);

  expect(isRed(image, 1900, 862), 'lower padding of the label').toBe(true);
  expect(isRed(image, 2046, 800), 'right edge of the photo').toBe(false);
});

test('swiping shows the next photo', async ({ page }) => {
  await openScenario(page, 'photo-viewer');

  await dragTouch(
    page.getByLabel('Photo area'),
    [0.95, 0.9, 0.8, 0.6, 0.3, 0.05].map((x) => [x, 0.5]),
  );

  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
});
