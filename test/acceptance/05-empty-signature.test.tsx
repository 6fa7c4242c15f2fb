import { fireEventAsync } from '@testing-library/react-native';

import { drawSignature, drawStroke } from '../support/drawing';
import { openSignatureScreen } from '../support/signature-screen';

it('keeps Confirm disabled while the signature pad is empty, and says why', async () => {
  const { app } = await openSignatureScreen();

  await fireEventAsync.press(app.getByRole('button', { name: 'Confirm' }));

  expect(app.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(app.getByText('Draw your signature to confirm')).toBeOnTheScreen();
});

it('keeps Confirm disabled after a single dot', async () => {
  const { app } = await openSignatureScreen();

  await drawStroke(app, 'Signature pad', [[0.5, 0.5]]);

  expect(app.getByRole('button', { name: 'Clear' })).toBeEnabled();
  expect(app.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('disables Confirm again when a signature is cleared', async () => {
  const { app } = await openSignatureScreen();
  await drawSignature(app);
  expect(app.getByRole('button', { name: 'Confirm' })).toBeEnabled();

  await app.press('Clear');

  expect(app.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
