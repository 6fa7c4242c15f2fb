import { databasePath } from '../src/storage/storage';
import { renderApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

const errorTitle = 'Your audits could not be opened';

describe('App start-up', () => {
  it('opens on the Audits tab', async () => {
    const app = await renderApp(await createTestDevice());

    expect(await app.findByRole('tab', { name: 'Audits', selected: true })).toBeOnTheScreen();
  });

  it('opens again after process termination', async () => {
    const app = await renderApp(await createTestDevice());

    await app.restart();

    expect(await app.findByRole('tab', { name: 'Audits', selected: true })).toBeOnTheScreen();
  });

  it('shows an error for a corrupt database and does not overwrite it', async () => {
    const device = await createTestDevice();
    const corruptBytes = new Uint8Array(4096).fill(7);
    await device.fileSystem.createDirectory('documents/database');
    device.fileSystem.writeFile(databasePath, corruptBytes);

    const app = await renderApp(device);
    await app.restart();

    expect(await app.findByText(errorTitle)).toBeOnTheScreen();
    expect(device.fileSystem.readFile(databasePath)).toEqual(corruptBytes);
  });

  it('opens on retry once the disk has free space', async () => {
    const device = await createTestDevice({ freeBytes: 0 });
    const app = await renderApp(device);
    await app.findByText(errorTitle);
    device.fileSystem.setFreeBytes(100_000_000);

    await app.press('Try again');

    expect(await app.findByRole('tab', { name: 'Audits', selected: true })).toBeOnTheScreen();
  });
});
