import { saveDraft } from '../../src/services/drafts/save-draft';
import { saveSeverity } from '../../src/services/settings/severities';
import { updateSettings } from '../../src/services/settings/update-settings';
import { createPhoto } from '../../src/services/photos/create-photo';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit } from '../sample-data/seed-audit';
import type { Driver } from '../scenario-runner/driver';
import { createPendingPromise, type ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

/** Seeds an audit, and a camera that returns a sample photo. */
async function prepareAudit(
  { context, platform, getSampleImage }: ScenarioEnvironment,
  findingCount = 3,
): Promise<string> {
  const { auditId } = await seedAudit(context, { findings: sampleFindings.slice(0, findingCount) });
  const files = [await getSampleImage('conveyor-before')];
  platform.photoPicker.takePhoto = async () => ({ status: 'picked', files });
  return auditId;
}

async function openNewFinding(driver: Driver): Promise<void> {
  await driver.press('Crushing plant walkdown');
  await driver.press('Add finding');
  await driver.waitForText('Description');
}

async function openFilledFinding(driver: Driver): Promise<void> {
  await openNewFinding(driver);
  await driver.press('No guard on the discharge conveyor');
}

async function openStoredFinding(driver: Driver): Promise<void> {
  await driver.press('Crushing plant walkdown');
  await driver.press(/No guard on the discharge conveyor/);
  await driver.waitForText('Description');
}

/** A scenario that presses `controlNames` in a filled new finding. */
function createFilledScenario(name: string, ...controlNames: string[]): Scenario {
  return {
    name,
    prepare: async (environment) => void (await prepareAudit(environment)),
    async open(driver) {
      await openFilledFinding(driver);
      for (const controlName of controlNames) await driver.press(controlName);
    },
  };
}

async function prepareFirstFinding(environment: ScenarioEnvironment): Promise<void> {
  await prepareAudit(environment, 0);
  environment.platform.photoPicker.takePhoto = async () => ({ status: 'cancelled' });
}

async function prepareDraft(environment: ScenarioEnvironment, hasPhoto: boolean): Promise<void> {
  const { context, platform, getSampleImage } = environment;
  await saveDraft(context, {
    kind: 'finding',
    recordId: platform.crypto.createUuid(),
    auditId: await prepareAudit(environment),
    formValues: { description: 'Oil drums leaking beside the drain' },
    photos: hasPhoto ? [await createPhoto(context, await getSampleImage('drums-before'))] : [],
    isAwaitingPhoto: !hasPhoto,
  });
}

export const scenarios: Scenario[] = [
  { name: 'finding-editor-new', prepare: prepareFirstFinding, open: openNewFinding },
  createFilledScenario('finding-editor-filled'),
  createFilledScenario('finding-editor-due-date', 'Due date'),
  createFilledScenario('finding-editor-reminder', 'Reminder'),
  createFilledScenario('finding-editor-hazard-codes', 'Hazard code'),
  createFilledScenario('finding-editor-discard', 'Close'),
  {
    ...createFilledScenario('finding-editor-assignment'),
    async open(driver) {
      await openFilledFinding(driver);
      await driver.press('Area, required action, assignee');
      await driver.scrollToText('Hazard code');
    },
  },
  {
    ...createFilledScenario('finding-editor-delete'),
    async open(driver) {
      await openStoredFinding(driver);
      await driver.press('Delete finding');
    },
  },
  {
    name: 'finding-editor-no-hazard-codes',
    async prepare(environment) {
      await prepareFirstFinding(environment);
      await updateSettings(environment.context, { suggestsOshaCodes: false });
    },
    async open(driver) {
      await openNewFinding(driver);
      await driver.press('Hazard code');
    },
  },
  {
    name: 'finding-editor-validation-errors',
    prepare: prepareFirstFinding,
    async open(driver) {
      await openNewFinding(driver);
      await driver.press('Save');
      await driver.waitForText('Choose a severity.');
    },
  },
  {
    name: 'finding-editor-ten-photos',
    async prepare(environment) {
      await prepareAudit(environment);
      const files = await Promise.all(
        [...sampleFindings, ...sampleFindings.slice(0, 4)].map(({ hazardId }) =>
          environment.getSampleImage(`${hazardId}-before`),
        ),
      );
      environment.platform.photoPicker.pickPhotos = async () => ({ status: 'picked', files });
    },
    async open(driver) {
      await openFilledFinding(driver);
      await driver.press('Gallery');
      await driver.waitForText('Added 9 of 11 photos');
    },
  },
  {
    name: 'finding-editor-processing-photo',
    async prepare(environment) {
      await prepareAudit(environment);
      environment.platform.imageEncoder.encodeJpeg = createPendingPromise;
    },
    open: openFilledFinding,
  },
  {
    name: 'finding-editor-six-severities',
    async prepare(environment) {
      const { context, platform } = environment;
      for (const name of ['Very high', 'Critical', 'Stop work']) {
        await saveSeverity(context, { id: platform.crypto.createUuid(), name, defaultDueDays: 0 });
      }
      await prepareAudit(environment);
    },
    open: openFilledFinding,
  },
  {
    name: 'finding-editor-camera-denied',
    async prepare(environment) {
      await prepareAudit(environment, 0);
      environment.platform.photoPicker.takePhoto = async () => ({ status: 'permissionDenied' });
    },
    open: openNewFinding,
  },
  {
    ...createFilledScenario('finding-editor-gallery-denied', 'Gallery'),
    async prepare(environment) {
      await prepareAudit(environment);
      environment.platform.photoPicker.pickPhotos = async () => ({ status: 'permissionDenied' });
    },
  },
  {
    name: 'finding-editor-recovered-draft',
    prepare: (environment) => prepareDraft(environment, true),
    open: (driver) => driver.waitForText('Draft recovered'),
  },
  {
    name: 'finding-editor-recovered-without-photo',
    prepare: (environment) => prepareDraft(environment, false),
    open: (driver) => driver.waitForText('Please add your last photo again'),
  },
  {
    name: 'finding-editor-save-failed',
    async prepare(environment) {
      await prepareAudit(environment);
      const { databaseDriver } = environment.platform;
      const { openDatabase } = databaseDriver;
      databaseDriver.openDatabase = async (path) => {
        const database = await openDatabase(path);
        await database.executeScript(`CREATE TEMP TRIGGER failFindingInsert BEFORE INSERT ON findings
          BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
        return database;
      };
    },
    async open(driver) {
      await openFilledFinding(driver);
      await driver.press('Save');
      await driver.waitForText('Not enough storage');
    },
  },
];
