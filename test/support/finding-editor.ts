import { waitFor } from '@testing-library/react-native';

import { readAuditDetails } from '../../src/storage/audit-records';
import { readDrafts } from '../../src/storage/draft-records';
import { renderApp, type RenderedApp } from './render-app';
import { createSeededDevice, restartServices, seedAudit, type ServiceDevice } from './seed-records';

/** Seeds a draft audit, runs `seed` on it, and opens the audit's screen. */
export async function openAudit(
  seed?: (phone: ServiceDevice, auditId: string) => Promise<unknown>,
) {
  const { device, seeded } = await createSeededDevice(async (phone) => {
    const auditId = await seedAudit(phone);
    await seed?.(phone, auditId);
    return { auditId, phone };
  });
  const app = await renderApp(device);
  await app.press(/Crushing plant walkdown/);

  /** Terminates the app, so call it last. */
  async function readStoredAudit() {
    const { storage } = (await restartServices(seeded.phone)).context;
    const details = await readAuditDetails(storage, seeded.auditId);
    if (!details) throw new Error(`auditId ${seeded.auditId} does not exist`);
    return { ...details, drafts: await readDrafts(storage) };
  }

  return { app, device, readStoredAudit };
}

export async function waitUntilPickerIsIdle(app: RenderedApp) {
  await app.findByRole('button', { name: 'Camera', disabled: false });
}

/** Opens the editor for a new finding, and cancels the camera that it starts with. */
export async function startFindingWithoutPhoto(app: RenderedApp) {
  app.device.queueCameraResult('cancelled');
  const launchCount = app.device.cameraLaunchCount;
  await app.press('Add finding');
  await waitFor(() => expect(app.device.cameraLaunchCount).toBe(launchCount + 1));
  await waitUntilPickerIsIdle(app);
}

export async function waitUntilEditorCloses(app: RenderedApp) {
  await app.findByRole('button', { name: 'Add finding' });
}

export async function saveAndClose(app: RenderedApp) {
  await app.press('Save');
  await waitUntilEditorCloses(app);
}
