import { waitFor } from '@testing-library/react-native';

import { openAudit, saveAndClose, startFindingWithoutPhoto } from '../../support/finding-editor';
import { seedFinding } from '../../support/seed-records';

async function openNewFinding() {
  const opened = await openAudit((phone, auditId) =>
    seedFinding(phone, auditId, { description: 'Échelle cassée', siteArea: 'Crusher' }),
  );
  await startFindingWithoutPhoto(opened.app);
  await opened.app.findByRole('button', { name: 'Guard missing' });
  return opened;
}

it('filters the suggestions as the description is typed', async () => {
  const { app } = await openNewFinding();

  await app.type('Description', 'ECHEL');

  await waitFor(() =>
    expect(app.queryByRole('button', { name: 'Guard missing' })).not.toBeOnTheScreen(),
  );
  expect(app.getByRole('button', { name: 'Échelle cassée' })).toBeOnTheScreen();
});

it('summarizes a typed required action after its section is collapsed', async () => {
  const { app } = await openNewFinding();
  await app.press(/^Area, required action, assignee/);
  await app.type('Required action', 'Fit a guard');

  await app.press(/^Area, required action, assignee/);

  expect(await app.findByText(/Fit a guard$/)).toBeOnTheScreen();
});

it('selects the choice that equals the typed area', async () => {
  const { app } = await openNewFinding();
  await app.press(/^Area, required action, assignee/);
  await app.type('Area', 'Crushe');
  expect(await app.findByRole('radio', { name: 'Crusher' })).not.toBeChecked();

  await app.type('Area', 'Crusher');

  expect(app.getByRole('radio', { name: 'Crusher' })).toBeChecked();
});

it('finds a hazard code by its title', async () => {
  const { app } = await openNewFinding();
  await app.press(/^Hazard code/);

  await app.type('Search or type a code', 'scaff');
  await app.press('1926.451, Scaffolding');

  expect(await app.findByRole('button', { name: /^Hazard code, 1926.451/ })).toBeOnTheScreen();
});

it('stores a hazard code that is not in the list', async () => {
  const { app, readStoredAudit } = await openNewFinding();
  await app.press('Guard missing');
  await app.press(/^Hazard code/);

  await app.type('Search or type a code', 'Site-007');
  await app.press(/^Use “Site-007”/);
  await saveAndClose(app);

  expect((await readStoredAudit()).findings[1]?.hazardCode).toBe('Site-007');
});

it('stores the chosen reminder', async () => {
  const { app, readStoredAudit } = await openNewFinding();
  await app.press('Guard missing');

  await app.press(/^Reminder/);
  await app.press('30 days before');
  await saveAndClose(app);

  expect((await readStoredAudit()).findings[1]?.reminderDaysBefore).toBe(30);
});
