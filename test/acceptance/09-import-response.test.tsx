import { within } from '@testing-library/react-native';

import { renderAnsweredExchange } from '../support/exchange-screens';

it('gives the audit the status Responded when the response is imported', async () => {
  const { auditor } = await renderAnsweredExchange();

  expect(await auditor.findByText('Responded')).toBeVisible();
});

it('shows the finding beside its response', async () => {
  const { auditor } = await renderAnsweredExchange();

  await auditor.press('Review 2 responses');

  const findingColumn = within(await auditor.findByLabelText('Finding'));
  const responseColumn = within(auditor.getByLabelText('Response'));
  expect(findingColumn.getByText('Guard missing')).toBeVisible();
  expect(findingColumn.getByRole('button', { name: 'View finding photos' })).toBeVisible();
  expect(responseColumn.getByText('Taped off')).toBeVisible();
  expect(responseColumn.getByRole('button', { name: 'View response photos' })).toBeVisible();
});
