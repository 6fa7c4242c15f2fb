import { exportRequestBundle } from '../../../src/services/bundles/export-bundle';
import { planBundle } from '../../../src/services/bundles/plan-bundle';
import { changeAudit, getAuditDetails } from '../../../src/services/audits/change-audit';
import { buildFinding, buildPhoto } from '../../support/builders';
import { createDetailedPhoto } from '../../support/detailed-photos';
import { importBundleBytes } from '../../support/exchange';
import { seedAudit, seedSignature, startServices } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';

const emailLimitBytes = 14_000_000;
const transferLimitBytes = 8_000_000;

/** Stores a signed audit of 60 findings that share `images`, without encoding any of them. */
async function startWithPhotos(images: Uint8Array[]) {
  const auditor = await startServices();
  const auditId = await seedAudit(auditor);
  await seedSignature(auditor, auditId);
  const findings = Array.from({ length: 60 }, (_, index) =>
    buildFinding({ auditId, sortOrder: index, findingNumber: index + 1 }),
  );
  const photos = images.map((bytes, index) => {
    const photo = buildPhoto({ auditId, ownerId: findings[index % 60]?.id, sortOrder: index });
    auditor.device.fileSystem.writeFile(photo.filePath, bytes);
    return photo;
  });
  await changeAudit(auditor.context, auditId, (data) => ({ ...data, findings, photos }));
  return { auditor, auditId };
}

describe('150 detailed photos of about 600 KB', () => {
  let seeded: Awaited<ReturnType<typeof startWithPhotos>>;

  beforeAll(async () => {
    // Each file is reduced separately, so ten files can share one generated image.
    const images = Array.from({ length: 15 }, (_, index) => createDetailedPhoto(index));
    seeded = await startWithPhotos(await Promise.all(Array(10).fill(images).flat()));
  });

  it('are planned as reduced to fit email', async () => {
    const plan = await planBundle(seeded.auditor.context, seeded.auditId, 'request');

    expect(plan).toMatchObject({ photoCount: 150, isReduced: true });
    expect(plan.defaultByteCount).toBeLessThanOrEqual(emailLimitBytes);
    expect(plan.fullByteCount).toBeGreaterThan(100_000_000);
  });

  it('give a default bundle of at most 14 MB that uses most of it', async () => {
    const { device, context } = seeded.auditor;

    const { path } = await exportRequestBundle(context, seeded.auditId);

    const byteCount = await device.fileSystem.getFileSize(path);
    expect(byteCount).toBeLessThanOrEqual(emailLimitBytes);
    expect(byteCount).toBeGreaterThan(emailLimitBytes / 2);
  });
});

it('plans a bundle as too large for email if the smallest photos do not fit', async () => {
  const image = await createDetailedPhoto(0, { width: 640, height: 480 });
  const { auditor, auditId } = await startWithPhotos(Array(600).fill(image));

  const plan = await planBundle(auditor.context, auditId, 'request');

  expect(plan.defaultByteCount).toBeGreaterThan(emailLimitBytes);
});

it('transfers 500 full-size photos, 300 of them of 600 KB, in steps of at most 8 MB', async () => {
  const detailedImage = await createDetailedPhoto(0);
  const images = [...Array(300).fill(detailedImage), ...Array(200).fill(await createTestImage())];
  const { auditor, auditId } = await startWithPhotos(images);
  const auditee = await startServices();

  const { path } = await exportRequestBundle(auditor.context, auditId, { isFullSize: true });
  await importBundleBytes(auditee, auditor.device.fileSystem.readFile(path));

  const { photos } = await getAuditDetails(auditee.context, auditId);
  const byteCounts = await Promise.all(
    photos.map(({ filePath }) => auditee.device.fileSystem.getFileSize(filePath)),
  );
  expect(photos).toHaveLength(500);
  expect(byteCounts.filter((byteCount) => byteCount === detailedImage.length)).toHaveLength(300);
  for (const { device } of [auditor, auditee]) {
    expect(device.fileSystem.largestReadBytes).toBeLessThanOrEqual(transferLimitBytes);
    expect(device.fileSystem.largestWriteBytes).toBeLessThanOrEqual(transferLimitBytes);
  }
}, 300_000);
