import type { AuditDetails } from '../../src/domain/audit-data';
import type { FilePath } from '../../src/domain/file-path';
import type { Settings } from '../../src/domain/records/settings';
import { createReport } from '../../src/formats/report/report';
import { planReport } from '../../src/services/exports/plan-report';
import { printReport } from '../../src/services/exports/print-report';
import { createTestDevice, type TestDevice } from './test-device';

const workDirectoryPath: FilePath = 'cache/report';

/** Returns a device on which a test can write image files directly. */
export async function createDeviceWithImageDirectory() {
  const device = await createTestDevice();
  await device.fileSystem.createDirectory('documents/images');
  return device;
}

/** Prints records that are not in a database. Returns the paths of the PDFs. */
export async function printDetails(
  { platform }: TestDevice,
  details: AuditDetails,
  settings: Partial<Settings> = {},
) {
  const report = createReport(
    details,
    { companyLogoPath: null, paperSize: 'a4', ...settings },
    '2027-01-10T10:00:00.000Z',
  );
  await platform.fileSystem.createDirectory(workDirectoryPath);
  const plan = await planReport(platform, report, {});
  return printReport(platform, plan, workDirectoryPath, {});
}
