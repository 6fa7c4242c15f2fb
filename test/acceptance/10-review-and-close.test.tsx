import { flagFirstAndApproveSecond, renderAnsweredExchange } from '../support/exchange-screens';

it('keeps Close disabled while a finding is flagged', async () => {
  const { auditor } = await renderAnsweredExchange();

  await flagFirstAndApproveSecond(auditor);

  await auditor.findByRole('button', { name: 'Flag', disabled: false });
  expect(auditor.getByRole('button', { name: 'Close audit' })).toBeDisabled();
});

it('closes the audit once the flagged finding is approved', async () => {
  const { auditor } = await renderAnsweredExchange();
  await flagFirstAndApproveSecond(auditor);

  await auditor.press('Previous finding');
  await auditor.press('Approve');
  await auditor.press('Close audit');

  expect(await auditor.findByText('Closed')).toBeVisible();
});
