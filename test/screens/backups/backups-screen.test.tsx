import { createBackup } from '../../../src/services/backups/create-backup';
import { setPin } from '../../../src/services/pin/set-pin';
import { createBackupBytes } from '../../support/backup-actions';
import { correctPin, enterPin, seedLockedAudit } from '../../support/pin-actions';
import { renderApp } from '../../support/render-app';
import { createSeededDevice, seedAudit, startServices } from '../../support/seed-records';
import { createTestDevice, type TestDevice } from '../../support/test-device';

const newestBackupName = /Newest$/;

async function renderBackups(device: TestDevice) {
  const app = await renderApp(device);
  await app.press('Settings');
  await app.press(/^Backups/);
  return app;
}

it('lists the automatic backup that was due at launch', async () => {
  const { device } = await createSeededDevice(seedAudit);

  const app = await renderBackups(device);

  expect(await app.findByRole('button', { name: newestBackupName })).toBeOnTheScreen();
});

it('lists the automatic backup that is due on return to the foreground', async () => {
  const app = await renderBackups(await createTestDevice());
  await app.findByText('No backups yet');
  await app.press('Daily');
  await app.findByRole('radio', { name: 'Daily', checked: true });

  app.device.setLifecycle('background');
  app.device.setLifecycle('foreground');

  expect(await app.findByRole('button', { name: newestBackupName })).toBeOnTheScreen();
});

it('shows that the automatic backup failed', async () => {
  const { device } = await createSeededDevice(seedAudit, { freeBytes: 100_000_000 });

  const app = await renderBackups(device);

  expect(await app.findByText('The automatic backup failed')).toBeOnTheScreen();
});

it('shows when a copy was last shared', async () => {
  const { device } = await createSeededDevice(({ context }) => createBackup(context));
  const app = await renderBackups(device);

  await app.press(newestBackupName);
  await app.press('Save a copy');

  expect(await app.findByText('Last copy shared')).toBeOnTheScreen();
});

it('asks for the PIN for each deleted backup', async () => {
  const { device } = await createSeededDevice(async ({ context }) => {
    await createBackup(context);
    await createBackup(context);
    await setPin(context, correctPin);
  });
  const app = await renderBackups(device);
  async function deleteNewestBackup() {
    await app.press(newestBackupName);
    await app.press('Delete');
    await app.press('Delete backup');
  }

  await deleteNewestBackup();
  await enterPin(app, correctPin);
  await app.findByText('Backup deleted');
  await deleteNewestBackup();

  expect(await app.findByText('Enter your PIN')).toBeOnTheScreen();
});

it('says that restoring a file on a phone without a PIN unlocks its audits', async () => {
  const otherPhone = await startServices();
  await seedLockedAudit(otherPhone);
  const app = await renderBackups(await createTestDevice());
  app.device.queueDocumentResult(await createBackupBytes(otherPhone));

  await app.press(/^Restore from a file/);

  expect(await app.findByText(/1 locked audit will be unlocked/)).toBeOnTheScreen();
});
