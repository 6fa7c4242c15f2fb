import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { usePinLockout } from '../../hooks/use-pin-lockout';
import type { PinPromptProps } from '../../hooks/use-pin-prompt';
import { verifyPin } from '../../services/pin/verify-pin';
import type { ServiceContext } from '../../services/service-context';
import { PinEntry, type PinError } from './pin-entry';

function describeLockout(remainingMs: number): PinError {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const countdown = `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
  return {
    icon: 'clock',
    text: `Too many tries. Try again in ${countdown}.`,
    announcement: 'Too many tries. Try again in a minute.',
  };
}

function describeWrongPin(remainingAttemptCount: number): PinError {
  const text = `Wrong PIN. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  return { icon: 'circle-alert', text };
}

export function PinPrompt({ request, onClose }: PinPromptProps): ReactElement {
  const { runAction, isPending } = useAction();
  const { remainingMs, startCountdown } = usePinLockout();
  const [wrongPinError, setWrongPinError] = useState<PinError | null>(null);
  const isLockedOut = remainingMs > 0;

  async function checkPin(context: ServiceContext, pin: string): Promise<void> {
    const verdict = await verifyPin(context, pin, request.scope);
    if (verdict.status === 'correct') return onClose(true);
    context.platform.haptics.playError();
    if (verdict.status === 'wrong') {
      setWrongPinError(describeWrongPin(verdict.remainingAttemptCount));
    } else {
      setWrongPinError(null);
      startCountdown(verdict.remainingMs);
    }
  }

  return (
    <PinEntry
      icon="lock"
      title="Enter your PIN"
      text={request.reason}
      error={isLockedOut ? describeLockout(remainingMs) : wrongPinError}
      isDisabled={isLockedOut || isPending}
      onSubmit={(pin) =>
        void runAction((context) => checkPin(context, pin), 'Could not check the PIN')
      }
      onClose={() => onClose(false)}
    />
  );
}
