import { createHash } from 'node:crypto';

import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { removeAuditLock } from '../../../src/services/pin/remove-audit-lock';
import { removePin } from '../../../src/services/pin/remove-pin';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import { readLockedAuditCount } from '../../../src/storage/pin-records';
import { readDeviceState } from '../../../src/storage/settings-records';
import { correctPin, seedLockedAudit } from '../../support/pin-actions';
import { seedAudit, startServices, type ServiceDevice } from '../../support/seed-records';

let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
});

describe('setPin', () => {
  it.each(['', '123', '1234567', '12a4', '1234\n'])('refuses %j', async (pin) => {
    await expect(setPin(phone.context, pin)).rejects.toThrow('Use 4 to 6 digits.');
  });

  it('stores a salted hash', async () => {
    await setPin(phone.context, '012345');

    const { pinHash, pinSalt } = await readDeviceState(phone.context.storage);
    expect(pinHash).toBe(createHash('sha256').update(`${pinSalt}:012345`).digest('hex'));
  });

  it('gives the same PIN a different hash on another device', async () => {
    const otherPhone = await startServices();
    await setPin(phone.context, correctPin);
    await setPin(otherPhone.context, correctPin);

    const { pinHash } = await readDeviceState(phone.context.storage);
    expect((await readDeviceState(otherPhone.context.storage)).pinHash).not.toBe(pinHash);
  });

  it('needs the current PIN to replace it', async () => {
    await setPin(phone.context, correctPin);

    await expect(setPin(phone.context, '9999')).rejects.toThrow(PinRequiredError);
  });
});

describe('removePin', () => {
  it('needs the PIN', async () => {
    await setPin(phone.context, correctPin);

    await expect(removePin(phone.context)).rejects.toThrow(PinRequiredError);
  });

  it('clears every lock', async () => {
    await seedLockedAudit(phone);
    await lockAudit(phone.context, await seedAudit(phone));
    await verifyPin(phone.context, correctPin, 'removePin');

    await removePin(phone.context);

    expect(await readLockedAuditCount(phone.context.storage)).toBe(0);
  });
});

describe('lockAudit', () => {
  it('is unavailable without a PIN', async () => {
    await expect(lockAudit(phone.context, await seedAudit(phone))).rejects.toThrow('Set a PIN');
  });

  it('ends an earlier authorization for the audit', async () => {
    const auditId = await seedLockedAudit(phone);
    await verifyPin(phone.context, correctPin, auditId);
    await removeAuditLock(phone.context, auditId);

    await lockAudit(phone.context, auditId);

    await expect(removeAuditLock(phone.context, auditId)).rejects.toThrow(PinRequiredError);
  });
});
