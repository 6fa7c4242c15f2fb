import { getAuditDetails } from '../../src/services/audits/change-audit';
import { seedAudit } from '../sample-data/seed-audit';
import { createPendingPromise, type ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

interface ExportScenario {
  /** Runs after the audit has been seeded. */
  prepare?: (environment: ScenarioEnvironment, auditId: string) => Promise<void> | void;
  /** A control to press on the sheet. */
  controlName?: string;
  expectedText: string | RegExp;
}

function createScenario(name: string, scenario: ExportScenario): Scenario {
  return {
    name,
    async prepare(environment) {
      const { auditId } = await seedAudit(environment.context, { isSigned: true });
      await scenario.prepare?.(environment, auditId);
    },
    async open(driver) {
      await driver.press('Crushing plant walkdown');
      await driver.press('Export');
      if (scenario.controlName) await driver.press(scenario.controlName);
      await driver.waitForText(scenario.expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('export-pdf', { expectedText: /Small enough to email/ }),
  createScenario('export-excel', { controlName: 'Excel', expectedText: /\b\d\d? KB\. Small/ }),
  createScenario('export-progress', {
    prepare({ platform }) {
      platform.printer.printToFile = createPendingPromise;
    },
    controlName: 'Share PDF',
    expectedText: '90% done',
  }),
  createScenario('export-too-large', {
    prepare({ platform: { fileSystem } }) {
      const { getFileSize } = fileSystem;
      // Reduced copies of 3 MB each stand for an audit with several hundred photos.
      fileSystem.getFileSize = async (path) => {
        const sizeBytes = await getFileSize.call(fileSystem, path);
        return sizeBytes !== null && path.startsWith('cache/reduced/') ? 3_000_000 : sizeBytes;
      };
    },
    expectedText: /Too large for most email/,
  }),
  createScenario('export-low-storage', {
    prepare({ platform }) {
      platform.fileSystem.getFreeBytes = async () => 1_000_000;
    },
    expectedText: 'Not enough storage',
  }),
  createScenario('export-missing-photo', {
    async prepare({ platform, context }, auditId) {
      const { findings, photos } = await getAuditDetails(context, auditId);
      const photo = photos.find(({ ownerId }) => ownerId === findings.at(-1)?.id);
      if (photo) await platform.fileSystem.deleteEntry(photo.filePath);
    },
    expectedText: /Photos are missing/,
  }),
];
