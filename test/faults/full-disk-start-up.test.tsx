import { waitFor } from '@testing-library/react-native';

import { seedAuditWithImages } from '../support/backup-actions';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedPhoto } from '../support/seed-records';

describe('start-up on a full disk', () => {
  async function renderOnFullDisk() {
    // The cleanup cannot update its queue, and logs that.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { device, seeded: orphanedPhoto } = await createSeededDevice(async (phone) => {
      await seedAuditWithImages(phone);
      return seedPhoto(phone);
    });
    device.fileSystem.setFreeBytes(0);
    device.faults.fillDisk();
    return { app: await renderApp(device), orphanedPhoto };
  }

  it('shows a stored audit and its findings', async () => {
    const { app } = await renderOnFullDisk();

    await app.press(/^Crushing plant walkdown/);

    expect(await app.findByRole('button', { name: /^1\. Guard missing/ })).toBeOnTheScreen();
  });

  it('frees the space of an orphaned photo', async () => {
    const { app, orphanedPhoto } = await renderOnFullDisk();

    await waitFor(() => expect(app.device.fileSystem.hasFile(orphanedPhoto.filePath)).toBe(false));
  });
});
