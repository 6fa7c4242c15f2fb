import { randomBytes, randomUUID } from 'node:crypto';

import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { changeAudit } from '../../../src/services/audits/change-audit';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import { createBackup } from '../../../src/services/backups/create-backup';
import { restoreBackup } from '../../../src/services/backups/restore-backup';
import { stageBackup } from '../../../src/services/backups/stage-backup';
import { saveDraft } from '../../../src/services/drafts/save-draft';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { updateSettings } from '../../../src/services/settings/update-settings';
import { readAuditDetails } from '../../../src/storage/audit-records';
import { readDrafts } from '../../../src/storage/draft-records';
import { readLockedAuditCount } from '../../../src/storage/pin-records';
import { readDeviceState } from '../../../src/storage/settings-records';
import {
  createBackupBytes,
  getNewestBackup,
  readAllData,
  restoreFile,
  seedAuditWithImages,
} from '../../support/backup-actions';
import { buildFinding, buildPhoto } from '../../support/builders';
import { startAnsweredExchange } from '../../support/exchange';
import { correctPin, seedLockedAudit } from '../../support/pin-actions';
import {
  seedAudit,
  seedFinding,
  seedPhoto,
  seedSignature,
  startServices,
  type ServiceDevice,
} from '../../support/seed-records';

let phone: ServiceDevice;
let otherPhone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
  otherPhone = await startServices();
});

/** Seeds rows in most tables, with a superseded finding and several status events. */
async function seedHistory(target: ServiceDevice) {
  const { context } = target;
  const auditId = await seedAudit(target);
  const findingId = await seedFinding(target, auditId, { photoCount: 2 });
  const previousFindingId = await seedFinding(target, auditId);
  await seedSignature(target, auditId);
  const photos = [await seedPhoto(target)];
  await approveWithoutResponse(context, auditId, { findingId, note: 'Checked', photos });
  const followUpId = await seedAudit(target);
  await changeAudit(context, followUpId, (data) => ({
    ...data,
    findings: [buildFinding({ auditId: followUpId, previousFindingId })],
  }));
  await seedSignature(target, followUpId);
  await closeAudit(context, auditId);
  await reopenAudit(context, auditId);
  await closeAudit(context, auditId);
  await updateSettings(context, { companyName: 'Sample Company' });
}

/** Stores 30 findings with 10 photos of 600 KB each. The thumbnails are 1 KB. */
async function seedLargeAudit(target: ServiceDevice) {
  const auditId = await seedAudit(target);
  const findings = Array.from({ length: 30 }, () => buildFinding({ auditId }));
  const photos = findings.flatMap(({ id: ownerId }) =>
    Array.from({ length: 10 }, () => buildPhoto({ auditId, ownerId })),
  );
  await target.device.fileSystem.createDirectory('documents/images');
  for (const { filePath, thumbnailPath } of photos) {
    target.device.fileSystem.writeFile(filePath, randomBytes(600_000));
    target.device.fileSystem.writeFile(thumbnailPath, randomBytes(1000));
  }
  await changeAudit(target.context, auditId, (data) => ({ ...data, findings, photos }));
}

it("replaces every row and image with those of another phone's backup", async () => {
  await seedHistory(otherPhone);
  await seedHistory(phone);

  await restoreFile(phone, await createBackupBytes(otherPhone));

  expect(await readAllData(phone)).toEqual(await readAllData(otherPhone));
});

it.each(['auditor', 'auditee'] as const)("restores the %s's side of an exchange", async (role) => {
  const source = (await startAnsweredExchange({ photoCount: 1 }))[role];

  await restoreFile(phone, await createBackupBytes(source));

  expect(await readAllData(phone)).toEqual(await readAllData(source));
});

it('keeps the images that the backup and the current data share', async () => {
  await seedHistory(phone);
  const expectedData = await readAllData(phone);

  await restoreFile(phone, await createBackupBytes(phone));

  expect(await readAllData(phone)).toEqual(expectedData);
});

it('can restore twice in one launch', async () => {
  await seedAuditWithImages(otherPhone);
  const bytes = await createBackupBytes(otherPhone);
  await restoreFile(phone, bytes);
  await seedAuditWithImages(phone);

  await restoreFile(phone, bytes);

  expect(await readAllData(phone)).toEqual(await readAllData(otherPhone));
});

