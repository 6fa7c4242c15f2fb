import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openScenario } from './support/preview-page';

for (const scenarioName of ['start-up-database-error', 'start-up-unexpected-error']) {
  test(`a retry opens the app after ${scenarioName}`, async ({ page }) => {
    await openScenario(page, scenarioName);

    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByRole('tab', { name: 'Audits' })).toBeVisible();
  });
}
