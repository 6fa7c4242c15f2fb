import { saveFinding } from '../../src/services/findings/save-finding';
import { buildFindingInput } from './builders';
import { seedAudit, seedPhoto, type ServiceDevice } from './seed-records';
import { createTestImage } from './test-images';

/** Stores a draft audit with one finding, whose photos are larger than a report embeds. */
export async function seedAuditWithLargePhotos(phone: ServiceDevice, photoCount: number) {
  const auditId = await seedAudit(phone);
  const photos = [];
  while (photos.length < photoCount) {
    photos.push(await seedPhoto(phone, await createTestImage({ width: 1200, height: 300 })));
  }
  await saveFinding(phone.context, auditId, { input: buildFindingInput(), photos });
  return auditId;
}
