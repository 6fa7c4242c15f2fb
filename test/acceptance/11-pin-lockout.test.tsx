import { correctPin, enterPin, wrongPin } from '../support/pin-actions';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit } from '../support/seed-records';

it('blocks PIN input for 60 seconds after five wrong entries', async () => {
  const { device } = await createSeededDevice(seedAudit);
  const app = await renderApp(device);
  await app.press('Settings');
  await app.press(/^Set a PIN/);
  await app.findByText('A forgotten PIN cannot be recovered');
  await app.press('Choose a PIN');
  await enterPin(app, correctPin);
  await enterPin(app, correctPin);
  await app.findByRole('button', { name: 'Change PIN' });
  await app.press('Back');
  await app.press(/^Crushing plant walkdown/);
  await app.press('More actions');
  await app.press('Lock with PIN');
  await app.findByText('Audit locked');
  await app.findByText('Locked');

  await app.press('Edit');
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(app, wrongPin);

  await app.findByText('Too many tries. Try again in 1:00.');
  device.advanceClock(59_000);
  await app.findByText('Too many tries. Try again in 0:01.');
  expect(app.getByRole('button', { name: '2' })).toBeDisabled();

  device.advanceClock(1000);
  await enterPin(app, correctPin);
  expect(await app.findByDisplayValue('Crushing plant walkdown')).toBeOnTheScreen();
});
