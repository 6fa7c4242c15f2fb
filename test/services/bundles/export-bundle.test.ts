import { updateAudit } from '../../../src/domain/audit-data';
import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { getOwnedPhotos } from '../../../src/domain/owned-photos';
import { changeAudit, getAuditDetails } from '../../../src/services/audits/change-audit';
import {
  exportRequestBundle,
  exportResponseBundle,
} from '../../../src/services/bundles/export-bundle';
import { planBundle } from '../../../src/services/bundles/plan-bundle';
import { shareBundle } from '../../../src/services/bundles/share-bundle';
import { saveLocation } from '../../../src/services/directory/save-location';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { buildPhoto } from '../../support/builders';
import {
  answerFinding,
  answerFindings,
  exportBundleBytes,
  importBundleBytes,
  sendRequest,
  startAnsweredExchange,
  startExchange,
} from '../../support/exchange';
import { seedPhoto, seedSignature, type ServiceDevice } from '../../support/seed-records';
import { editFinding, parseBundleJson, readDeviceState } from './device-state';

async function deletePhotoFiles(
  { device, context }: ServiceDevice,
  auditId: string,
  ownerId: string,
) {
  for (const { filePath } of getOwnedPhotos(await getAuditDetails(context, auditId), ownerId)) {
    await device.fileSystem.deleteEntry(filePath);
  }
}

/** Runs `change` when the export makes its first write. */
function changeDuringWrite({ context }: ServiceDevice, change: () => Promise<unknown>) {
  const { fileSystem } = context.platform;
  const { appendBytes } = fileSystem;
  jest.spyOn(fileSystem, 'appendBytes').mockImplementationOnce(async (path, bytes) => {
    await change();
    await appendBytes(path, bytes);
  });
}

