import { getOwnedPhotos } from '../../src/domain/owned-photos';
import type { MarkupShape } from '../../src/domain/records/markup';
import type { PhotoContent } from '../../src/domain/records/photo';
import { getAuditDetails } from '../../src/services/audits/change-audit';
import { deleteAudit } from '../../src/services/audits/delete-audit';
import { signAudit } from '../../src/services/audits/sign-audit';
import { saveDraft } from '../../src/services/drafts/save-draft';
import { reorderFindings } from '../../src/services/findings/reorder-findings';
import { saveFinding } from '../../src/services/findings/save-finding';
import { annotatePhoto } from '../../src/services/photos/annotate-photo';
import { saveResponse } from '../../src/services/responses/save-response';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import { buildFindingInput } from '../support/builders';
import { sendRequest, startAnsweredExchange, startExchange } from '../support/exchange';
import {
  seedAudit,
  seedFinding,
  seedPhoto,
  startServices,
  type ServiceDevice,
} from '../support/seed-records';
import { createTestImage } from '../support/test-images';
import { createSnapshot } from './device-snapshot';
import { describeFaultSweep } from './fault-sweep';

interface DraftTarget {
  kind: 'finding' | 'response' | 'review';
  auditId: string;
  recordId: string;
}

function savePhotoDraft({ context }: ServiceDevice, target: DraftTarget, photos: PhotoContent[]) {
  return saveDraft(context, { ...target, formValues: {}, photos, isAwaitingPhoto: false });
}

/** Returns the photos of a new draft, as an editor holds them just before it saves. */
async function seedPhotoDraft(phone: ServiceDevice, target: DraftTarget) {
  const photos = [await seedPhoto(phone)];
  await savePhotoDraft(phone, target, photos);
  return photos;
}

describeFaultSweep('saving a finding with a replaced photo in a signed audit', async () => {
  const { auditor, auditId, firstId } = await startExchange({ photoCount: 1 });
  const photos = await seedPhotoDraft(auditor, { kind: 'finding', auditId, recordId: firstId });
  const input = buildFindingInput({ id: firstId, description: 'Guard loose' });
  return {
    snapshot: await createSnapshot(auditor),
    runOperation: ({ context }) => saveFinding(context, auditId, { input, photos }),
  };
});

describeFaultSweep('saving a new finding', async () => {
  const original = await startServices();
  const auditId = await seedAudit(original);
  await seedFinding(original, auditId);
  const input = buildFindingInput();
  const photos = await seedPhotoDraft(original, { kind: 'finding', auditId, recordId: input.id });
  return {
    snapshot: await createSnapshot(original),
    runOperation: ({ context }) => saveFinding(context, auditId, { input, photos }),
  };
});

describeFaultSweep('reordering more findings than one batch saves', async () => {
  const original = await startServices();
  const auditId = await seedAudit(original);
  const reversedIds: string[] = [];
  while (reversedIds.length < 30) reversedIds.unshift(await seedFinding(original, auditId));
  return {
    snapshot: await createSnapshot(original),
    runOperation: ({ context }) => reorderFindings(context, auditId, reversedIds),
  };
});

describeFaultSweep('adding a photo to a draft', async () => {
  const original = await startServices();
  const auditId = await seedAudit(original);
  const target: DraftTarget = { kind: 'finding', auditId, recordId: buildFindingInput().id };
  const earlierPhotos = await seedPhotoDraft(original, target);
  const jpegBytes = await createTestImage();
  return {
    snapshot: await createSnapshot(original),
    runOperation: async (phone) =>
      savePhotoDraft(phone, target, [...earlierPhotos, await seedPhoto(phone, jpegBytes)]),
  };
});

describeFaultSweep("annotating a finding's photo", async () => {
  const original = await startServices();
  const auditId = await seedAudit(original);
  const input = buildFindingInput();
  await seedFinding(original, auditId, { ...input, photoCount: 1 });
  const [photo] = getOwnedPhotos(await getAuditDetails(original.context, auditId), input.id);
  const markup: MarkupShape[] = [
    { tool: 'arrow', color: 'red', start: { x: 8, y: 8 }, end: { x: 40, y: 30 } },
  ];
  const jpegBytes = await createTestImage();
  return {
    snapshot: await createSnapshot(original),
    async runOperation({ context }) {
      const annotatedPhoto = await annotatePhoto(context, {
        photo,
        markup,
        writeImage: (path) => context.platform.fileSystem.appendBytes(path, jpegBytes),
      });
      await saveFinding(context, auditId, { input, photos: [annotatedPhoto] });
    },
  };
});

describeFaultSweep('signing', async () => {
  const original = await startServices();
  const auditId = await seedAudit(original);
  await seedFinding(original, auditId);
  const pngBytes = await createTestImage(undefined, 'png');
  return {
    snapshot: await createSnapshot(original),
    runOperation: ({ context }) =>
      signAudit(context, {
        auditId,
        signerName: 'Sample Auditor',
        writeImage: (path) => context.platform.fileSystem.appendBytes(path, pngBytes),
      }),
  };
});

describeFaultSweep('saving an answer', async () => {
  const { auditor, auditee, auditId, firstId: findingId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  const photos = await seedPhotoDraft(auditee, { kind: 'response', auditId, recordId: findingId });
  return {
    snapshot: await createSnapshot(auditee),
    runOperation: ({ context }) =>
      saveResponse(context, auditId, { findingId, note: 'Guard fitted', outcome: 'fixed', photos }),
  };
});

describeFaultSweep('reviewing a finding', async () => {
  const { auditor, auditId, firstId: findingId } = await startAnsweredExchange();
  const photos = await seedPhotoDraft(auditor, { kind: 'review', auditId, recordId: findingId });
  return {
    snapshot: await createSnapshot(auditor),
    runOperation: ({ context }) =>
      reviewFinding(context, auditId, { findingId, decision: 'flagged', note: 'Loose', photos }),
  };
});

describeFaultSweep('deleting one of two audits', async () => {
  const { auditor, auditId, firstId } = await startAnsweredExchange();
  await seedPhotoDraft(auditor, { kind: 'review', auditId, recordId: firstId });
  await seedFinding(auditor, await seedAudit(auditor), { photoCount: 1 });
  return {
    snapshot: await createSnapshot(auditor),
    runOperation: ({ context }) => deleteAudit(context, auditId),
  };
});
