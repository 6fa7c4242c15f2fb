import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { saveFinding } from '../../../src/services/findings/save-finding';
import { annotatePhoto } from '../../../src/services/photos/annotate-photo';
import { buildFindingInput } from '../../support/builders';
import { seedAudit, seedPhoto, seedSignature, startServices } from '../../support/seed-records';

/** Returns the stored paths of a photo, its annotation, its thumbnail and a signature. */
async function storeImages() {
  const phone = await startServices();
  const { context } = phone;
  const auditId = await seedAudit(phone);
  const original = await seedPhoto(phone);
  const photo = await annotatePhoto(context, {
    photo: original,
    markup: [{ tool: 'pen', color: 'red', points: [{ x: 1, y: 1 }] }],
    writeImage: (path) => context.platform.fileSystem.copyFile(original.filePath, path),
  });
  await saveFinding(context, auditId, { input: buildFindingInput(), photos: [photo] });
  await seedSignature(phone, auditId);
  const { photos, signatures } = await getAuditDetails(context, auditId);
  const [{ filePath, annotatedPath, thumbnailPath }] = photos;
  const paths = [filePath, annotatedPath, thumbnailPath, signatures[0].imagePath];
  return { fileSystem: phone.device.fileSystem, paths };
}

it('stores image paths relative to the document directory, which can move', async () => {
  const { paths } = await storeImages();

  expect(paths).toEqual(Array(4).fill(expect.stringMatching(/^documents\/images\/[^/]+$/)));
});

it('keeps every stored image when the cache is emptied', async () => {
  const { fileSystem, paths } = await storeImages();

  fileSystem.clearCache();

  expect(fileSystem.listFiles()).toEqual(expect.arrayContaining(paths));
});
