import { deleteFinding } from '../../src/services/findings/delete-finding';
import { cleanUpFiles } from '../../src/services/files/clean-up-files';
import { createServiceContext } from '../../src/services/service-context';
import { exportBundleBytes, startExchange } from '../support/exchange';
import { faultKinds } from '../support/fault-injector';
import { seedPhoto, seedSignature, startServices } from '../support/seed-records';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { createSnapshot } from './device-snapshot';
import { describeFaultSweep, runWithFault } from './fault-sweep';

async function readDatabaseAfterRestart(device: TestDevice) {
  const { storage } = await createServiceContext(await device.restart());
  return storage.runExclusive(async (database) => [
    await database.query('SELECT sql FROM sqlite_schema'),
    await database.query('SELECT * FROM severities, settings, deviceState, pragma_user_version'),
  ]);
}

it.each(faultKinds)(
  'completes the first migration after the fault %s at each step',
  async (kind) => {
    const { device: faultlessDevice } = await startServices();
    const stepCount = faultlessDevice.faults.operationCount;
    const expectedDatabase = await readDatabaseAfterRestart(faultlessDevice);

    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      const device = await createTestDevice();
      const { status } = await runWithFault(device, stepNumber, kind, () =>
        createServiceContext(device.platform),
      );

      expect(status).not.toBe('succeeded');
      expect(await readDatabaseAfterRestart(device)).toEqual(expectedDatabase);
    }
  },
);

describeFaultSweep('cleaning up a released photo, an orphaned photo and an export', async () => {
  const { auditor, auditId, firstId } = await startExchange({ photoCount: 1 });
  await deleteFinding(auditor.context, auditId, firstId);
  await seedPhoto(auditor);
  await seedSignature(auditor, auditId);
  await exportBundleBytes(auditor, auditId);
  return {
    snapshot: await createSnapshot(auditor),
    // The restart completes the cleanup, so both states are the cleaned one.
    isReadOnly: true,
    runOperation: ({ context }) => cleanUpFiles(context),
  };
});