describe('the contents of a bundle', () => {
  it('omit the lock flag, file paths and location notes', async () => {
    const { auditor, auditId } = await startExchange({ photoCount: 1 });
    const { audit } = await getAuditDetails(auditor.context, auditId);
    const location = {
      id: audit.locationId ?? '',
      name: 'Yard',
      address: '',
      notes: 'Gate code 4711',
    };
    await saveLocation(auditor.context, location);

    const text = Buffer.from(await exportBundleBytes(auditor, auditId)).toString();

    expect(text).not.toMatch(/lockedByPin|pinHash|documents\/|Path"|Gate code/);
  });

  it('have the annotated image in place of the original', async () => {
    const { auditor, auditId, firstId } = await startExchange();
    const { filePath: annotatedPath } = await seedPhoto(auditor);
    const photo = buildPhoto({ ...(await seedPhoto(auditor)), annotatedPath });
    await editFinding(auditor, auditId, firstId, { photos: [photo] });
    await seedSignature(auditor, auditId);

    const { photos } = parseBundleJson(await exportBundleBytes(auditor, auditId));

    const expectedData = await auditor.device.fileSystem.readBase64(annotatedPath);
    expect(photos).toEqual([expect.objectContaining({ data: expectedData })]);
  });

  it("do not send the findings' photos back", async () => {
    const { auditee, auditId } = await startAnsweredExchange({ photoCount: 1 });

    const { photos } = parseBundleJson(await exportBundleBytes(auditee, auditId, 'resend'));

    expect(photos).toMatchObject([{ ownerType: 'response' }, { ownerType: 'response' }]);
  });

  it('have no responses in a request', async () => {
    const { auditor, auditId } = await startAnsweredExchange();

    const bundle = parseBundleJson(await exportBundleBytes(auditor, auditId, 'resend'));

    expect(bundle).toMatchObject({ responses: [], signatures: [{ role: 'auditor' }] });
  });
});

describe('a missing image file', () => {
  it('is named by its finding in the plan', async () => {
    const { auditor, auditId, secondId } = await startExchange({ photoCount: 1 });
    await deletePhotoFiles(auditor, auditId, secondId);

    const plan = await planBundle(auditor.context, auditId, 'request');

    expect(plan).toMatchObject({ photoCount: 1, missingPhotoFindingNumbers: [2] });
  });

  it("does not remove the recipient's copy of the photo", async () => {
    const { auditor, auditee, auditId, secondId } = await startExchange({ photoCount: 1 });
    await sendRequest(auditor, auditee, auditId);
    await deletePhotoFiles(auditor, auditId, secondId);

    const summary = await sendRequest(auditor, auditee, auditId, 'resend');

    expect(summary.omittedPhotoCount).toBe(1);
    expect((await getAuditDetails(auditee.context, auditId)).photos).toHaveLength(2);
  });

  it('does not stop a bundle whose signature it held', async () => {
    const { auditor, auditee, auditId } = await startExchange();
    await auditor.device.fileSystem.deleteEntry('documents/images');

    const summary = await importBundleBytes(auditee, await exportBundleBytes(auditor, auditId));

    expect(summary).toMatchObject({ newFindingCount: 2 });
  });
});

describe('the plan', () => {
  it('changes nothing', async () => {
    const { auditor, auditId } = await startExchange({ photoCount: 1 });
    const expected = await readDeviceState(auditor, auditId);

    await planBundle(auditor.context, auditId, 'request');

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('predicts the size of a bundle with unchanged photos', async () => {
    const { auditor, auditId } = await startExchange({ photoCount: 2 });

    const plan = await planBundle(auditor.context, auditId, 'request');

    const { byteCount } = await exportRequestBundle(auditor.context, auditId);
    expect(Math.abs(plan.defaultByteCount - byteCount)).toBeLessThan(20);
  });
});

describe('an export that does not finish', () => {
  it('changes nothing when it is cancelled', async () => {
    const { auditor, auditId } = await startExchange({ photoCount: 1 });
    const expected = await readDeviceState(auditor, auditId);
    const controller = new AbortController();
    changeDuringWrite(auditor, async () => controller.abort());

    const result = exportRequestBundle(auditor.context, auditId, { signal: controller.signal });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('leaves no partial file when the disk fills', async () => {
    const { auditor, auditId } = await startExchange({ photoCount: 1 });
    const expected = await readDeviceState(auditor, auditId);
    changeDuringWrite(auditor, async () => auditor.device.fileSystem.setFreeBytes(100));

    await expect(exportRequestBundle(auditor.context, auditId)).rejects.toBeInstanceOf(
      LowStorageError,
    );

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('needs the PIN of a locked audit', async () => {
    const { auditor, auditId } = await startExchange();
    await changeAudit(auditor.context, auditId, (data) => updateAudit(data, { lockedByPin: true }));

    await expect(exportRequestBundle(auditor.context, auditId)).rejects.toBeInstanceOf(
      PinRequiredError,
    );
  });

  it('does not mark a finding as sent that was edited while the file was written', async () => {
    const { auditor, auditId, firstId } = await startExchange();
    changeDuringWrite(auditor, () =>
      editFinding(auditor, auditId, firstId, { description: 'Edited' }),
    );

    await expect(exportRequestBundle(auditor.context, auditId)).rejects.toThrow('nothing was sent');

    const { findings } = await getAuditDetails(auditor.context, auditId);
    expect(findings[0]).toMatchObject({ description: 'Edited', sentAt: null });
  });

  it('keeps an answer unsent that was edited while the file was written', async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    await sendRequest(auditor, auditee, auditId);
    await answerFindings(auditee, auditId);
    await seedSignature(auditee, auditId);
    changeDuringWrite(auditee, () => answerFinding(auditee, auditId, firstId, { note: 'Edited' }));

    await expect(exportResponseBundle(auditee.context, auditId)).rejects.toThrow(
      'nothing was sent',
    );

    const { responses } = await getAuditDetails(auditee.context, auditId);
    expect(responses).toContainEqual(expect.objectContaining({ note: 'Edited', sentAt: null }));
  });
});

describe('sharing', () => {
  async function shareRequest() {
    const { auditor, auditId } = await startExchange();
    await shareBundle(auditor.context, await exportRequestBundle(auditor.context, auditId));
    return auditor.device;
  }

  it('uses a readable file name', async () => {
    const device = await shareRequest();

    expect(device.getLastSharedFile().name).toBe(
      'Crushing plant walkdown - North Quay Yard - 2027-01-06 - Request.auditbundle',
    );
  });

  it('leaves the audit sent, whatever the share sheet reports', async () => {
    const { auditor, auditId } = await startExchange();
    const bundle = await exportRequestBundle(auditor.context, auditId);
    const expected = await readDeviceState(auditor, auditId);

    await shareBundle(auditor.context, bundle);

    expect(expected.details?.audit.status).toBe('sent');
    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('tells the recipient what to do', async () => {
    const device = await shareRequest();

    expect(device.sharedFiles[0]?.message).toMatch(
      /Tap the attached file.*send the response file back/,
    );
  });
});
