import type { PhotoContent } from '../../src/domain/records/photo';
import { getAuditDetails } from '../../src/services/audits/change-audit';
import { saveFinding } from '../../src/services/findings/save-finding';
import { createPhoto } from '../../src/services/photos/create-photo';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit } from '../sample-data/seed-audit';
import type { Driver } from '../scenario-runner/driver';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

const surfaceLabel = 'Drawing area';

/** Seeds an audit whose only finding has three photos, and returns them. */
async function seedPhotos({
  context,
  getSampleImage,
}: ScenarioEnvironment): Promise<PhotoContent[]> {
  const { auditId } = await seedAudit(context, { findings: sampleFindings.slice(0, 1) });
  const details = await getAuditDetails(context, auditId);
  const [finding] = details.findings;
  if (!finding?.severityId) throw new Error(`auditId ${auditId} has no finding with a severity`);
  const photos = [
    ...details.photos,
    await createPhoto(context, await getSampleImage('ladder-before')),
    await createPhoto(context, await getSampleImage('cable-before')),
  ];
  const input = { ...finding, severityId: finding.severityId };
  await saveFinding(context, auditId, { input, photos });
  return photos;
}

async function preparePhotos(environment: ScenarioEnvironment): Promise<void> {
  await seedPhotos(environment);
}

async function openEditor(driver: Driver): Promise<void> {
  await driver.press('Crushing plant walkdown');
  await driver.press(/No guard on the discharge conveyor/);
}

async function openViewer(driver: Driver): Promise<void> {
  await openEditor(driver);
  await driver.press('Photo 1 of 3');
}

async function openAnnotator(driver: Driver): Promise<void> {
  await openViewer(driver);
  await driver.press('Annotate');
}

async function drawArrow(driver: Driver): Promise<void> {
  await driver.press('Arrow');
  await driver.draw(surfaceLabel, [
    [0.2, 0.88],
    [0.3, 0.78],
    [0.46, 0.64],
  ]);
}

async function drawRectangle(driver: Driver): Promise<void> {
  await driver.press('Box');
  await driver.draw(surfaceLabel, [
    [0.5, 0.3],
    [0.6, 0.4],
    [0.86, 0.66],
  ]);
}

async function drawLoop(driver: Driver): Promise<void> {
  await driver.press('Pen');
  await driver.press('Yellow');
  await driver.draw(
    surfaceLabel,
    Array.from({ length: 15 }, (_, index) => [
      0.66 + (0.17 + index * 0.002) * Math.cos(index / 2),
      0.48 + 0.2 * Math.sin(index / 2),
    ]),
  );
}

async function enterLabel(driver: Driver): Promise<void> {
  await driver.press('Text');
  await driver.press('Yellow');
  await driver.draw(surfaceLabel, [[0.72, 0.2]]);
  await driver.type('Text on the photo', 'No guard');
}

async function drawMarkup(driver: Driver): Promise<void> {
  await drawRectangle(driver);
  await drawArrow(driver);
  await enterLabel(driver);
  await driver.press('Add');
}

function createAnnotatorScenario(name: string, act: (driver: Driver) => Promise<void>): Scenario {
  return {
    name,
    prepare: preparePhotos,
    async open(driver) {
      await openAnnotator(driver);
      await act(driver);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'photo-viewer', prepare: preparePhotos, open: openViewer },
  {
    name: 'photo-viewer-zoomed',
    prepare: preparePhotos,
    async open(driver) {
      await openViewer(driver);
      await driver.draw('Photo area', [[0.65, 0.45]]);
      await driver.draw('Photo area', [[0.65, 0.45]]);
    },
  },
  {
    name: 'photo-viewer-missing',
    async prepare(environment) {
      for (const { filePath } of await seedPhotos(environment)) {
        await environment.platform.fileSystem.deleteEntry(filePath);
      }
    },
    async open(driver) {
      await openViewer(driver);
      await driver.waitForText('This photo is missing');
    },
  },
  {
    name: 'photo-viewer-remove',
    prepare: preparePhotos,
    async open(driver) {
      await openViewer(driver);
      await driver.press('Remove');
    },
  },
  createAnnotatorScenario('photo-viewer-annotated', async (driver) => {
    await drawMarkup(driver);
    await driver.press('Save');
    await driver.waitForText('Original');
  }),
  createAnnotatorScenario('photo-annotator-pen', drawLoop),
  createAnnotatorScenario('photo-annotator-arrow', drawArrow),
  createAnnotatorScenario('photo-annotator-box', drawRectangle),
  createAnnotatorScenario('photo-annotator-text', drawMarkup),
  createAnnotatorScenario('photo-annotator-text-entry', enterLabel),
  createAnnotatorScenario('photo-annotator-discard', async (driver) => {
    await drawArrow(driver);
    await driver.press('Close');
  }),
  {
    name: 'photo-annotator-save-failed',
    async prepare(environment) {
      await seedPhotos(environment);
      environment.platform.viewCapture.captureView = () =>
        Promise.reject(new Error('The scenario rejects captureView'));
    },
    async open(driver) {
      await openAnnotator(driver);
      await drawArrow(driver);
      await driver.press('Save');
      await driver.waitForText('Could not save the markup');
    },
  },
];
