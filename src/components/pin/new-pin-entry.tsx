import { useState, type ReactElement } from 'react';

import { maxPinLength, minPinLength } from '../../domain/pin-rules';
import { usePlatform } from '../../hooks/use-service-context';
import { PinEntry, type PinError } from './pin-entry';

const mismatchError: PinError = { icon: 'circle-alert', text: 'The PINs differ. Start again.' };

/** Asks for a new PIN twice. `onClose` receives it, or undefined on cancellation. */
export function NewPinEntry({ onClose }: { onClose: (pin?: string) => void }): ReactElement {
  const { haptics } = usePlatform();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isRepeating = firstPin !== null;

  function submitPin(pin: string): void {
    if (pin === firstPin) return onClose(pin);
    if (isRepeating) haptics.playError();
    setHasMismatch(isRepeating);
    setFirstPin(isRepeating ? null : pin);
  }

  return (
    <PinEntry
      icon="key"
      title={isRepeating ? 'Repeat the new PIN' : 'Choose a new PIN'}
      text={
        isRepeating
          ? 'A forgotten PIN cannot be recovered.'
          : `Use ${minPinLength} to ${maxPinLength} digits.`
      }
      error={hasMismatch ? mismatchError : null}
      onSubmit={submitPin}
      onClose={() => onClose()}
    />
  );
}
