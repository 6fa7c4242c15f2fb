import { UserFacingError } from '../../domain/errors';
import { clearedPinAttempts, isValidPin, maxPinLength, minPinLength } from '../../domain/pin-rules';
import { writeSingleton } from '../../storage/settings-records';
import type { ServiceContext } from '../service-context';
import { createPinSalt, hashPin } from './hash-pin';
import { assertPinEntered } from './pin-guard';

/** Sets the first PIN, or replaces the current one. */
export async function setPin(context: ServiceContext, pin: string): Promise<void> {
  if (!isValidPin(pin)) {
    throw new UserFacingError('PIN not saved', `Use ${minPinLength} to ${maxPinLength} digits.`);
  }
  await assertPinEntered(context, 'changePin');
  const { crypto } = context.platform;
  const pinSalt = createPinSalt(crypto);
  const pinHash = await hashPin(crypto, pin, pinSalt);
  await writeSingleton(context.storage, 'deviceState', (state) => ({
    ...state,
    ...clearedPinAttempts,
    pinHash,
    pinSalt,
  }));
  context.authorizedPinScopes.clear();
}
