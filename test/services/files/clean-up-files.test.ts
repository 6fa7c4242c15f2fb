import { randomUUID } from 'node:crypto';

import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { discardDraft } from '../../../src/services/drafts/discard-draft';
import { saveDraft } from '../../../src/services/drafts/save-draft';
import { cleanUpFiles } from '../../../src/services/files/clean-up-files';
import { runFileJob } from '../../../src/services/files/run-file-job';
import {
  restartServices,
  seedAudit,
  seedFinding,
  seedPhoto,
  seedSignature,
  startServices,
} from '../../support/seed-records';

function listImages({ device }) {
  return device.fileSystem.listDirectory('documents/images');
}

async function restartAndCleanUp(phone) {
  await cleanUpFiles((await restartServices(phone)).context);
}

async function saveDraftWithPhotos({ context }, auditId, photos) {
  const target = { kind: 'finding', recordId: randomUUID(), auditId };
  await saveDraft(context, { ...target, formValues: {}, photos, isAwaitingPhoto: false });
  return target;
}

it('deletes an image of an earlier launch that nothing refers to', async () => {
  const phone = await startServices();
  await seedPhoto(phone);

  await restartAndCleanUp(phone);

  expect(await listImages(phone)).toEqual([]);
});

it('keeps a new image of this launch, which an editor may hold', async () => {
  const phone = await startServices();
  await seedPhoto(phone);

  await cleanUpFiles(phone.context);

  expect(await listImages(phone)).toHaveLength(2);
});

it('keeps an image that only a draft refers to', async () => {
  const phone = await startServices();
  await saveDraftWithPhotos(phone, await seedAudit(phone), [await seedPhoto(phone)]);

  await restartAndCleanUp(phone);

  expect(await listImages(phone)).toHaveLength(2);
});

it("keeps a stored finding's image after a draft that held it is discarded", async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  await seedFinding(phone, auditId, { photoCount: 1 });
  const { photos } = await getAuditDetails(phone.context, auditId);
  await discardDraft(phone.context, await saveDraftWithPhotos(phone, auditId, photos));

  await restartAndCleanUp(phone);

  expect(await listImages(phone)).toHaveLength(2);
});

it("deletes the images of a deleted audit's findings, signature and draft", async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  await seedFinding(phone, auditId, { photoCount: 2 });
  await seedSignature(phone, auditId);
  await saveDraftWithPhotos(phone, auditId, [await seedPhoto(phone)]);

  await deleteAudit(phone.context, auditId);

  expect(await listImages(phone)).toEqual([]);
});

it('deletes no image while a file job runs', async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  await seedFinding(phone, auditId, { photoCount: 1 });

  await runFileJob(phone.context, () => deleteAudit(phone.context, auditId));

  expect(await listImages(phone)).toHaveLength(2);
});

it("deletes an earlier launch's job files", async () => {
  const phone = await startServices();
  const { fileSystem } = phone.context.platform;
  await runFileJob(phone.context, (path) =>
    fileSystem.appendBytes(`${path}/report.pdf`, new Uint8Array(1)),
  );

  await restartAndCleanUp(phone);

  expect(await phone.device.fileSystem.listDirectory('cache/jobs')).toEqual([]);
});
