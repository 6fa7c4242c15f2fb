import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { decodePixels } from './support/image-pixels';
import { openScenario } from './support/preview-page';
import { capturePrintedHtml, dragTouch } from './support/user-actions';

test('a signature drawn in the dark theme is dark on white in the report, without the guide line', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openScenario(page, 'signature-auditor-empty');
  // A vertical line that crosses the guide line.
  await dragTouch(page.getByLabel('Signature pad'), [
    [0.2, 0.2],
    [0.2, 0.5],
    [0.2, 0.9],
  ]);
  await page.getByRole('button', { name: 'Confirm' }).tap();
  await page.getByRole('button', { name: 'Export' }).tap();

  const html = await capturePrintedHtml(page.getByRole('button', { name: 'Preview' }));

  const base64 = /alt="Signature" src="data:image\/png;base64,([^"]+)"/.exec(html)?.[1] ?? '';
  const image = await decodePixels(Buffer.from(base64, 'base64'));
  const redValuesBesideInk = [...Array(image.height).keys()].map((y) => image.getColor(400, y).red);
  expect(image).toMatchObject({ width: 900, height: 400 });
  expect(image.getColor(450, 200)).toEqual({ red: 0x12, green: 0x1a, blue: 0x24 });
  expect(new Set(redValuesBesideInk)).toEqual(new Set([255]));
});

test('drawing on the pad does not scroll a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, 'signature-auditor-empty');
  const pad = page.getByLabel('Signature pad');
  await pad.scrollIntoViewIfNeeded();
  const expectedBounds = await pad.boundingBox();

  await dragTouch(pad, [
    [0.5, 0.2],
    [0.5, 0.4],
    [0.5, 0.6],
    [0.5, 0.9],
  ]);

  await expect(page.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  expect(await pad.boundingBox()).toEqual(expectedBounds);
});
