import type { ReactElement } from 'react';

import { useAction } from '../../hooks/use-action';
import { useSettings } from '../../hooks/use-settings';
import { assertPinEntered } from '../../services/pin/pin-guard';
import { removePin } from '../../services/pin/remove-pin';
import { setPin } from '../../services/pin/set-pin';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { useOverlay } from '../../ui/overlay';
import { useToast } from '../../ui/toast';
import { useDialogs, type ConfirmRequest } from '../../ui/use-dialogs';
import { NewPinEntry } from './new-pin-entry';

const noRecoveryWarning: ConfirmRequest = {
  title: 'A forgotten PIN cannot be recovered',
  message:
    'Nobody can reset it for you. Without it you can still view and export locked audits, but you cannot change them or restore a backup.',
  confirmLabel: 'Choose a PIN',
};

const removalConfirmation: ConfirmRequest = {
  title: 'Remove the PIN?',
  message: 'Every locked audit will be unlocked, and anyone with this phone can change it.',
  confirmLabel: 'Remove PIN',
  isDestructive: true,
};

/** The rows of the PIN group in Settings, in a Group. */
export function PinSettingsGroup(): ReactElement {
  const { hasPin } = useSettings();
  const { runAction } = useAction();
  const { confirm } = useDialogs();
  const { showOverlay } = useOverlay();
  const { showToast } = useToast();

  async function choosePin(): Promise<void> {
    await runAction(async (context) => {
      if (hasPin) await assertPinEntered(context, 'changePin');
      else if (!(await confirm(noRecoveryWarning))) return;
      const pin = await showOverlay<string>((close) => <NewPinEntry onClose={close} />);
      if (pin === undefined) return;
      await setPin(context, pin);
      showToast(hasPin ? 'PIN changed' : 'PIN set. Lock an audit from its menu.');
    }, 'Could not save the PIN');
  }

  async function confirmRemoval(): Promise<void> {
    if (!(await confirm(removalConfirmation))) return;
    if (await runAction(removePin, 'Could not remove the PIN')) showToast('PIN removed');
  }

  return (
    <Group>
      <ListRow
        icon="key"
        title={hasPin ? 'Change PIN' : 'Set a PIN'}
        subtitle={hasPin ? undefined : 'Lock audits against changes on a shared phone'}
        onPress={() => void choosePin()}
      />
      {hasPin && (
        <ListRow
          icon="unlock"
          title="Remove PIN"
          color="danger"
          hasChevron={false}
          onPress={() => void confirmRemoval()}
        />
      )}
    </Group>
  );
}
