import { startAnsweredExchange, startExchange } from '../support/exchange';
import { renderApp } from '../support/render-app';

async function renderAudit(start = startAnsweredExchange) {
  const { auditor } = await start();
  await auditor.device.restart();
  const app = await renderApp(auditor.device);
  await app.press(/^Crushing plant walkdown/);
  return app;
}

it('asks for a note before it flags', async () => {
  const app = await renderAudit();
  await app.press('Review 2 responses');

  await app.press('Flag');

  expect(await app.findByText('Tell the site team what still needs to be done.')).toBeVisible();
});

it('asks before a typed review note is dropped for another finding', async () => {
  const app = await renderAudit();
  await app.press('Review 2 responses');
  await app.type('Review note', 'Bolts missing');

  await app.press('Next finding');
  await app.press('Keep editing');

  expect(await app.findByDisplayValue('Bolts missing')).toBeVisible();
});

it('keeps a photo with a flag', async () => {
  const app = await renderAudit();
  await app.press('Review 2 responses');
  await app.type('Review note', 'Bolts missing');
  await app.press('Camera');
  await app.findByLabelText('Photo 1 of 1');

  await app.press('Flag');

  expect(await app.findByRole('button', { name: 'View review photo 1' })).toBeVisible();
});

it('approves a finding without a response when it is verified on site', async () => {
  const app = await renderAudit(startExchange);
  await app.press(/^1\. Guard missing/);

  await app.press('Verify on site');
  await app.type('Note', 'Guard is in place');
  await app.press('Approve as fixed');

  expect(await app.findByText('Verified on site')).toBeVisible();
  expect(app.getByText('Guard is in place')).toBeVisible();
});

it('lists what was signed, sent and received in the history', async () => {
  const app = await renderAudit();

  await app.press('More actions');
  await app.press('History');

  for (const title of [
    'Signed by the auditor',
    'Bundle sent',
    'Signed by the site team',
    'Response received',
  ]) {
    expect(await app.findByText(title)).toBeVisible();
  }
});
