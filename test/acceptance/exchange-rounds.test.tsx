import { waitFor } from '@testing-library/react-native';

import {
  answerOnScreen,
  flagFirstAndApproveSecond,
  openBundleFile,
  renderAnsweredExchange,
  shareBundleFile,
  signAndSubmit,
} from '../support/exchange-screens';

async function renderSecondRequest() {
  const { auditor, auditee } = await renderAnsweredExchange();
  await flagFirstAndApproveSecond(auditor);
  await auditor.press('Back');
  await openBundleFile(auditee, await shareBundleFile(auditor, 'Send flagged findings'));
  return { auditor, auditee };
}

async function renderClosedAudit() {
  const { auditor, auditee } = await renderSecondRequest();
  await answerOnScreen(auditee, /^1\. Guard missing/, 'Steel guard bolted on');
  await openBundleFile(auditor, await signAndSubmit(auditee));
  await auditor.press('Review 1 response');
  await auditor.type('Review note', 'Checked the bolts');
  await auditor.press('Approve');
  await auditor.press('Close audit');
  await auditor.findByText('Closed');
  return { auditor, auditee };
}

it('asks the auditee only for the flagged finding, with the review note before the earlier answer', async () => {
  const { auditee } = await renderSecondRequest();
  await auditee.findByText('Needs more work');
  await auditee.findByText('0 of 1 answered');

  await auditee.press(/^1\. Guard missing/);

  await auditee.findByLabelText('Response note');
  const texts = auditee.getAllByText(/^(Tape is not a guard|Taped off)$/);
  expect(texts[0]).toHaveTextContent('Tape is not a guard');
  expect(texts.at(-1)).toHaveTextContent('Taped off');
});

it('reports the responses, reviews and signatures of both rounds', async () => {
  const { auditor } = await renderClosedAudit();

  await auditor.press('Export');
  await auditor.press('Share PDF');

  await waitFor(() => expect(auditor.device.printJobs).toHaveLength(1));
  const [{ html }] = auditor.device.printJobs;
  expect(html).toMatch(/Taped off.*Tape is not a guard.*Steel guard bolted on.*Checked the bolts/s);
  expect(html.match(/data:image\/png;base64/g)).toHaveLength(3);
});

it("closes the auditee's copy with the close-out notice", async () => {
  const { auditor, auditee } = await renderClosedAudit();

  await openBundleFile(auditee, await shareBundleFile(auditor, 'Send close-out notice'));

  expect(await auditee.findByText(/The auditor closed this audit/)).toBeVisible();
});
