import { waitFor } from '@testing-library/react-native';

import { openAudit, saveAndClose, startFindingWithoutPhoto } from '../../support/finding-editor';
import { seedFinding } from '../../support/seed-records';

const mockRenderedLabels = new Set<string>();

/** Wraps `Component` in a Profiler that records its label on each render. */
function mockProfileRenders(Component: React.ComponentType<{ label: string }>) {
  const { createElement, Profiler } = jest.requireActual<typeof import('react')>('react');
  return (props: { label: string }) =>
    createElement(
      Profiler,
      { id: props.label, onRender: (label) => mockRenderedLabels.add(label) },
      createElement(Component, props),
    );
}

// Every control of the editor is a Touchable or a TextField.
jest.mock('../../../src/ui/touchable', () => ({
  Touchable: mockProfileRenders(jest.requireActual('../../../src/ui/touchable').Touchable),
}));
jest.mock('../../../src/ui/text-field', () => ({
  TextField: mockProfileRenders(jest.requireActual('../../../src/ui/text-field').TextField),
}));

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

it('re-renders only the description and its suggestions on a keystroke', async () => {
  const { app } = await openNewFinding();
  await app.press(/^Area, required action, assignee/);
  await app.findByRole('radio', { name: 'Crusher' });
  await app.type('Description', 'Guar');
  await waitFor(() =>
    expect(app.queryByRole('button', { name: 'Damaged cable' })).not.toBeOnTheScreen(),
  );
  mockRenderedLabels.clear();

  await app.type('Description', 'Guarx');

  await waitFor(() =>
    expect(app.queryByRole('button', { name: 'Guard missing' })).not.toBeOnTheScreen(),
  );
  expect([...mockRenderedLabels].sort()).toEqual(['Description', 'Guard missing']);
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
