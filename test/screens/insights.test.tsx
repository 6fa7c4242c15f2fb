import { waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createSeededDevice } from '../support/seed-records';
import { buildApproval, storeOwnedFindings } from '../support/store-findings';

async function openInsightsTab() {
  const { device } = await createSeededDevice((phone) =>
    storeOwnedFindings(phone, [
      { description: 'Ladder loose', dueDate: '2027-01-08' },
      { description: 'Exit blocked', dueDate: '2027-01-20' },
      { description: 'Cable damaged', ...buildApproval('2027-01-09T12:00') },
    ]),
  );
  const app = await renderApp(device);
  await app.press('Insights', 'tab');
  return app;
}

it('opens the findings behind a figure', async () => {
  const app = await openInsightsTab();

  await app.press('Overdue: 1');

  expect(await app.findByRole('button', { name: /Ladder loose/ })).toBeTruthy();
  expect(app.queryByRole('button', { name: /Exit blocked/ })).toBeNull();
});

it('opens the findings behind a bar of the month chart', async () => {
  const app = await openInsightsTab();

  await app.press('January 2027: 3 raised, 1 closed');
  await app.press('1 finding closed');

  expect(await app.findByRole('button', { name: /Cable damaged/ })).toBeTruthy();
});

it('shares a workbook that is named for the filter', async () => {
  const app = await openInsightsTab();

  await app.press('Export to Excel');

  await waitFor(() =>
    expect(app.device.getLastSharedFile().name).toBe(
      'Findings - All locations, Last 6 months - 2027-01-10.xlsx',
    ),
  );
});
