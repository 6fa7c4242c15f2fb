import { mkdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type BrowserContext } from '@playwright/test';

import { findChromium, phoneContextOptions } from '../../test/browser/support/chromium';
import {
  listScenarioNames,
  monitorContext,
  openScenario,
} from '../../test/browser/support/preview-page';
import { imagesPerSheet, writeContactSheet } from './contact-sheet';
import { ensureDevServer } from './dev-server';

type Theme = 'light' | 'dark';

const outputDirectory = 'screenshots';
const themeChangeDurationMs = 300;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: 'string' },
    width: { type: 'string' },
    tablet: { type: 'boolean' },
    'large-text': { type: 'boolean' },
    sheet: { type: 'boolean' },
  },
});

const fileNameSuffix = [
  options.width ? `-${options.width}` : '',
  options.tablet ? '-tablet' : '',
  options['large-text'] ? '-large-text' : '',
].join('');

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

function getThemes(): Theme[] {
  if (options.theme === undefined) return ['light', 'dark'];
  if (options.theme === 'light' || options.theme === 'dark') return [options.theme];
  throw new Error(`--theme is ${options.theme}; expected light or dark`);
}

function getViewport(): { width: number; height: number } {
  const viewport = options.tablet ? { width: 820, height: 1180 } : phoneContextOptions.viewport;
  return { ...viewport, width: Number(options.width ?? viewport.width) };
}

async function selectScenarioNames(context: BrowserContext): Promise<string[]> {
  const page = await context.newPage();
  const names = (await listScenarioNames(page)).filter(
    (name) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  await page.close();
  if (names.length === 0) throw new Error(`no scenario starts with ${namePrefixes.join(' or ')}`);
  return names;
}

/** Captures a failed scenario too, because the image shows how far it got. */
async function captureScenario(
  context: BrowserContext,
  name: string,
  problems: string[],
): Promise<string[]> {
  const page = await context.newPage();
  await openScenario(page, name, options['large-text'] ? 2 : 1).catch((error: unknown) => {
    problems.push(String(error));
  });
  await page.addStyleTag({ content: systemUiCss });
  const imagePaths: string[] = [];
  for (const theme of getThemes()) {
    await page.emulateMedia({ colorScheme: theme });
    await page.waitForTimeout(themeChangeDurationMs);
    const path = `${outputDirectory}/${name}-${theme}${fileNameSuffix}.png`;
    await page.screenshot({ path });
    imagePaths.push(path);
  }
  await page.close();
  return imagePaths;
}

async function writeContactSheets(imagePaths: string[]): Promise<void> {
  const prefix = `${outputDirectory}/sheets/${namePrefixes[0] ?? 'all'}${fileNameSuffix}`;
  await mkdir(`${outputDirectory}/sheets`, { recursive: true });
  for (let start = 0; start < imagePaths.length; start += imagesPerSheet) {
    const sheetImagePaths = imagePaths.slice(start, start + imagesPerSheet);
    const sheetPath = `${prefix}-${start / imagesPerSheet + 1}.png`;
    await writeContactSheet(sheetImagePaths, sheetPath);
    console.log(
      `${sheetPath}: ${sheetImagePaths.map((path) => basename(path, '.png')).join(', ')}`,
    );
  }
}

async function captureScreenshots(): Promise<void> {
  const [colorScheme] = getThemes();
  await ensureDevServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const viewport = getViewport();
    const context = await browser.newContext({ ...phoneContextOptions, viewport, colorScheme });
    const problems = await monitorContext(context);
    const imagePaths: string[] = [];
    for (const name of await selectScenarioNames(context)) {
      const scenarioImagePaths = await captureScenario(context, name, problems);
      imagePaths.push(...scenarioImagePaths);
      console.log(scenarioImagePaths.join(' '));
      for (const problem of new Set(problems.splice(0))) {
        console.error(`  ${problem}`);
        process.exitCode = 1;
      }
    }
    if (options.sheet) await writeContactSheets(imagePaths);
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
