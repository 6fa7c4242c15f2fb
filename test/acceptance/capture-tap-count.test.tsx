import { severityIds } from '../support/builders';
import { openAudit, waitUntilEditorCloses } from '../support/finding-editor';
import type { RenderedApp } from '../support/render-app';
import { seedFinding } from '../support/seed-records';

const maxTapCount = 6;
/** The shutter and its confirmation. */
const tapsPerCameraLaunch = 2;

/** Presses `controlNames` in order, and returns the tap count including those in the camera. */
async function countTaps(app: RenderedApp, controlNames: string[]) {
  for (const name of controlNames) await app.press(name);
  await waitUntilEditorCloses(app);
  return controlNames.length + app.device.cameraLaunchCount * tapsPerCameraLaunch;
}

it('records the very first finding in six taps without typing', async () => {
  const { app, readStoredAudit } = await openAudit();

  const tapCount = await countTaps(app, ['Add finding', 'Guard missing', 'Medium', 'Save']);

  const { findings, photos } = await readStoredAudit();
  expect(tapCount).toBeLessThanOrEqual(maxTapCount);
  expect(findings).toMatchObject([
    { description: 'Guard missing', severityId: severityIds.medium, dueDate: '2027-01-17' },
  ]);
  expect(photos).toMatchObject([{ ownerId: findings[0]?.id }]);
});

it('repeats an earlier finding with all its values in five taps', async () => {
  const earlierValues = {
    description: 'Sling is frayed',
    severityId: severityIds.high,
    hazardCode: '1926.251',
    requiredAction: 'Replace the sling.',
    siteArea: 'Crusher',
    assigneeName: 'Sample Rigger',
  };
  const { app, readStoredAudit } = await openAudit((phone, auditId) =>
    seedFinding(phone, auditId, earlierValues),
  );

  const tapCount = await countTaps(app, ['Add finding', 'Sling is frayed', 'Save']);

  const { findings, photos } = await readStoredAudit();
  expect(tapCount).toBe(5);
  expect(findings[1]).toMatchObject({ ...earlierValues, dueDate: '2027-01-11' });
  expect(photos).toMatchObject([{ ownerId: findings[1]?.id }]);
});

it('records each further finding through "Save and next" within six taps', async () => {
  const { app, readStoredAudit } = await openAudit();
  for (const name of ['Add finding', 'Guard missing', 'Save and next']) await app.press(name);
  await app.findByRole('heading', { name: 'Finding 2' });
  const firstCameraTapCount = tapsPerCameraLaunch;

  const tapCount = (await countTaps(app, ['Walkway obstructed', 'Save'])) - firstCameraTapCount;

  const { findings, photos } = await readStoredAudit();
  expect(tapCount).toBeLessThanOrEqual(maxTapCount);
  expect(findings).toMatchObject([
    { description: 'Guard missing' },
    { description: 'Walkway obstructed' },
  ]);
  expect(photos.map(({ ownerId }) => ownerId).sort()).toEqual(findings.map(({ id }) => id).sort());
});
