import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { shareAuditWorkbook } from '../../../src/services/exports/export-audit-workbook';
import { exportReport, shareReport } from '../../../src/services/exports/export-report';
import type { ServiceContext } from '../../../src/services/service-context';
import { updateSettings } from '../../../src/services/settings/update-settings';
import { seedAudit, seedFinding, startServices } from '../../support/seed-records';

async function setUpAudit(title = 'Walkdown') {
  const phone = await startServices();
  const auditId = await seedAudit(phone, { title });
  await seedFinding(phone, auditId, { photoCount: 1 });
  await seedFinding(phone, auditId, { photoCount: 1 });
  return { ...phone, auditId };
}

async function sharePdf(context: ServiceContext, auditId: string) {
  await shareReport(context, await exportReport(context, auditId));
}

describe.each([
  ['pdf', sharePdf],
  ['xlsx', shareAuditWorkbook],
])('the %s export', (extension, shareFile) => {
  it('has a valid, readable file name', async () => {
    const { device, context, auditId } = await setUpAudit('Q1/Q2: Bay #3 [50%]?');

    await shareFile(context, auditId);

    expect(device.getLastSharedFile().name).toBe(
      `Q1 Q2 Bay 3 50 - North Quay Yard - 2027-01-06.${extension}`,
    );
  });

  it('is refused when storage is low', async () => {
    const { device, context, auditId } = await setUpAudit();
    device.fileSystem.setFreeBytes(1000);

    await expect(shareFile(context, auditId)).rejects.toThrow(LowStorageError);
  });

  it('leaves no file if the disk fills during the last write', async () => {
    const { device, context, auditId } = await setUpAudit();
    device.faults.clear();
    await shareFile(context, auditId);
    device.fileSystem.clearCache();
    void device.faults.failAt(device.faults.operationCount, 'diskFull');

    await expect(shareFile(context, auditId)).rejects.toThrow(LowStorageError);
    expect(device.fileSystem.listFiles('cache')).toEqual([]);
  });
});

it('names the finding whose photo file is missing', async () => {
  const { device, context, auditId } = await setUpAudit();
  const { findings, photos } = await getAuditDetails(context, auditId);
  for (const photo of photos.filter(({ ownerId }) => ownerId === findings[1]?.id)) {
    await device.fileSystem.deleteEntry(photo.filePath);
  }

  expect((await exportReport(context, auditId)).missingPhotoFindingNumbers).toEqual([2]);
});

it('prints on the paper size of the settings', async () => {
  const { device, context, auditId } = await setUpAudit();
  await updateSettings(context, { paperSize: 'letter' });

  await exportReport(context, auditId);

  expect(device.printJobs[0]?.paperSize).toBe('letter');
});

it('leaves no file if cancelled after printing', async () => {
  const { device, context, auditId } = await setUpAudit();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();

  const result = exportReport(context, auditId, { signal: controller.signal, onProgress });

  await expect(result).rejects.toThrow(CancelledError);
  expect(device.fileSystem.listFiles('cache')).toEqual([]);
});
