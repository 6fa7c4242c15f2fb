import { waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/services/settings/update-settings';
import { readFiles } from '../support/backup-actions';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit, seedFinding } from '../support/seed-records';

it('brings back a deleted audit and the bytes of its photos from a manual backup', async () => {
  const { device } = await createSeededDevice(async (phone) => {
    await updateSettings(phone.context, { autoBackup: 'off' });
    await seedFinding(phone, await seedAudit(phone), { photoCount: 2 });
  });
  const expectedImages = readFiles(device, 'documents/images');
  const app = await renderApp(device);

  await app.press('Settings');
  await app.press(/^Backups/);
  await app.press('Back up now');
  await app.findByText('Backup saved');
  await app.press('Back');
  await app.press('Back');

  await app.press(/^Crushing plant walkdown/);
  await app.press('More actions');
  await app.press('Delete');
  await app.press('Delete audit');
  await app.findByText('No audits yet');
  await waitFor(() => expect(readFiles(device, 'documents/images')).toEqual({}));

  await app.press('Settings');
  await app.press(/^Backups/);
  await app.press(/^Today/);
  await app.press('Restore');
  await app.press('Replace all data');

  await app.press(/^Crushing plant walkdown/);
  expect(await app.findByRole('button', { name: /Guard missing/ })).toBeOnTheScreen();
  expect(Object.keys(expectedImages)).toHaveLength(4);
  expect(readFiles(device, 'documents/images')).toEqual(expectedImages);
});
