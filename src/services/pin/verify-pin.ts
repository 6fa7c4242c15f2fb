import {
  clearedPinAttempts,
  recordPinFailure,
  getRemainingLockoutMs,
  maxPinFailureCount,
  updateLockout,
} from '../../domain/pin-rules';
import { writeSingleton } from '../../storage/settings-records';
import type { ServiceContext } from '../service-context';
import { hashPin } from './hash-pin';

export type PinVerdict =
  | { status: 'correct' }
  | { status: 'wrong'; remainingAttemptCount: number }
  | { status: 'lockedOut'; remainingMs: number };

/** Stores the effect of the current time on the lockout, and returns its remaining milliseconds. */
export async function refreshLockout({ storage, platform }: ServiceContext): Promise<number> {
  const epochMs = platform.clock.getEpochMs();
  const state = await writeSingleton(storage, 'deviceState', (stored) =>
    updateLockout(stored, epochMs),
  );
  return getRemainingLockoutMs(state, epochMs);
}

/**
 * Authorizes `scope` if `pin` is correct. The attempt is stored as a failure before the comparison,
 * so that neither terminating the process nor filling the disk gives an uncounted attempt.
 */
export async function verifyPin(
  context: ServiceContext,
  pin: string,
  scope: string,
): Promise<PinVerdict> {
  const { storage, platform } = context;
  const epochMs = platform.clock.getEpochMs();
  let isAttemptCounted = false;
  const state = await writeSingleton(storage, 'deviceState', (stored) => {
    const current = updateLockout(stored, epochMs);
    isAttemptCounted = current.pinLockoutEndsAt === null;
    return isAttemptCounted ? recordPinFailure(current, epochMs) : current;
  });
  if (state.pinSalt === null) throw new Error('verifyPin requires a stored pinSalt');

  if (isAttemptCounted && (await hashPin(platform.crypto, pin, state.pinSalt)) === state.pinHash) {
    await writeSingleton(storage, 'deviceState', (stored) => ({
      ...stored,
      ...clearedPinAttempts,
    }));
    context.authorizedPinScopes.add(scope);
    return { status: 'correct' };
  }
  const remainingMs = getRemainingLockoutMs(state, epochMs);
  if (remainingMs > 0) return { status: 'lockedOut', remainingMs };
  return { status: 'wrong', remainingAttemptCount: maxPinFailureCount - state.pinFailureCount };
}
