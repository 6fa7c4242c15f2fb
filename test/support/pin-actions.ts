import { lockAudit } from '../../src/services/pin/lock-audit';
import { setPin } from '../../src/services/pin/set-pin';
import type { RenderedApp } from './render-app';
import { seedAudit, type ServiceDevice } from './seed-records';

export const correctPin = '2580';
export const wrongPin = '1111';

/** Sets `correctPin`, and returns the id of a new, locked audit. */
export async function seedLockedAudit(phone: ServiceDevice) {
  const auditId = await seedAudit(phone);
  await setPin(phone.context, correctPin);
  await lockAudit(phone.context, auditId);
  return auditId;
}

export async function enterPin(app: RenderedApp, pin: string) {
  for (const digit of pin) await app.press(digit, 'button');
  await app.press('Confirm PIN');
}
