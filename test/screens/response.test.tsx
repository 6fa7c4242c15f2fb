import { act, waitFor } from '@testing-library/react-native';

import { signAndConfirm } from '../support/drawing';
import { answerFindings, sendRequest, startExchange } from '../support/exchange';
import { answerOnScreen } from '../support/exchange-screens';
import { renderApp } from '../support/render-app';
import { seedFinding, seedSignature } from '../support/seed-records';
import { createTestImage } from '../support/test-images';

async function renderReceivedAudit(prepare?) {
  const exchange = await startExchange();
  await sendRequest(exchange.auditor, exchange.auditee, exchange.auditId);
  await prepare?.(exchange);
  await exchange.auditee.device.restart();
  const app = await renderApp(exchange.auditee.device);
  await app.press(/^Crushing plant walkdown/);
  return app;
}

it('keeps a typed answer after process termination', async () => {
  const app = await renderReceivedAudit();
  await app.press(/^1\. Guard missing/);
  await app.type('Response note', 'Guard ordered');
  await app.findByText('1 of 2 answered');

  await app.restart();

  await app.press(/^Crushing plant walkdown/);
  await app.press(/^1\. Guard missing/);
  expect(await app.findByDisplayValue('Guard ordered')).toBeVisible();
});

it('attaches the pending photo to its answer after termination with the camera open', async () => {
  const app = await renderReceivedAudit();
  await app.press(/^2\. Exit blocked/);
  await app.type('Response note', 'Pallets moved');
  const takePhoto = jest
    .spyOn(app.device.platform.photoPicker, 'takePhoto')
    .mockReturnValue(new Promise(() => {}));
  await app.press('Camera');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());

  await app.restart(async () => app.device.setPendingPhotos([await createTestImage()]));

  expect(await app.findByLabelText('Photo 1 of 1')).toBeVisible();
  expect(app.getByDisplayValue('Pallets moved')).toBeVisible();
});

it('keeps the text and says so when an answer cannot be saved', async () => {
  const app = await renderReceivedAudit();
  await app.press(/^1\. Guard missing/);
  await app.findByLabelText('Response note');
  app.device.faults.fillDisk();

  await app.type('Response note', 'Guard ordered');

  await app.findByText('Not enough storage');
  await app.press('OK');
  expect(await app.findByText('This answer is not saved')).toBeVisible();
  expect(app.getByDisplayValue('Guard ordered')).toBeVisible();
});

it('hides answered findings under the Unanswered filter', async () => {
  const app = await renderReceivedAudit();
  await answerOnScreen(app, /^1\. Guard missing/, 'Guard fitted');

  await app.press('Unanswered, 1');

  expect(app.queryByRole('button', { name: /^1\. Guard missing/ })).toBeNull();
  expect(app.getByRole('button', { name: /^2\. Exit blocked/ })).toBeVisible();
});

it('signs and sends the answers so far as a progress update', async () => {
  const app = await renderReceivedAudit();
  await answerOnScreen(app, /^1\. Guard missing/, 'Guard fitted');
  await app.findByText('1 of 2 answered');

  await app.press('More actions');
  await app.press(/^Send progress update/);
  await signAndConfirm(app);
  await app.findByText('1 answer · 1 photo');
  await app.press('Share file');

  await waitFor(() => expect(app.device.getLastSharedFile().name).toContain('Progress update'));
});

it('counts an answer to an edited finding again once the auditee keeps it', async () => {
  const app = await renderReceivedAudit(async ({ auditor, auditee, auditId, firstId }) => {
    await answerFindings(auditee, auditId);
    await seedFinding(auditor, auditId, { id: firstId, description: 'Both guards missing' });
    await seedSignature(auditor, auditId);
    await sendRequest(auditor, auditee, auditId);
  });
  await app.findByText('1 of 2 answered');
  await app.press(/^1\. Both guards missing/);

  await app.press('Keep my answer');

  expect(await app.findByText('2 of 2 answered')).toBeVisible();
});

it('saves and closes an answer when a reminder is tapped, so that no stale form remains', async () => {
  const app = await renderReceivedAudit();
  await app.press(/^1\. Guard missing/);
  await app.type('Response note', 'Guard ordered');

  await act(async () => app.device.notificationScheduler.tapNotification('reminder-2027-01-15'));

  await app.findByRole('tab', { name: 'Due', selected: true });
  await app.press(/Guard missing/);
  expect(await app.findByDisplayValue('Guard ordered')).toBeVisible();
});
