import { severityIds } from '../support/builders';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit, seedFinding } from '../support/seed-records';

it('shows "Critical" on existing findings after "High" is renamed in Settings', async () => {
  const { device } = await createSeededDevice(async (phone) => {
    const auditId = await seedAudit(phone, { title: 'Yard walk' });
    await seedFinding(phone, auditId, { description: 'Open pit', severityId: severityIds.high });
  });
  const app = await renderApp(device);

  await app.press('Settings');
  await app.press(/^Severities/);
  await app.press(/^High/);
  await app.type('Name', 'Critical');
  await app.press('Save');
  await app.findByRole('button', { name: /^Critical/ });
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Yard walk/);

  expect(await app.findByRole('button', { name: /^1\. Open pit, Critical/ })).toBeOnTheScreen();
  expect(app.queryByText('High')).toBeNull();
});
