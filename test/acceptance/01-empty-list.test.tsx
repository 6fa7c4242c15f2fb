import { renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

it('shows the empty audit list with New audit and Import after a fresh install', async () => {
  const app = await renderApp(await createTestDevice());

  expect(await app.findByText('No audits yet')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'New audit' })).toBeEnabled();
  expect(app.getByRole('button', { name: 'Import bundle' })).toBeEnabled();
});
