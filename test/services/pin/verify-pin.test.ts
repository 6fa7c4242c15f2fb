import { setPin } from '../../../src/services/pin/set-pin';
import { refreshLockout, verifyPin } from '../../../src/services/pin/verify-pin';
import { readDeviceState } from '../../../src/storage/settings-records';
import { correctPin, wrongPin } from '../../support/pin-actions';
import { restartServices, startServices, type ServiceDevice } from '../../support/seed-records';

const scope = 'changePin';
let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
  await setPin(phone.context, correctPin);
});

async function enterWrongPins(count: number) {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await verifyPin(phone.context, wrongPin, scope);
  }
}

it('authorizes only the requested scope for the correct PIN', async () => {
  await verifyPin(phone.context, correctPin, scope);

  expect([...phone.context.authorizedPinScopes]).toEqual([scope]);
});

it('authorizes nothing for a wrong PIN', async () => {
  await enterWrongPins(1);

  expect(phone.context.authorizedPinScopes.size).toBe(0);
});

it('refuses the correct PIN for 60 seconds after five wrong ones', async () => {
  await enterWrongPins(5);
  phone.device.advanceClock(59_999);

  expect(await verifyPin(phone.context, correctPin, scope)).toEqual({
    status: 'lockedOut',
    remainingMs: 1,
  });
});

it('gives five new attempts after the lockout', async () => {
  await enterWrongPins(5);
  phone.device.advanceClock(60_000);

  expect(await verifyPin(phone.context, wrongPin, scope)).toEqual({
    status: 'wrong',
    remainingAttemptCount: 4,
  });
});

it('starts no lockout if the fifth attempt is correct', async () => {
  await enterWrongPins(4);
  await verifyPin(phone.context, correctPin, scope);

  expect(await refreshLockout(phone.context)).toBe(0);
});

it('keeps the lockout after a restart', async () => {
  await enterWrongPins(5);
  phone = await restartServices(phone);

  expect(await verifyPin(phone.context, correctPin, scope)).toMatchObject({ status: 'lockedOut' });
});

it('keeps the failure count after a restart', async () => {
  await enterWrongPins(4);
  phone = await restartServices(phone);

  expect(await verifyPin(phone.context, wrongPin, scope)).toMatchObject({ status: 'lockedOut' });
});

it('counts an attempt whose comparison is interrupted by termination', async () => {
  await new Promise<void>((resolve) => {
    jest.spyOn(phone.device.platform.crypto, 'computeSha256').mockImplementation(() => {
      resolve();
      return new Promise(() => undefined);
    });
    void verifyPin(phone.context, wrongPin, scope);
  });
  phone = await restartServices(phone);

  expect((await readDeviceState(phone.context.storage)).pinFailureCount).toBe(1);
});

it('compares nothing if the attempt cannot be stored', async () => {
  const computeSha256 = jest.spyOn(phone.device.platform.crypto, 'computeSha256');
  phone.device.faults.fillDisk();

  await expect(verifyPin(phone.context, wrongPin, scope)).rejects.toThrow();
  expect(computeSha256).not.toHaveBeenCalled();
});

it('ends the lockout 60 seconds after the clock was set back', async () => {
  await enterWrongPins(5);
  phone.device.setClock('2026-06-01T10:00');
  await refreshLockout(phone.context);
  phone.device.advanceClock(60_000);

  expect(await verifyPin(phone.context, correctPin, scope)).toEqual({ status: 'correct' });
});
