import { waitFor } from '@testing-library/react-native';

import { createRequestBytes, importBundleBytes } from '../support/exchange';
import { renderApp } from '../support/render-app';
import { createSeededDevice, seedAudit, seedSignature } from '../support/seed-records';

async function renderDraftAndSignedAudit() {
  const { device } = await createSeededDevice(async (phone) => {
    await seedAudit(phone, { title: 'Yard walk' });
    await seedSignature(phone, await seedAudit(phone, { title: 'Stores inspection' }));
  });
  const app = await renderApp(device);
  await app.findByText('Yard walk');
  return app;
}

describe('the audit list', () => {
  it('opens on Received if there is no owned audit', async () => {
    const bytes = await createRequestBytes();
    const { device } = await createSeededDevice((phone) => importBundleBytes(phone, bytes));

    const app = await renderApp(device);

    expect(await app.findByRole('radio', { name: 'Received, 1' })).toBeChecked();
  });

  it('switches to Received when an audit is imported', async () => {
    const bytes = await createRequestBytes();
    const app = await renderDraftAndSignedAudit();
    app.device.queueDocumentResult(bytes);

    await app.press('Import bundle');
    await app.press('Later');

    expect(await app.findByRole('radio', { name: 'Received, 1' })).toBeChecked();
  });

  it('shows only the audits of the chosen status', async () => {
    const app = await renderDraftAndSignedAudit();

    await app.press('Signed', 'radio');

    await waitFor(() => expect(app.queryByText('Yard walk')).not.toBeOnTheScreen());
    expect(app.getByText('Stores inspection')).toBeOnTheScreen();
  });

  it('offers to clear a search that matches nothing', async () => {
    const app = await renderDraftAndSignedAudit();
    await app.type('Search audits and findings', 'crane');

    await app.press('Show all audits');

    expect(await app.findByText('Yard walk')).toBeOnTheScreen();
  });
});
