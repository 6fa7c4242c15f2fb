import { createBackup } from '../../src/services/backups/create-backup';
import { lockAudit } from '../../src/services/pin/lock-audit';
import { removePin } from '../../src/services/pin/remove-pin';
import { setPin } from '../../src/services/pin/set-pin';
import { verifyPin } from '../../src/services/pin/verify-pin';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit } from '../sample-data/seed-audit';
import type { Driver } from '../scenario-runner/driver';
import { createPendingPromise, type ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

async function seedBackups({ context, setTime }: ScenarioEnvironment): Promise<void> {
  for (const localTime of ['2026-12-27T08:05', '2027-01-03T07:48', '2027-01-10T09:12']) {
    setTime(localTime);
    await seedAudit(context, { findings: sampleFindings.slice(0, 2) });
    await createBackup(context);
  }
}

/** The backup has one locked audit. The device has a second audit, and no PIN any more. */
async function seedLockedBackup({ context }: ScenarioEnvironment): Promise<void> {
  const { auditId } = await seedAudit(context, { findings: sampleFindings.slice(0, 2) });
  await setPin(context, '2580');
  await lockAudit(context, auditId);
  await createBackup(context);
  await verifyPin(context, '2580', 'removePin');
  await removePin(context);
  await seedAudit(context, { findings: sampleFindings.slice(0, 1) });
}

async function openBackups(driver: Driver): Promise<void> {
  await driver.press('Settings');
  await driver.press('Backups');
  await driver.waitForText('Restore from a file');
}

async function openBackupMenu(driver: Driver): Promise<void> {
  await openBackups(driver);
  await driver.press('Today');
}

export const scenarios: Scenario[] = [
  { name: 'backups-empty', open: openBackups },
  { name: 'backups-list', prepare: seedBackups, open: openBackups },
  { name: 'backups-menu', prepare: seedBackups, open: openBackupMenu },
  {
    name: 'backups-progress',
    async prepare(environment) {
      await seedBackups(environment);
      environment.platform.archiver.createArchive = (_sourcePaths, _targetPath, options) => {
        options?.onProgress?.(0.4);
        return createPendingPromise();
      };
    },
    async open(driver) {
      await openBackups(driver);
      await driver.press('Back up now');
      await driver.waitForText('44% done');
    },
  },
  {
    name: 'backups-restore-confirmation',
    prepare: seedLockedBackup,
    async open(driver) {
      await openBackupMenu(driver);
      await driver.press('Restore');
      await driver.waitForText('Restore this backup?');
    },
  },
  {
    name: 'backups-restore-failure',
    prepare({ platform, getSampleImage }) {
      platform.documentPicker.pickFile = () => getSampleImage('auditor-signature');
    },
    async open(driver) {
      await openBackups(driver);
      await driver.press('Restore from a file');
      await driver.waitForText('This file is not a backup');
    },
  },
  {
    name: 'backups-automatic-failure',
    async prepare({ context, platform, setTime }) {
      setTime('2027-01-02T08:05');
      await seedAudit(context, { findings: sampleFindings.slice(0, 2) });
      await createBackup(context);
      await seedAudit(context, { findings: [] });
      platform.fileSystem.getFreeBytes = async () => 320_000_000;
    },
    async open(driver) {
      await openBackups(driver);
      await driver.waitForText('The automatic backup failed');
    },
  },
  {
    name: 'privacy',
    async open(driver) {
      await driver.press('Settings');
      await driver.press('Privacy');
    },
  },
];
