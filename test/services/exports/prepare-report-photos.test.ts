import { exportReport } from '../../../src/services/exports/export-report';
import {
  needsReportPreparation,
  prepareReportPhotos,
} from '../../../src/services/exports/prepare-report-photos';
import { buildAudit, buildAuditDetails, buildPhoto } from '../../support/builders';
import { seedAuditWithLargePhotos } from '../../support/large-photos';
import { startServices } from '../../support/seed-records';

async function startWithPhotos() {
  const phone = await startServices();
  const auditId = await seedAuditWithLargePhotos(phone, 6);
  return { ...phone, auditId };
}

it('leaves the export no photo to encode', async () => {
  const { context, auditId } = await startWithPhotos();
  await prepareReportPhotos(context, auditId);
  const encodeJpeg = jest.spyOn(context.platform.imageEncoder, 'encodeJpeg');

  await exportReport(context, auditId);

  expect(encodeJpeg).not.toHaveBeenCalled();
});

it('does not change the report', async () => {
  const { device, context, auditId } = await startWithPhotos();
  await exportReport(context, auditId);
  await device.fileSystem.deleteEntry('cache/reduced');

  await Promise.all([prepareReportPhotos(context, auditId), exportReport(context, auditId)]);

  expect(device.printJobs[1].html).toBe(device.printJobs[0].html);
});

it('writes nothing if less than 500 MB is free', async () => {
  const { device, context, auditId } = await startWithPhotos();
  device.fileSystem.setFreeBytes(499_000_000);

  await prepareReportPhotos(context, auditId);

  expect(device.fileSystem.listFiles('cache')).toEqual([]);
});

it('resolves without writing if it is cancelled', async () => {
  const { device, context, auditId } = await startWithPhotos();

  await prepareReportPhotos(context, auditId, { signal: AbortSignal.abort() });

  expect(device.fileSystem.listFiles('cache')).toEqual([]);
});

it.each([
  ['a draft with a large photo', {}, 2048, true],
  ['a draft whose photo fits the report', {}, 1024, false],
  ['a closed audit', { status: 'closed' }, 2048, false],
  ['a received audit', { origin: 'received' }, 2048, false],
])('decides whether %s needs it', (_name, auditFields, width, isExpected) => {
  const photos = [buildPhoto({ width, height: 768 })];

  const details = buildAuditDetails({ audit: buildAudit(auditFields), photos });

  expect(needsReportPreparation(details)).toBe(isExpected);
});
