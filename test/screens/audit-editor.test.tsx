import { waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit } from '../support/seed-records';
import { createTestDevice } from '../support/test-device';

describe('the audit editor', () => {
  it('shows an error for each missing value', async () => {
    const app = await renderApp(await createTestDevice());
    await app.press('New audit');

    await app.press('Start audit');

    const errors = await app.findAllByRole('alert');
    expect(errors.map(({ props }) => props.children)).toEqual([
      'Choose a location.',
      'Choose a contact.',
      'Enter a title.',
      "Enter the auditor's name.",
    ]);
  });

  it("fills in the chosen location's last contact", async () => {
    const { device } = await createSeededDevice(seedAudit);
    const app = await renderApp(device);
    await app.press('New audit');
    await app.press('Location', 'button');

    await app.press('North Quay Yard', 'radio');

    expect(await app.findByRole('button', { name: 'Contact, Sample Foreman' })).toBeOnTheScreen();
  });

  it('recovers a new audit after process termination', async () => {
    const app = await renderApp(await createTestDevice());
    await app.press('New audit');
    app.device.faults.clear();
    await app.type('Title', 'Night shift');
    await waitFor(() => expect(app.device.faults.operations).toContain('COMMIT'));

    await app.restart();

    expect(await app.findByDisplayValue('Night shift')).toBeOnTheScreen();
  });
});
