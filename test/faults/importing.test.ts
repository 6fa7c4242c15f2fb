import { LowStorageError } from '../../src/domain/errors';
import { saveFinding } from '../../src/services/findings/save-finding';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import { selectCount } from '../../src/storage/sql';
import { seedAuditWithImages } from '../support/backup-actions';
import { buildFindingInput } from '../support/builders';
import {
  answerFinding,
  answerFindings,
  exportBundleBytes,
  exportSignedResponse,
  importBundleBytes,
  sendRequest,
  startExchange,
} from '../support/exchange';
import {
  seedAudit,
  seedFinding,
  seedPhoto,
  seedSignature,
  startServices,
  type ServiceDevice,
} from '../support/seed-records';
import { createSnapshot, readStateAfterRestart, startCopy } from './device-snapshot';
import { describeFaultSweep } from './fault-sweep';

async function createImportScenario(recipient: ServiceDevice, bundleBytes: Uint8Array) {
  return {
    snapshot: await createSnapshot(recipient),
    runOperation: (phone: ServiceDevice) => importBundleBytes(phone, bundleBytes),
  };
}

describeFaultSweep('importing a new request', async () => {
  const auditor = await startServices();
  const auditId = await seedAuditWithImages(auditor);
  return createImportScenario(await startServices(), await exportBundleBytes(auditor, auditId));
});

describeFaultSweep('importing a second request that replaces a photo', async () => {
  const auditor = await startServices();
  const auditee = await startServices();
  const auditId = await seedAudit(auditor);
  const findingId = await seedFinding(auditor, auditId, { photoCount: 1 });
  await seedSignature(auditor, auditId);
  await sendRequest(auditor, auditee, auditId);
  await answerFinding(auditee, auditId, findingId, { photoCount: 1 });
  await reviewFinding(auditor.context, auditId, { findingId, decision: 'flagged', note: 'Loose' });
  const input = buildFindingInput({ id: findingId, description: 'Guard loose' });
  await saveFinding(auditor.context, auditId, { input, photos: [await seedPhoto(auditor)] });
  await seedSignature(auditor, auditId);
  return createImportScenario(auditee, await exportBundleBytes(auditor, auditId));
});

describeFaultSweep('importing a response', async () => {
  const { auditor, auditee, auditId, firstId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await answerFinding(auditee, auditId, firstId, { photoCount: 1 });
  await answerFindings(auditee, auditId);
  return createImportScenario(auditor, await exportSignedResponse(auditee, auditId));
});

/** Unlike an injected error, SQLite's own can roll the transaction back before the app does. */
function limitDatabaseGrowth({ context }: ServiceDevice, freePageCount: number) {
  return context.storage.runExclusive(async (database) => {
    const sql = 'SELECT page_count AS count FROM pragma_page_count';
    const pageCount = await selectCount(database, sql);
    await database.query(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
  });
}

it('imports nothing when SQLite runs out of space at each page of the import', async () => {
  const auditor = await startServices();
  const auditId = await seedAudit(auditor);
  for (let index = 0; index < 6; index += 1) {
    await seedFinding(auditor, auditId, { description: 'Guard missing. '.repeat(100) });
  }
  await seedSignature(auditor, auditId);
  const bundleBytes = await exportBundleBytes(auditor, auditId);
  const snapshot = await createSnapshot(await startServices());
  const oldState = await readStateAfterRestart(await startCopy(snapshot));

  let failureCount = 0;
  for (; ; failureCount += 1) {
    const phone = await startCopy(snapshot);
    await limitDatabaseGrowth(phone, failureCount);
    const outcome = await importBundleBytes(phone, bundleBytes).catch((error) => error);
    if (outcome.auditId === auditId) break;
    expect(outcome).toBeInstanceOf(LowStorageError);
    expect(await readStateAfterRestart(phone)).toEqual(oldState);
  }

  expect(failureCount).toBeGreaterThan(5);
});
