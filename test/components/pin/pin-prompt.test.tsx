import { lockAudit } from '../../../src/services/pin/lock-audit';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import {
  answerFindings,
  exportSignedResponse,
  sendRequest,
  startExchange,
} from '../../support/exchange';
import { correctPin, enterPin, seedLockedAudit, wrongPin } from '../../support/pin-actions';
import { renderApp, type RenderedApp } from '../../support/render-app';
import { createSeededDevice } from '../../support/seed-records';
import { createTestDevice } from '../../support/test-device';

const lockedText = 'Crushing plant walkdown is locked.';

async function openAuditEditor(app: RenderedApp) {
  await app.press(/^Crushing plant walkdown/);
  await app.press('Edit');
}

/** Leaves the app on the screen of a locked audit for which the PIN was entered. */
async function renderAuthorizedAudit() {
  const { device } = await createSeededDevice(seedLockedAudit);
  const app = await renderApp(device);
  await openAuditEditor(app);
  await enterPin(app, correctPin);
  await app.findByDisplayValue('Crushing plant walkdown');
  await app.press('Close');
  return app;
}

it('does not ask again while the user stays in the audit', async () => {
  const app = await renderAuthorizedAudit();

  await app.press('More actions');
  await app.press('Remove lock');

  expect(await app.findByText('Lock removed')).toBeOnTheScreen();
});

it('asks again after the user has left the audit', async () => {
  const app = await renderAuthorizedAudit();

  await app.press('Back');
  await openAuditEditor(app);

  expect(await app.findByText(lockedText)).toBeOnTheScreen();
});

it('asks again after 60 seconds in the background', async () => {
  const app = await renderAuthorizedAudit();

  app.device.setLifecycle('background');
  app.device.advanceClock(60_000);
  app.device.setLifecycle('foreground');
  await app.press('Edit');

  expect(await app.findByText(lockedText)).toBeOnTheScreen();
});

it('asks again after an import from the audit list', async () => {
  const { auditor, auditee, auditId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await answerFindings(auditee, auditId);
  auditor.device.queueDocumentResult(await exportSignedResponse(auditee, auditId));
  await setPin(auditor.context, correctPin);
  await lockAudit(auditor.context, auditId);
  await auditor.device.restart();
  const app = await renderApp(auditor.device);

  await app.press('Import bundle');
  await enterPin(app, correctPin);
  await app.press('Open audit');
  await app.press('Edit');

  expect(await app.findByText(lockedText)).toBeOnTheScreen();
});

it('shows the countdown of a lockout from an earlier launch', async () => {
  const { device } = await createSeededDevice(async (phone) => {
    const auditId = await seedLockedAudit(phone);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await verifyPin(phone.context, wrongPin, auditId);
    }
  });
  device.advanceClock(13_000);
  const app = await renderApp(device);

  await openAuditEditor(app);

  expect(await app.findByText('Too many tries. Try again in 0:47.')).toBeOnTheScreen();
});

it('starts again if the repeated new PIN differs', async () => {
  const app = await renderApp(await createTestDevice());
  await app.press('Settings');
  await app.press(/^Set a PIN/);
  await app.press('Choose a PIN');

  await enterPin(app, correctPin);
  await enterPin(app, wrongPin);

  expect(await app.findByText('The PINs differ. Start again.')).toBeOnTheScreen();
});

it('asks for the new PIN on removal after a change', async () => {
  const { device } = await createSeededDevice(seedLockedAudit);
  const app = await renderApp(device);
  await app.press('Settings');
  await app.press('Change PIN');
  await enterPin(app, correctPin);
  await app.findByText('Choose a new PIN');
  await enterPin(app, '135790');
  await enterPin(app, '135790');
  await app.findByText('PIN changed');

  await app.press('Remove PIN');
  await app.findByText('Remove the PIN?');
  await app.press('Remove PIN');
  await enterPin(app, '135790');

  expect(await app.findByRole('button', { name: /^Set a PIN/ })).toBeOnTheScreen();
});