it('restores a truncated stored image under a new name', async () => {
  const { fileSystem } = phone.device;
  const auditId = await seedAuditWithImages(phone);
  const bytes = await createBackupBytes(phone);
  async function readPhotoPath() {
    const photo = (await readAuditDetails(phone.context.storage, auditId))?.photos[0];
    if (!photo) throw new Error(`auditId ${auditId} has no photo`);
    return photo.filePath;
  }
  const damagedPath = await readPhotoPath();
  const expectedBytes = fileSystem.readFile(damagedPath);
  await fileSystem.deleteEntry(damagedPath);
  fileSystem.writeFile(damagedPath, expectedBytes.subarray(0, 10));

  await restoreFile(phone, bytes);

  expect(fileSystem.readFile(await readPhotoPath())).toEqual(expectedBytes);
  expect(fileSystem.hasFile(damagedPath)).toBe(false);
});

it('restores a backup whose manifest lists the missing images', async () => {
  await seedAuditWithImages(otherPhone);
  await otherPhone.device.fileSystem.deleteEntry('documents/images');

  await restoreFile(phone, await createBackupBytes(otherPhone));

  expect(await readAllData(phone)).toEqual(await readAllData(otherPhone));
});

it('deletes the drafts', async () => {
  await saveDraft(phone.context, {
    kind: 'location',
    recordId: randomUUID(),
    auditId: null,
    formValues: {},
    photos: [],
    isAwaitingPhoto: false,
  });

  await restoreFile(phone, await createBackupBytes(otherPhone));

  expect(await readDrafts(phone.context.storage)).toEqual([]);
});

it('changes nothing when it is cancelled just before the transaction', async () => {
  await seedAuditWithImages(otherPhone);
  await seedAuditWithImages(phone);
  const expectedData = await readAllData(phone);
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.8 && controller.abort();

  await expect(
    restoreFile(phone, await createBackupBytes(otherPhone), {
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toThrow(CancelledError);
  expect(await readAllData(phone)).toEqual(expectedData);
});

it('extracts nothing from an archive whose contents exceed the free space', async () => {
  await createBackup(phone.context);
  const extractArchive = jest.spyOn(phone.device.platform.archiver, 'extractArchive');
  phone.device.fileSystem.setFreeBytes(1000);

  await expect(stageBackup(phone.context, await getNewestBackup(phone))).rejects.toThrow(
    LowStorageError,
  );
  expect(extractArchive).not.toHaveBeenCalled();
});

it('backs up and restores 300 photos of 600 KB with no read or write above 8 MB', async () => {
  const { fileSystem } = phone.device;
  await seedLargeAudit(phone);
  await createBackup(phone.context);
  await fileSystem.deleteEntry('documents/images');

  await restoreBackup(
    phone.context,
    await stageBackup(phone.context, await getNewestBackup(phone)),
  );

  expect(await fileSystem.getDirectorySize('documents/images')).toBe(300 * 601_000);
  expect(Math.max(fileSystem.largestReadBytes, fileSystem.largestWriteBytes)).toBeLessThan(8e6);
});

describe('the PIN', () => {
  it('is needed for a backup that was made before it was set', async () => {
    const bytes = await createBackupBytes(phone);
    await setPin(phone.context, correctPin);

    await expect(restoreFile(phone, bytes)).rejects.toThrow(PinRequiredError);
  });

  it('is needed if it was set after staging', async () => {
    await createBackup(phone.context);
    const staged = await stageBackup(phone.context, await getNewestBackup(phone));
    await setPin(phone.context, correctPin);

    await expect(restoreBackup(phone.context, staged)).rejects.toThrow(PinRequiredError);
  });

  it('is kept when a backup from before it was set is restored', async () => {
    const bytes = await createBackupBytes(phone);
    await setPin(phone.context, correctPin);
    await verifyPin(phone.context, correctPin, 'restoreBackup');
    const expectedState = await readDeviceState(phone.context.storage);

    await restoreFile(phone, bytes);

    expect(await readDeviceState(phone.context.storage)).toEqual(expectedState);
  });

  it('keeps restored audits locked', async () => {
    await seedLockedAudit(otherPhone);
    await setPin(phone.context, '9999');
    await verifyPin(phone.context, '9999', 'restoreBackup');

    await restoreFile(phone, await createBackupBytes(otherPhone));

    expect(await readLockedAuditCount(phone.context.storage)).toBe(1);
  });

  it('if absent, leaves restored audits unlocked', async () => {
    await seedLockedAudit(otherPhone);

    await restoreFile(phone, await createBackupBytes(otherPhone));

    expect(await readLockedAuditCount(phone.context.storage)).toBe(0);
  });
});
