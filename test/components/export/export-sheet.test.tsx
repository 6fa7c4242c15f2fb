import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { openExportSheet } from '../../support/export-sheet';
import { createSeededDevice, seedAudit, seedFinding } from '../../support/seed-records';

async function createDeviceWithAudit() {
  const { device } = await createSeededDevice(async (phone) => {
    await seedFinding(phone, await seedAudit(phone), { photoCount: 1 });
  });
  return device;
}

it('shows the size before anything is printed', async () => {
  const device = await createDeviceWithAudit();

  const app = await openExportSheet(device);

  expect(await app.findByText(/^About \d+ KB\. Small enough to email\.$/)).toBeOnTheScreen();
  expect(device.printJobs).toEqual([]);
});

it('shares the file that was previewed', async () => {
  const device = await createDeviceWithAudit();
  const app = await openExportSheet(device);
  await app.press('Preview');
  await waitFor(() => expect(device.previewedPaths).toHaveLength(1));

  await app.press('Share PDF');

  await waitFor(() => expect(device.sharedFiles[0]?.paths).toEqual(device.previewedPaths));
  expect(device.printJobs).toHaveLength(1);
});

it.each([[['Share PDF', 'Share PDF', 'Preview']], [['Preview', 'Share PDF', 'Share PDF']]])(
  'prints once and opens one system sheet when %j are pressed at once',
  async (names) => {
    const device = await createDeviceWithAudit();
    const app = await openExportSheet(device);
    const buttons = names.map((name) => app.getByRole('button', { name }));

    await act(async () => buttons.forEach((button) => fireEvent.press(button)));

    await waitFor(() => expect([...device.sharedFiles, ...device.previewedPaths]).toHaveLength(1));
    await app.findByRole('button', { name: 'Share PDF' });
    expect(device.printJobs).toHaveLength(1);
  },
);

it('returns to the sheet without sharing when cancelled', async () => {
  const device = await createDeviceWithAudit();
  let finishPrinting = () => {};
  device.renderPdf = () =>
    new Promise((resolve) => (finishPrinting = () => resolve(new Uint8Array(1))));
  const app = await openExportSheet(device);
  await app.press('Share PDF');
  await waitFor(() => expect(device.printJobs).toHaveLength(1));

  await app.press('Cancel');
  await app.findByRole('button', { name: 'Share PDF' });
  await act(async () => finishPrinting());

  expect(device.sharedFiles).toEqual([]);
  expect(device.fileSystem.listFiles('cache')).toEqual([]);
});

it('allows sharing again once storage has been freed', async () => {
  const device = await createDeviceWithAudit();
  device.fileSystem.setFreeBytes(1_000_000);
  const app = await openExportSheet(device);
  await app.findByText('Not enough storage');
  expect(app.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  device.fileSystem.setFreeBytes(1_000_000_000);

  await app.press('Check again');

  await waitFor(() => expect(app.getByRole('button', { name: 'Share PDF' })).toBeEnabled());
});

it('names the finding whose photo is missing', async () => {
  const device = await createDeviceWithAudit();
  await device.fileSystem.deleteEntry('documents/images');

  const app = await openExportSheet(device);

  expect(await app.findByText(/^Photos are missing from finding 1\./)).toBeOnTheScreen();
});
