import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';

import { ButtonRow } from '../../src/ui/button-row';
import { DoubleTapGuard } from '../../src/ui/double-tap-guard';

function queryShield() {
  return screen.queryByTestId('touch-shield', { includeHiddenElements: true });
}

async function pressGuardedButton() {
  render(
    <DoubleTapGuard>
      <ButtonRow primary={{ label: 'Send', onPress: () => undefined }} />
    </DoubleTapGuard>,
  );
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

it('covers the screen after a main button is pressed', async () => {
  await pressGuardedButton();

  expect(queryShield()).not.toBeNull();
});

it('uncovers the screen again', async () => {
  await pressGuardedButton();

  await waitFor(() => expect(queryShield()).toBeNull());
});
