import { schemaVersion } from '../../src/storage/migrate-database';
import { databasePath } from '../../src/storage/storage';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit } from '../support/seed-records';
import { createFixtureDevice } from './format-1-device';

it('reopens the draft that version 1 left', async () => {
  const app = await renderApp(await createFixtureDevice());

  expect(await app.findByDisplayValue('Oil on the st')).toBeOnTheScreen();
});

describe('a database from a newer version', () => {
  async function createDeviceWithNewerDatabase() {
    const { device } = await createSeededDevice(async (phone) => {
      await seedAudit(phone);
      await phone.context.storage.runExclusive((database) =>
        database.executeScript(`PRAGMA user_version = ${schemaVersion + 1}`),
      );
    });
    return device;
  }

  it('is refused with a request to update the app', async () => {
    const app = await renderApp(await createDeviceWithNewerDatabase());

    expect(await app.findByText('Update the app to continue')).toBeOnTheScreen();
    expect(app.getByText(/saved by a newer version of the app/)).toBeOnTheScreen();
  });

  // On a phone, setting the journal mode would rewrite the header. sql.js ignores that statement.
  it('receives no statement but the version check', async () => {
    const device = await createDeviceWithNewerDatabase();

    await renderApp(device);

    expect(device.faults.operations).toEqual([
      'createDirectory "documents/database"',
      'PRAGMA user_version',
    ]);
  });

  it('keeps every byte', async () => {
    const device = await createDeviceWithNewerDatabase();
    const expectedBytes = device.fileSystem.readFile(databasePath);

    await renderApp(device);
    await device.restart();

    expect(Buffer.compare(device.fileSystem.readFile(databasePath), expectedBytes)).toBe(0);
  });
});
