import { act, waitFor } from '@testing-library/react-native';

import { severityIds } from '../support/builders';
import { renderApp } from '../support/render-app';
import { createSeededDevice } from '../support/seed-records';
import { storeOwnedFindings, storeReceivedFindings } from '../support/store-findings';

async function openDueTab(currentTime = '2027-03-15T10:00') {
  const { device } = await createSeededDevice(
    async (phone) => {
      await storeOwnedFindings(phone, [
        { description: 'Ladder loose', dueDate: '2027-03-15', severityId: severityIds.high },
        { description: 'Exit blocked', dueDate: '2027-03-17' },
      ]);
      await storeReceivedFindings(phone, [{ description: 'Cable damaged', dueDate: '2027-03-18' }]);
    },
    { currentTime },
  );
  const app = await renderApp(device);
  await app.press(/^Due/, 'tab');
  await app.findByRole('heading', { name: 'This week, 2' });
  return app;
}

it("filters by a sender's location", async () => {
  const app = await openDueTab();

  await app.press('Location: All locations');
  await app.press(/^Sender Yard/, 'radio');

  await waitFor(() => expect(app.queryByRole('button', { name: /Ladder loose/ })).toBeNull());
  expect(app.getByRole('button', { name: /Cable damaged/ })).toBeTruthy();
});

it('offers to clear filters that match nothing', async () => {
  const app = await openDueTab();
  await app.press('Location: All locations');
  await app.press(/^Sender Yard/, 'radio');
  await app.press('Severity: All severities');
  await app.press('High', 'radio');

  await app.press('Clear filters');

  expect(await app.findByRole('button', { name: /Ladder loose/ })).toBeTruthy();
});

it('marks a finding as overdue at local midnight while the app is open', async () => {
  // The app's midnight timer is 100 ms long, and repeats until the device's clock moves.
  const app = await openDueTab('2027-03-15T23:59:59.900');
  await app.findByRole('heading', { name: 'Today, 1' });

  await act(async () => app.device.setClock('2027-03-16T00:00'));

  expect(await app.findByRole('heading', { name: 'Overdue, 1' })).toBeTruthy();
  expect(await app.findByRole('tab', { name: 'Due, 1 overdue' })).toBeTruthy();
});
