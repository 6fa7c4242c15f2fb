import { waitFor } from '@testing-library/react-native';

import {
  openAudit,
  saveAndClose,
  startFindingWithoutPhoto,
  waitUntilEditorCloses,
  waitUntilPickerIsIdle,
} from '../../support/finding-editor';
import { openFindingWithPhotos } from '../../support/photo-screens';
import type { RenderedApp } from '../../support/render-app';
import { seedFinding } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';

async function terminateWithCameraOpen(app: RenderedApp, pendingPhotos: Uint8Array[]) {
  const takePhoto = jest.spyOn(app.device.platform.photoPicker, 'takePhoto');
  takePhoto.mockReturnValue(new Promise(() => undefined));
  await app.press('Camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  await app.restart(() => app.device.setPendingPhotos(pendingPhotos));
}

describe('process termination while the camera is open', () => {
  it('restores the typed values and attaches the pending photo once, to that finding', async () => {
    const { app, readStoredAudit } = await openAudit(seedFinding);
    await startFindingWithoutPhoto(app);
    await app.type('Description', 'Loose rail');
    await app.press('High');

    await terminateWithCameraOpen(app, [await createTestImage()]);
    await app.findByRole('button', { name: 'Photo 1 of 1', disabled: false });
    await app.restart();
    await saveAndClose(app);

    const { findings, photos } = await readStoredAudit();
    expect(findings[1]).toMatchObject({ description: 'Loose rail', dueDate: '2027-01-11' });
    expect(photos).toMatchObject([{ ownerId: findings[1]?.id }]);
  });

  it('asks for the photo again if none is pending', async () => {
    const { app } = await openAudit();
    await startFindingWithoutPhoto(app);

    await terminateWithCameraOpen(app, []);
    await app.press('Take it again');

    expect(await app.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

it('offers no picker at 10 photos', async () => {
  const { app } = await openFindingWithPhotos(10);

  expect(app.getByText(/10 photos is the limit/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /^(Camera|Gallery)$/ })).toBeNull();
});

it('adds 2 of 5 picked photos to 8, and says so', async () => {
  const { app, device } = await openFindingWithPhotos(8);
  device.queueGalleryResult(await Promise.all(Array.from({ length: 5 }, () => createTestImage())));

  await app.press('Gallery');

  expect(await app.findByText('Added 2 of 5 photos')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Photo 10 of 10' })).toBeOnTheScreen();
});

it('opens the system settings when the camera permission is denied', async () => {
  const { app, device } = await openAudit();
  device.queueCameraResult('permissionDenied');
  await app.press('Add finding');

  await app.press('Open settings');

  expect(app.getByText('Camera access is off')).toBeOnTheScreen();
  expect(device.systemSettingsOpenCount).toBe(1);
});

it('includes a photo that is still being processed when Save is pressed', async () => {
  const { app, device, readStoredAudit } = await openAudit();
  const { imageEncoder } = device.platform;
  const { encodeJpeg } = imageEncoder;
  let resumeEncoding = () => {};
  const pausedEncoding = new Promise<void>((resolve) => (resumeEncoding = resolve));
  imageEncoder.encodeJpeg = (options) => pausedEncoding.then(() => encodeJpeg(options));
  await app.press('Add finding');
  await app.findByLabelText('Adding photo');
  await app.press('Guard missing');

  await app.press('Save');
  resumeEncoding();

  await waitUntilEditorCloses(app);
  const { photos, drafts } = await readStoredAudit();
  expect(photos).toHaveLength(1);
  expect(drafts).toEqual([]);
});

it('closes without a question after the camera of "Save and next" is cancelled', async () => {
  const { app, device, readStoredAudit } = await openAudit((phone, auditId) =>
    seedFinding(phone, auditId, { siteArea: 'Crusher' }),
  );
  await startFindingWithoutPhoto(app);
  await app.press('Walkway obstructed');
  device.queueCameraResult('cancelled');
  await app.press('Save and next');
  await waitFor(() => expect(device.cameraLaunchCount).toBe(2));
  await waitUntilPickerIsIdle(app);

  await app.press('Close');

  await waitUntilEditorCloses(app);
  expect((await readStoredAudit()).findings).toHaveLength(2);
});
