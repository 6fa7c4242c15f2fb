import { waitFor } from '@testing-library/react-native';

import { getAuditDetails } from '../../src/services/audits/change-audit';
import { drawStroke } from './drawing';
import { renderApp, type RenderedApp } from './render-app';
import { createSeededDevice, restartServices, seedAudit, seedFinding } from './seed-records';

const description = 'No guard on the conveyor';

/** Renders the app in the editor of a stored finding with `photoCount` photos of 64 x 48 pixels. */
export async function openFindingWithPhotos(photoCount: number) {
  const { device, seeded } = await createSeededDevice(async (phone) => {
    const auditId = await seedAudit(phone);
    await seedFinding(phone, auditId, { description, photoCount });
    return { auditId, context: phone.context };
  });
  const app = await renderApp(device);
  await app.press(/Crushing plant walkdown/);
  await app.press(new RegExp(description));

  /** Saves the finding, ends the app's process and returns the photos that are in the database. */
  async function saveAndReadPhotos() {
    await app.press('Save');
    await waitFor(() => app.getByRole('button', { name: 'Sign off' }));
    const { context } = await restartServices({ device, context: seeded.context });
    return (await getAuditDetails(context, seeded.auditId)).photos;
  }

  return { app, saveAndReadPhotos };
}

/** Renders the app in the annotator of a finding's only photo. */
export async function openAnnotator() {
  const fixture = await openFindingWithPhotos(1);
  await fixture.app.press('Photo 1 of 1');
  await fixture.app.press('Annotate');
  return fixture;
}

/** Drags from 25% to 75% of the photo on both axes. */
export function drawDiagonal(app: RenderedApp) {
  return drawStroke(app, 'Drawing area', [
    [0.25, 0.25],
    [0.5, 0.5],
    [0.75, 0.75],
  ]);
}
