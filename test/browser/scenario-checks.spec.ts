import { expect, test, type Page } from '@playwright/test';

import {
  findHorizontalOverflow,
  findLabelAndRoleViolations,
  findLowContrastText,
  findSmallTargets,
  installAxe,
} from './support/page-checks';

async function renderHtml(page: Page, html: string): Promise<void> {
  await page.setContent(`<div id="root">${html}</div>`);
  await installAxe(page);
}

test('reports a button without a name', async ({ page }) => {
  await renderHtml(page, '<button></button>');
  expect(await findLabelAndRoleViolations(page)).toEqual([expect.stringContaining('button-name')]);
});

test('reports large text with a contrast of 6.9:1', async ({ page }) => {
  await renderHtml(
    page,
    '<p style="color: #5A5A5A; background: white; font-size: 30px">Audits</p>',
  );
  expect(await findLowContrastText(page)).toEqual([expect.stringContaining('Audits')]);
});

test('reports a target that is 47 points high', async ({ page }) => {
  await renderHtml(page, '<button aria-label="Save" style="width: 48px; height: 47px"></button>');
  expect(await findSmallTargets(page)).toEqual(['Save: 48 x 47']);
});

test('reports text that its container clips', async ({ page }) => {
  const text = '<div dir="auto" style="width: 200px">Audits</div>';
  await renderHtml(page, `<div style="width: 100px; overflow: hidden">${text}</div>`);
  expect(await findHorizontalOverflow(page)).toEqual(['Audits']);
});
