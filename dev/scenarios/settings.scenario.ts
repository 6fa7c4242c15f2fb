import { saveCompanyLogo } from '../../src/services/settings/company-logo';
import { saveSeverity } from '../../src/services/settings/severities';
import { updateSettings } from '../../src/services/settings/update-settings';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit } from '../sample-data/seed-audit';
import type { Scenario } from '../scenario-runner/scenario';

function createScenario(
  name: string,
  controlNames: readonly string[],
  prepare?: Scenario['prepare'],
): Scenario {
  return {
    name,
    prepare,
    async open(driver) {
      for (const controlName of ['Settings', ...controlNames]) await driver.press(controlName);
    },
  };
}

const seedFindings: Scenario['prepare'] = async ({ context }) => {
  await seedAudit(context, { findings: sampleFindings.slice(0, 3) });
};

export const scenarios: Scenario[] = [
  createScenario('settings-main', []),
  {
    name: 'settings-main-end',
    async open(driver) {
      await driver.press('Settings');
      await driver.scrollToText('Theme');
    },
  },
  createScenario('settings-auditor-name', ['Auditor name']),
  createScenario('settings-finding-label', ['Finding label']),
  createScenario('settings-reminder', ['Default reminder']),
  createScenario('settings-severities', ['Severities'], seedFindings),
  createScenario('settings-severities-six', ['Severities'], async ({ context, platform }) => {
    for (const name of ['Very high', 'Critical', 'Stop work immediately']) {
      await saveSeverity(context, { id: platform.crypto.createUuid(), name, defaultDueDays: 0 });
    }
  }),
  createScenario('settings-severity-in-use', ['Severities', 'Move or delete High'], seedFindings),
  {
    name: 'settings-severity-invalid',
    async open(driver) {
      await driver.press('Settings');
      await driver.press('Severities');
      await driver.press('Add severity');
      await driver.type('Name', 'high');
      await driver.type('Days to fix', '400');
      await driver.press('Save');
      await driver.waitForText('Another severity has this name.');
    },
  },
  createScenario('settings-report', ['Report'], async ({ context, getSampleImage }) => {
    await updateSettings(context, { companyName: 'Sample Safety Services' });
    await saveCompanyLogo(context, await getSampleImage('logo'));
  }),
  createScenario('settings-report-headings', ['Report', 'Headings']),
  createScenario('settings-report-gallery-denied', ['Report', 'Logo'], ({ platform }) => {
    platform.photoPicker.pickPhotos = async () => ({ status: 'permissionDenied' });
  }),
];
