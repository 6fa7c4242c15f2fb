import { deletePinAndLocks } from '../../storage/pin-records';
import type { ServiceContext } from '../service-context';
import { assertPinEntered } from './pin-guard';

/** Also unlocks every audit. */
export async function removePin(context: ServiceContext): Promise<void> {
  await assertPinEntered(context, 'removePin');
  await deletePinAndLocks(context.storage);
  context.authorizedPinScopes.clear();
}
