import {
  createRequestBytes,
  exportBundleBytes,
  importBundleBytes,
  startAnsweredExchange,
  startExchange,
} from '../support/exchange';
import { renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

it('imports the file that launched the app', async () => {
  const device = await createTestDevice();
  device.openIncomingFile(await createRequestBytes());

  const app = await renderApp(device);

  expect(await app.findByText('2 findings to answer')).toBeVisible();
});

it('imports two files that arrive together, one after the other', async () => {
  const files = [await createRequestBytes(), await createRequestBytes()];
  const app = await renderApp(await createTestDevice());

  files.forEach((bytes) => app.device.openIncomingFile(bytes));
  await app.press('Later');
  await app.press('Later');

  expect(await app.findByRole('radio', { name: 'Received, 2' })).toBeVisible();
});

it('refuses an invalid file and stays empty', async () => {
  const app = await renderApp(await createTestDevice());

  app.device.openIncomingFile(Buffer.from('Meeting notes'));

  await app.findByText('This file is not a valid audit bundle');
  await app.press('OK');
  expect(await app.findByText('No audits yet')).toBeVisible();
});

it('refuses a response to an audit that this device does not have', async () => {
  const { auditee, auditId } = await startAnsweredExchange();
  const app = await renderApp(await createTestDevice());

  app.device.openIncomingFile(await exportBundleBytes(auditee, auditId, 'resend'));

  expect(await app.findByText('No matching audit')).toBeVisible();
});

it('asks before it imports the same bundle again', async () => {
  const { auditor, auditee, auditId } = await startExchange();
  const bytes = await exportBundleBytes(auditor, auditId);
  await importBundleBytes(auditee, bytes);
  await auditee.device.restart();
  const app = await renderApp(auditee.device);

  app.device.openIncomingFile(bytes);
  await app.press('Replace');

  expect(await app.findByText('Audit updated')).toBeVisible();
});
