import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const previewUrl = 'http://localhost:8081';

export const viewports = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 693 },
  tablet: { width: 820, height: 1180 },
};

export const phoneContextOptions = {
  baseURL: previewUrl,
  viewport: viewports.phone,
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => names.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(`PATH has none of ${names.join(', ')}, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

/** Without hinting, text has the same width at every pixel ratio, as it does on a phone. */
export function getUnhintedLaunchOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--font-render-hinting=none'] };
}
