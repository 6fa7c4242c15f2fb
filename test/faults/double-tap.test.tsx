import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { createServiceContext } from '../../src/services/service-context';
import { selectCount } from '../../src/storage/sql';
import type { TableName } from '../../src/storage/tables';
import { drawSignature } from '../support/drawing';
import { startAnsweredExchange, startExchange } from '../support/exchange';
import { renderApp, type RenderedApp } from '../support/render-app';
import { createSeededDevice, seedAudit } from '../support/seed-records';
import { openSignatureScreen } from '../support/signature-screen';

afterEach(() => jest.useRealTimers());

async function countRowsAfterRestart({ device }: RenderedApp, tableName: TableName) {
  const { storage } = await createServiceContext(await device.restart());
  return storage.runExclusive((database) =>
    selectCount(database, `SELECT count(*) AS count FROM ${tableName}`),
  );
}

async function openSeededAudit(start: typeof startExchange) {
  const { auditor } = await start();
  await auditor.device.restart();
  const app = await renderApp(auditor.device);
  await app.press(/^Crushing plant walkdown/);
  return app;
}

/** Both taps arrive before the app renders again. */
async function tapTwice(app: RenderedApp, name: string) {
  const button = await app.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('two taps in one frame', () => {
  it('create one follow-up audit', async () => {
    const { device } = await createSeededDevice(seedAudit);
    const app = await renderApp(device);
    await app.press(/^Crushing plant walkdown/);
    await app.press('More actions');
    await app.press('Audit this location again');

    await tapTwice(app, 'Start audit');

    await app.findByRole('heading', {
      name: /North Quay Yard (safety|follow-up) audit|Crushing plant/,
    });
    expect(await countRowsAfterRestart(app, 'audits')).toBe(2);
  });

  it('store one signature', async () => {
    const { app } = await openSignatureScreen();
    await drawSignature(app);

    await tapTwice(app, 'Confirm');

    await app.findByRole('button', { name: 'Send bundle' });
    expect(await countRowsAfterRestart(app, 'signatures')).toBe(1);
  });

  it('approve one finding', async () => {
    const app = await openSeededAudit(startAnsweredExchange);
    await app.press('Review 2 responses');

    await tapTwice(app, 'Approve');

    await app.findByText(/^Finding 2/);
    expect(await countRowsAfterRestart(app, 'reviews')).toBe(1);
  });

  it('verify a finding once', async () => {
    const app = await openSeededAudit(startExchange);
    await app.press(/^1\. Guard missing/);
    await app.press('Verify on site');
    await app.type('Note', 'Guard is in place');

    await tapTwice(app, 'Approve as fixed');

    await app.findByText('Verified on site');
    expect(await countRowsAfterRestart(app, 'reviews')).toBe(1);
  });

  it('send one bundle', async () => {
    const app = await openSeededAudit(startExchange);
    await app.press('Send bundle');
    await app.findByText(/Small enough to email/);

    await tapTwice(app, 'Share file');

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
    expect(await countRowsAfterRestart(app, 'bundleLog')).toBe(1);
  });
});

it('does not approve the next finding with a second tap 200 ms later', async () => {
  const app = await openSeededAudit(startAnsweredExchange);
  await app.press('Review 2 responses');
  await app.findByRole('button', { name: 'Approve', disabled: false });
  jest.useFakeTimers();

  await app.press('Approve');
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(app.getByText('Finding 1 approved')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Approve', disabled: false })).toBeNull();
});
