import { chromium, type Browser, type Page } from '@playwright/test';

import {
  getUnhintedLaunchOptions,
  phoneContextOptions,
  viewports,
} from '../../test/browser/support/chromium';
import {
  monitorContext,
  openScenarioIndex,
  switchScenario,
  waitForStableLayout,
} from '../../test/browser/support/preview-page';
import { writeContactSheets } from './contact-sheet';
import { ensureDevServer } from './dev-server';
import { options } from './options';

const pageCount = 2;
const outputDirectory = 'screenshots';

const variants = options.viewportNames.flatMap((viewportName) =>
  options.themes.map((colorScheme) => ({
    colorScheme,
    viewport: viewports[viewportName],
    variantName: [
      colorScheme,
      viewportName !== 'phone' && viewportName,
      options.hasLargeText && 'large-text',
    ]
      .filter(Boolean)
      .join('-'),
  })),
);

/** Draws a phone's clock and home indicator in the safe-area insets, to show any overlap. */
const systemUiCss = `
  html::before, html::after { position: fixed; z-index: 99999; mix-blend-mode: difference; }
  html::before {
    content: '10:00'; top: 16px; left: 36px; color: white;
    font: 600 16px system-ui; text-size-adjust: none;
  }
  html::after {
    content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px;
    border-radius: 3px; background: white;
  }`;

function getImagePath(scenarioName: string, variantName: string): string {
  return `${outputDirectory}/${scenarioName}-${variantName}.png`;
}

function selectScenarioNames(allNames: string[]): string[] {
  const { namePrefixes } = options;
  if (namePrefixes.length === 0) return allNames;
  const names = allNames.filter((name) => namePrefixes.some((prefix) => name.startsWith(prefix)));
  if (names.length === 0) throw new Error(`no scenario starts with ${namePrefixes.join(' or ')}`);
  return names;
}

/** Captures a failed scenario too, because the image shows how far it got. */
async function captureScenario(page: Page, name: string, problems: string[]): Promise<void> {
  for (const [index, { viewport, colorScheme, variantName }] of variants.entries()) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    if (index === 0) {
      await switchScenario(page, name).catch((error: unknown) => problems.push(String(error)));
    }
    await waitForStableLayout(page);
    await page.screenshot({ path: getImagePath(name, variantName) });
  }
}

/** Captures every `pageCount`th scenario, from `pageIndex`, in one page. Returns their names. */
async function captureShard(browser: Browser, pageIndex: number): Promise<string[]> {
  const deviceScaleFactor = options.pixelRatio;
  const context = await browser.newContext({ ...phoneContextOptions, deviceScaleFactor });
  const problems = await monitorContext(context);
  const page = await context.newPage();
  const allNames = await openScenarioIndex(page, options.hasLargeText ? 2 : 1);
  const names = selectScenarioNames(allNames).filter((_, index) => index % pageCount === pageIndex);
  await page.addStyleTag({ content: systemUiCss });
  for (const name of names) {
    await captureScenario(page, name, problems);
    console.log(name);
    for (const problem of new Set(problems.splice(0))) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
  return names;
}

async function captureScreenshots(): Promise<void> {
  await ensureDevServer();
  const browser = await chromium.launch(getUnhintedLaunchOptions());
  try {
    const shards = Array.from({ length: pageCount }, (_, index) => captureShard(browser, index));
    const names = (await Promise.all(shards)).flat().sort();
    if (!options.writesSheets) return;
    for (const { variantName } of variants) {
      const imagePaths = names.map((name) => getImagePath(name, variantName));
      await writeContactSheets(imagePaths, `${outputDirectory}/sheets/${variantName}`);
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
