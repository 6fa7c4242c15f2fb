import { expect, type Page } from '@playwright/test';

import { getUnhintedLaunchOptions, viewports } from './support/chromium';
import { test } from './support/fixtures';
import {
  findHorizontalOverflow,
  findLabelAndRoleViolations,
  findLowContrastText,
  findSmallTargets,
  installAxe,
} from './support/page-checks';
import { openScenarioIndex, switchScenario, waitForStableLayout } from './support/preview-page';

// Scenario names are known only in the browser, and a page load costs more than a scenario, so
// each test checks one shard of the scenarios in one page. There is one shard per worker.
const shardCount = 2;
const timeoutPerScenarioMs = 60_000;

test.use({ deviceScaleFactor: 1, launchOptions: getUnhintedLaunchOptions() });

/** Opens the scenario once, in light at the phone's width, and then switches to dark and narrow. */
async function checkScenario(page: Page, name: string): Promise<void> {
  await page.setViewportSize(viewports.phone);
  await page.emulateMedia({ colorScheme: 'light' });
  await switchScenario(page, name);
  expect.soft(await findLabelAndRoleViolations(page), `${name}: labels and roles`).toEqual([]);
  expect.soft(await findLowContrastText(page), `${name}: light contrast`).toEqual([]);
  expect.soft(await findSmallTargets(page), `${name}: target size`).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), `${name}: overflow`).toEqual([]);

  await page.setViewportSize(viewports.narrow);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForStableLayout(page);
  expect.soft(await findLowContrastText(page), `${name}: dark contrast`).toEqual([]);
  expect.soft(await findSmallTargets(page), `${name}: narrow target size`).toEqual([]);
  expect.soft(await findHorizontalOverflow(page), `${name}: narrow overflow`).toEqual([]);
}

for (let shardIndex = 0; shardIndex < shardCount; shardIndex += 1) {
  test(`scenarios pass the page checks, shard ${shardIndex + 1} of ${shardCount}`, async ({
    page,
    pageProblems,
  }) => {
    const allNames = await openScenarioIndex(page);
    const names = allNames.filter((_, index) => index % shardCount === shardIndex);
    expect(names).not.toEqual([]);
    test.setTimeout(names.length * timeoutPerScenarioMs);
    await installAxe(page);
    for (const name of names) {
      await test.step(name, () => checkScenario(page, name));
      expect.soft(pageProblems.splice(0), `${name}: console errors and requests`).toEqual([]);
    }
  });
}
