import { getFileName } from '../../../src/domain/file-path';
import { maxHtmlBytes } from '../../../src/services/exports/plan-report';
import { buildAuditDetails, buildFinding, buildPhoto } from '../../support/builders';
import { createDeviceWithImageDirectory, printDetails } from '../../support/print-details';
import { createTestImage } from '../../support/test-images';

/** Prints five findings, each with a photo that stays at 3 MB however small it is encoded. */
async function printLargeReport() {
  const device = await createDeviceWithImageDirectory();
  const photoBytes = new Uint8Array(3_000_000);
  device.platform.imageEncoder.encodeJpeg = async ({ targetPath }) => {
    device.fileSystem.writeFile(targetPath, photoBytes);
    return { width: 640, height: 480 };
  };
  const findings = [1, 2, 3, 4, 5].map((findingNumber) => buildFinding({ findingNumber }));
  const photos = findings.map(({ id }) => buildPhoto({ ownerId: id }));
  for (const { filePath } of photos) device.fileSystem.writeFile(filePath, await createTestImage());
  const paths = await printDetails(device, buildAuditDetails({ findings, photos }));
  return { paths, documents: device.printJobs.map(({ html }) => html) };
}

describe('a report above the HTML limit', () => {
  let result: Awaited<ReturnType<typeof printLargeReport>>;
  beforeAll(async () => {
    result = await printLargeReport();
  });

  it('is split into numbered files', () => {
    expect(result.paths.map(getFileName)).toEqual([
      'Crushing plant walkdown - North Quay Yard - 2027-01-06 - Part 1.pdf',
      'Crushing plant walkdown - North Quay Yard - 2027-01-06 - Part 2.pdf',
    ]);
  });

  it('keeps each part within the limit', () => {
    const byteCounts = result.documents.map((html) => Buffer.byteLength(html));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(maxHtmlBytes);
  });

  it('has each finding in exactly one part', () => {
    expect(result.documents.map((html) => html.match(/\d(?=\. Guard missing)/g))).toEqual([
      ['1', '2'],
      ['3', '4', '5'],
    ]);
  });

  it('has the sign-off only in the last part', () => {
    expect(result.documents.map((html) => html.includes('>Sign-off<'))).toEqual([false, true]);
  });
});
