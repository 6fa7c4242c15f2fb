import { shareAuditWorkbook } from '../../src/services/exports/export-audit-workbook';
import { exportReport, shareReport } from '../../src/services/exports/export-report';
import { seedAuditWithImages } from '../support/backup-actions';
import { answerFindings, exportBundleBytes, sendRequest, startExchange } from '../support/exchange';
import { seedAuditWithLargePhotos } from '../support/large-photos';
import { seedSignature, startServices } from '../support/seed-records';
import { createSnapshot } from './device-snapshot';
import { describeFaultSweep } from './fault-sweep';

// Termination during printing leaves the print timeout pending, which would keep Jest running.
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value)));

function decodeText(bytes: Uint8Array) {
  return Buffer.from(bytes).toString();
}

describeFaultSweep('exporting a PDF', async () => {
  const original = await startServices();
  const auditId = await seedAuditWithImages(original);
  return {
    snapshot: await createSnapshot(original),
    isReadOnly: true,
    async runOperation({ device, context }) {
      await shareReport(context, await exportReport(context, auditId));
      return [
        device.printJobs.map(({ html }) => html),
        decodeText(device.getLastSharedFile().bytes),
      ];
    },
  };
});

describeFaultSweep('exporting a PDF with a reduced photo', async () => {
  const original = await startServices();
  const auditId = await seedAuditWithLargePhotos(original, 1);
  return {
    snapshot: await createSnapshot(original),
    isReadOnly: true,
    async runOperation({ device, context }) {
      await exportReport(context, auditId);
      return device.printJobs.map(({ html }) => html);
    },
  };
});

describeFaultSweep('exporting a workbook', async () => {
  const original = await startServices();
  const auditId = await seedAuditWithImages(original);
  return {
    snapshot: await createSnapshot(original),
    isReadOnly: true,
    async runOperation({ device, context }) {
      await shareAuditWorkbook(context, auditId);
      return device.getLastSharedFile().bytes.length;
    },
  };
});

describeFaultSweep('exporting a request', async () => {
  const original = await startServices();
  const auditId = await seedAuditWithImages(original);
  return {
    snapshot: await createSnapshot(original),
    runOperation: async (phone) => decodeText(await exportBundleBytes(phone, auditId)),
  };
});

describeFaultSweep('exporting a response', async () => {
  const { auditor, auditee, auditId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  await answerFindings(auditee, auditId, { photoCount: 1 });
  await seedSignature(auditee, auditId, 'Sample Foreman');
  return {
    snapshot: await createSnapshot(auditee),
    runOperation: async (phone) => decodeText(await exportBundleBytes(phone, auditId, 'response')),
  };
});
