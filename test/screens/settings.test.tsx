import { waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

async function openSettings() {
  const app = await renderApp(await createTestDevice());
  await app.press('Settings');
  return app;
}

it('shows the new finding label after a save', async () => {
  const app = await openSettings();

  await app.press(/^Finding label/);
  await app.type('Singular', 'Hazard');
  await app.type('Plural', 'Hazards');
  await app.press('Save');

  expect(await app.findByText('Hazard, Hazards')).toBeOnTheScreen();
});

it('shows an error beside an empty heading', async () => {
  const app = await openSettings();

  await app.press(/^Report/);
  await app.press(/^Headings/);
  await app.type('Report title', ' ');
  await app.press('Save');

  expect(await app.findByRole('alert')).toHaveTextContent('Enter a heading.');
});

it('keeps the typed text after a failed save', async () => {
  const app = await openSettings();
  await app.press(/^Auditor name/);
  await app.type('Your name', 'Sample Auditor');

  app.device.faults.fillDisk();
  await app.press('Save');
  await app.findByText('Not enough storage');
  await app.press('OK');

  expect(app.getByDisplayValue('Sample Auditor')).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  const app = await openSettings();

  await app.press('Dark');

  await waitFor(() => expect(app.device.colorScheme).toBe('dark'));
});

it('offers the system settings if gallery access for the logo is denied', async () => {
  const app = await openSettings();
  app.device.queueGalleryResult('permissionDenied');

  await app.press(/^Report/);
  await app.press(/^Logo/);
  await app.press('Open settings');

  await waitFor(() => expect(app.device.systemSettingsOpenCount).toBe(1));
});
