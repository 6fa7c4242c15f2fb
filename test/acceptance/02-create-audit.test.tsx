import { renderApp, type RenderedApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

async function createInPicker(app: RenderedApp, fieldLabel: 'Location' | 'Contact', name: string) {
  await app.press(fieldLabel, 'button');
  await app.press(`New ${fieldLabel.toLowerCase()}`);
  await app.type('Name', name);
  await app.press('Save');
  await app.findByRole('button', { name: `${fieldLabel}, ${name}` });
}

async function addFinding(app: RenderedApp, description: string, severityName: string) {
  await app.press('Add without photo');
  await app.type('Description', description);
  await app.press(severityName, 'radio');
  await app.press('Save');
}

it('lists the two findings of a new audit in order, with their severity names', async () => {
  const app = await renderApp(await createTestDevice());
  await app.press('New audit');
  await createInPicker(app, 'Location', 'North Quay Yard');
  await createInPicker(app, 'Contact', 'Sample Foreman');
  await app.type('Auditor name', 'Sample Auditor');
  await app.press('Start audit');

  await addFinding(app, 'Guard missing', 'High');
  await addFinding(app, 'Walkway obstructed', 'Low');

  await app.findByRole('button', { name: /^2\. / });
  expect(app.getByRole('heading', { name: 'North Quay Yard safety audit' })).toBeOnTheScreen();
  const [firstRow, secondRow] = app.getAllByRole('button', { name: /^\d\. / });
  expect(firstRow).toHaveTextContent(/1\. Guard missing.*High/);
  expect(secondRow).toHaveTextContent(/2\. Walkway obstructed.*Low/);
});
