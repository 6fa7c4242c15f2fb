import { createBackup } from '../../../src/services/backups/create-backup';
import { runAutomaticBackup } from '../../../src/services/backups/run-automatic-backup';
import { stageBackup } from '../../../src/services/backups/stage-backup';
import { cleanUpFiles } from '../../../src/services/files/clean-up-files';
import { createServiceContext } from '../../../src/services/service-context';
import {
  createBackupBytes,
  getNewestBackup,
  readAllData,
  readFiles,
  restoreFile,
  seedAuditWithImages,
} from '../../support/backup-actions';
import type { FaultKind } from '../../support/fault-injector';
import { restartServices, startServices, type ServiceDevice } from '../../support/seed-records';
import { createTestDevice } from '../../support/test-device';

type Outcome = 'succeeded' | 'failed' | 'terminated';

const faultKinds: FaultKind[] = ['diskFull', 'termination'];

// A fault in housekeeping is logged.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

async function cloneDevice({ device: { fileSystem } }: ServiceDevice): Promise<ServiceDevice> {
  const device = await createTestDevice();
  for (const directoryName of ['database', 'images', 'backups']) {
    await device.fileSystem.createDirectory(`documents/${directoryName}`);
  }
  for (const path of fileSystem.listFiles('documents')) {
    device.fileSystem.writeFile(path, fileSystem.readFile(path));
  }
  return { device, context: await createServiceContext(device.platform) };
}

/** Yields, for each step of `operation`, a copy of `original` restarted after a fault there. */
async function* injectEachFault(
  original: ServiceDevice,
  kind: FaultKind,
  operation: (phone: ServiceDevice) => Promise<unknown>,
) {
  const faultless = await cloneDevice(original);
  faultless.device.faults.clear();
  await operation(faultless);

  for (let step = 1; step <= faultless.device.faults.operationCount; step += 1) {
    const faulty = await cloneDevice(original);
    const injection = faulty.device.faults.failAt(step, kind);
    const completion = operation(faulty).then<Outcome, Outcome>(
      () => 'succeeded',
      () => 'failed',
    );
    const outcome = await (kind === 'termination'
      ? injection.then<Outcome>(() => 'terminated')
      : completion);
    const phone = await restartServices(faulty);
    await cleanUpFiles(phone.context);
    await runAutomaticBackup(phone.context);
    yield { phone, outcome };
  }
}

/** The restart writes the database to its file, from which `cloneDevice` copies it. */
async function createOriginal(backupCount: number) {
  const phone = await startServices();
  await seedAuditWithImages(phone);
  for (let index = 0; index < backupCount; index += 1) await createBackup(phone.context);
  return restartServices(phone);
}

it.each(faultKinds)('keeps five whole backups after %s at each step of a sixth', async (kind) => {
  const original = await createOriginal(5);
  const expectedData = await readAllData(original);
  const earlierBackups = readFiles(original.device, 'documents/backups');
  const [oldestPath, ...retainedPaths] = Object.keys(earlierBackups);
  const observedResults = new Set<boolean>();

  for await (const { phone, outcome } of injectEachFault(original, kind, ({ context }) =>
    createBackup(context),
  )) {
    const backups = readFiles(phone.device, 'documents/backups');
    const isReplaced = !Object.keys(backups).some((path) => path === oldestPath);
    observedResults.add(isReplaced);
    if (outcome !== 'terminated') expect(isReplaced).toBe(outcome === 'succeeded');
    expect(Object.keys(backups)).toHaveLength(5);
    expect(retainedPaths.every((path) => backups[path] === earlierBackups[path])).toBe(true);
    expect(await readAllData(phone)).toEqual(expectedData);
    expect(readFiles(phone.device, 'cache')).toEqual({});
    if (isReplaced) await stageBackup(phone.context, await getNewestBackup(phone));
  }

  expect(observedResults).toEqual(new Set([false, true]));
});

it.each(faultKinds)('has all old or all new data after %s at each restore step', async (kind) => {
  const original = await createOriginal(1);
  const otherPhone = await startServices();
  await seedAuditWithImages(otherPhone);
  const bytes = await createBackupBytes(otherPhone);
  const oldData = await readAllData(original);
  const newData = await readAllData(otherPhone);
  const expectedData = { failed: [oldData], succeeded: [newData], terminated: [oldData, newData] };
  const earlierBackups = readFiles(original.device, 'documents/backups');
  const observedData = new Set<string>();

  for await (const { phone, outcome } of injectEachFault(original, kind, (faulty) =>
    restoreFile(faulty, bytes),
  )) {
    const data = await readAllData(phone);
    observedData.add(JSON.stringify(data));
    expect(expectedData[outcome]).toContainEqual(data);
    expect(readFiles(phone.device, 'documents/backups')).toEqual(earlierBackups);
    expect(readFiles(phone.device, 'cache')).toEqual({});
  }

  expect(observedData.size).toBe(2);
});
