import { defineConfig } from '@playwright/test';

import { findChromium, phoneContextOptions, previewUrl } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first test waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    ...phoneContextOptions,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'npm run dev', url: `${previewUrl}/status`, reuseExistingServer: true },
});
