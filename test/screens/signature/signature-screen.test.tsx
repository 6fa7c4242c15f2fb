import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { drawSignature, signAndConfirm } from '../../support/drawing';
import { answerFindings, sendRequest, startExchange } from '../../support/exchange';
import { renderApp } from '../../support/render-app';
import { restartServices } from '../../support/seed-records';
import { openSignatureScreen } from '../../support/signature-screen';

it("stores the signature as a PNG under the auditor's name", async () => {
  const { app, auditId, ...phone } = await openSignatureScreen();

  await signAndConfirm(app);

  const { signatures } = await getAuditDetails((await restartServices(phone)).context, auditId);
  expect(signatures).toMatchObject([{ role: 'auditor', signerName: 'Sample Auditor' }]);
  expect(app.device.viewCaptures).toEqual([
    { targetPath: signatures[0]?.imagePath, format: 'png', size: { width: 900, height: 400 } },
  ]);
});

it('plays the success haptic after signing', async () => {
  const { app } = await openSignatureScreen();

  await signAndConfirm(app);

  expect(app.device.playedHaptics).toEqual(['success']);
});

it('requires a signer name', async () => {
  const { app } = await openSignatureScreen();
  await drawSignature(app);
  await app.type('Signer name', '  ');

  await app.press('Confirm');

  expect(await app.findByText('Enter your name.')).toBeOnTheScreen();
  expect(app.device.viewCaptures).toEqual([]);
});

it('keeps the drawn signature after a failed save', async () => {
  const { app } = await openSignatureScreen();
  await drawSignature(app);
  app.device.faults.fillDisk();

  await app.press('Confirm');
  await app.press('OK');

  expect(app.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('asks before the back button discards a drawn signature', async () => {
  const { app } = await openSignatureScreen();
  await drawSignature(app);

  await app.pressAndroidBack();
  await app.press('Keep signing');

  expect(app.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('leaves the audit unsigned when the signature is discarded', async () => {
  const { app } = await openSignatureScreen();
  await drawSignature(app);

  await app.press('Close');
  await app.press('Discard');

  expect(await app.findByRole('button', { name: 'Sign off' })).toBeOnTheScreen();
});

it("stores the auditee's signature under the contact's name", async () => {
  const { auditor, auditee, auditId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await answerFindings(auditee, auditId);
  await auditee.device.restart();
  const app = await renderApp(auditee.device);
  await app.press(/^Received/);
  await app.press(/Crushing plant walkdown/);
  await app.press('Sign');
  await app.findByText('2 of 2 findings answered');

  await signAndConfirm(app);

  const { signatures } = await getAuditDetails((await restartServices(auditee)).context, auditId);
  expect(signatures).toContainEqual(
    expect.objectContaining({ role: 'auditee', signerName: 'Sample Foreman' }),
  );
});
