import { signAndConfirm } from '../support/drawing';
import {
  answerOnScreen,
  openBundleFile,
  renderExchange,
  shareBundleFile,
} from '../support/exchange-screens';

async function renderReceivedAudit() {
  const { auditor, auditee } = await renderExchange();
  await openBundleFile(auditee, await shareBundleFile(auditor, 'Send bundle'));
  await auditee.findByText('0 of 2 answered');
  return auditee;
}

it('lists a request that a second device imports as received', async () => {
  const { auditor, auditee } = await renderExchange();
  auditee.device.queueDocumentResult(await shareBundleFile(auditor, 'Send bundle'));

  await auditee.findByText('No audits yet');
  await auditee.press('Import bundle');
  await auditee.press('Later');

  expect(await auditee.findByRole('radio', { name: 'Received, 1' })).toBeChecked();
  expect(
    await auditee.findByRole('button', { name: /^Crushing plant walkdown.*To answer/ }),
  ).toBeVisible();
});

it('shows a received finding read-only', async () => {
  const auditee = await renderReceivedAudit();

  await auditee.press(/^1\. Guard missing/);

  expect(await auditee.findByLabelText('Response note')).toBeVisible();
  expect(auditee.queryByDisplayValue('Guard missing')).toBeNull();
  expect(auditee.queryByRole('button', { name: /^(Edit|Delete)/ })).toBeNull();
});

it('keeps Submit disabled while a signed audit has an unanswered finding', async () => {
  const auditee = await renderReceivedAudit();
  await answerOnScreen(auditee, /^1\. Guard missing/, 'Guard fitted');

  await auditee.press('Sign');
  await signAndConfirm(auditee);

  await auditee.findByRole('button', { name: 'Sign again' });
  expect(auditee.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(auditee.getByText('1 finding still needs a response')).toBeVisible();
});

it('enables Submit only once the complete answers are signed', async () => {
  const auditee = await renderReceivedAudit();
  await answerOnScreen(auditee, /^1\. Guard missing/, 'Guard fitted');
  await answerOnScreen(auditee, /^2\. Exit blocked/, 'Pallets moved');
  await auditee.findByText('2 of 2 answered');
  expect(auditee.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await auditee.press('Sign');
  await signAndConfirm(auditee);

  expect(await auditee.findByRole('button', { name: 'Submit', disabled: false })).toBeVisible();
});
