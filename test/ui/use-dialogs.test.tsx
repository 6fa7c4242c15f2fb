import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '../../src/ui/button';
import { OverlayProvider } from '../../src/ui/overlay';
import { useDialogs, type Dialogs } from '../../src/ui/use-dialogs';

const confirmRequest = { title: 'Delete this audit?', confirmLabel: 'Delete audit' };

/** Opens a dialog and returns the promise that `showDialog` returned. */
function openDialog(showDialog: (dialogs: Dialogs) => Promise<unknown>) {
  let result: Promise<unknown> | undefined;
  function Trigger() {
    const dialogs = useDialogs();
    return (
      <Button
        label="Open"
        onPress={() => {
          result = showDialog(dialogs);
        }}
      />
    );
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayProvider>
        <Trigger />
      </OverlayProvider>
    </SafeAreaInsetsContext>,
  );
  pressButton('Open');
  return result;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('resolves confirm with true when the action is pressed', async () => {
  const result = openDialog(({ confirm }) => confirm(confirmRequest));

  pressButton('Delete audit');

  await expect(result).resolves.toBe(true);
});

it('resolves confirm with false when cancelled', async () => {
  const result = openDialog(({ confirm }) => confirm(confirmRequest));

  pressButton('Cancel');

  await expect(result).resolves.toBe(false);
});

it('hides the screen from screen readers while a dialog is open', () => {
  void openDialog(({ confirm }) => confirm(confirmRequest));

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('resolves chooseOption with the value of the pressed option', async () => {
  const options = [{ value: 'pdf', label: 'PDF report' }];
  const result = openDialog(({ chooseOption }) => chooseOption({ title: 'Export', options }));

  pressButton('PDF report');

  await expect(result).resolves.toBe('pdf');
});
