import { drawStroke } from './drawing';
import { openAudit, saveAndClose } from './finding-editor';
import type { RenderedApp } from './render-app';
import { seedFinding } from './seed-records';

/** Renders the app in the editor of a stored finding with `photoCount` photos of 64 x 48 pixels. */
export async function openFindingWithPhotos(photoCount: number) {
  const { app, device, readStoredAudit } = await openAudit((phone, auditId) =>
    seedFinding(phone, auditId, { photoCount }),
  );
  await app.press(/Guard missing/);
  await app.findByLabelText('Description');

  /** Saves the finding, ends the app's process and returns the photos that are in the database. */
  async function saveAndReadPhotos() {
    await saveAndClose(app);
    return (await readStoredAudit()).photos;
  }

  return { app, device, saveAndReadPhotos };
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
