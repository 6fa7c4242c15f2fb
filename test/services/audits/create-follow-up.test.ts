import { randomUUID } from 'node:crypto';

import type { RecheckDecision } from '../../../src/domain/follow-up';
import { auditInputSchema } from '../../../src/domain/records/audit';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { createFollowUp } from '../../../src/services/audits/create-follow-up';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { readAuditListPage } from '../../../src/storage/audit-list';
import { readDirectoryEntries } from '../../../src/storage/directory-records';
import { readRepeatedFindingIds } from '../../../src/storage/repeated-findings';
import { exportBundleBytes, importBundleBytes } from '../../support/exchange';
import { seedAudit, seedFinding, seedSignature, startServices } from '../../support/seed-records';

const fixed: RecheckDecision = { kind: 'fixed' };
const repeat: RecheckDecision = { kind: 'repeat', dueDate: '2027-02-01' };

/** Seeds an audit with one open finding that has a photo. */
async function seedPreviousAudit({ isSigned = true } = {}) {
  const phone = await startServices();
  const { context } = phone;
  const previousAuditId = await seedAudit(phone);
  const findingId = await seedFinding(phone, previousAuditId, {
    description: 'Guard missing',
    hazardCode: '1910.212',
    dueDate: '2027-01-07',
    photoCount: 1,
  });
  if (isSigned) await seedSignature(phone, previousAuditId);
  const readPrevious = () => getAuditDetails(context, previousAuditId);
  const input = { ...auditInputSchema.parse((await readPrevious()).audit), id: randomUUID() };
  const readRows = () => readAuditListPage(context.storage, {}, { limit: 30, offset: 0 });
  return {
    phone,
    context,
    previousAuditId,
    findingId,
    followUpId: input.id,
    readPrevious,
    readRows,
    readFollowUp: () => getAuditDetails(context, input.id),
    countOpenFindings: async () => (await readRows()).reduce((sum, row) => sum + row.openCount, 0),
    startFollowUp(decision?: RecheckDecision) {
      const decisions = new Map(decision ? [[findingId, decision]] : []);
      return createFollowUp(context, { previousAuditId, input, decisions });
    },
  };
}

async function seedSignedFollowUp() {
  const seeded = await seedPreviousAudit();
  await seeded.startFollowUp(repeat);
  await seedSignature(seeded.phone, seeded.followUpId);
  return seeded;
}

describe('createFollowUp', () => {
  it('verifies a fixed finding on site', async () => {
    const { startFollowUp, readPrevious } = await seedPreviousAudit();

    await startFollowUp(fixed);

    expect(await readPrevious()).toMatchObject({
      findings: [{ reviewState: 'approved' }],
      reviews: [{ isVerifiedOnSite: true }],
    });
  });

  it('raises a repeat with the text, the photo and the new due date', async () => {
    const { startFollowUp, readFollowUp, findingId } = await seedPreviousAudit();

    await startFollowUp(repeat);

    const { findings, photos } = await readFollowUp();
    expect(findings).toMatchObject([
      {
        description: 'Guard missing',
        hazardCode: '1910.212',
        dueDate: '2027-02-01',
        previousFindingId: findingId,
      },
    ]);
    expect(photos).toMatchObject([{ ownerId: findings[0]?.id }]);
  });

  it('leaves a finding without a decision as it is', async () => {
    const { startFollowUp, readPrevious, readFollowUp } = await seedPreviousAudit();
    const expectedDetails = await readPrevious();

    await startFollowUp();

    expect(await readPrevious()).toEqual(expectedDetails);
    expect((await readFollowUp()).findings).toEqual([]);
  });

  it("keeps a repeat's photo after the previous audit is deleted", async () => {
    const { phone, previousAuditId, startFollowUp, readFollowUp } = await seedPreviousAudit();
    await startFollowUp(repeat);

    await deleteAudit(phone.context, previousAuditId);

    const { photos } = await readFollowUp();
    const paths = photos.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
    const sizes = await Promise.all(paths.map((path) => phone.device.fileSystem.getFileSize(path)));
    expect(sizes).toEqual([expect.any(Number), expect.any(Number)]);
  });

  it('adds no second repeat when it is called again', async () => {
    const { startFollowUp, readFollowUp } = await seedPreviousAudit();
    await startFollowUp(repeat);

    await startFollowUp(repeat);

    expect((await readFollowUp()).findings).toHaveLength(1);
  });

  it('writes both audits in one transaction', async () => {
    const { phone, startFollowUp } = await seedPreviousAudit();
    const onCommit = jest.fn();
    phone.context.storage.subscribeToCommits(onCommit);

    await startFollowUp(fixed);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('creates nothing if a finding of an unsigned audit is marked as fixed', async () => {
    const { startFollowUp, readRows } = await seedPreviousAudit({ isSigned: false });

    await expect(startFollowUp(fixed)).rejects.toMatchObject({ title: 'This audit is not signed' });

    expect(await readRows()).toHaveLength(1);
  });

  it('repeats a finding of an unsigned audit', async () => {
    const { startFollowUp, readFollowUp } = await seedPreviousAudit({ isSigned: false });

    await startFollowUp(repeat);

    expect((await readFollowUp()).findings).toHaveLength(1);
  });

  it('refuses to repeat a finding that is no longer open', async () => {
    const { context, previousAuditId, findingId, startFollowUp } = await seedPreviousAudit();
    await approveWithoutResponse(context, previousAuditId, { findingId, note: '' });

    await expect(startFollowUp(repeat)).rejects.toThrow('no longer open');
  });

  it('follows a closed audit', async () => {
    const { context, previousAuditId, findingId, ...audit } = await seedPreviousAudit();
    await approveWithoutResponse(context, previousAuditId, { findingId, note: '' });
    await closeAudit(context, previousAuditId);

    await audit.startFollowUp();

    expect((await audit.readFollowUp()).audit.status).toBe('draft');
  });

  it('requires the PIN to repeat a finding of a locked audit', async () => {
    const { context, previousAuditId, startFollowUp } = await seedPreviousAudit();
    await setPin(context, '1234');
    await lockAudit(context, previousAuditId);

    await expect(startFollowUp(repeat)).rejects.toThrow(PinRequiredError);
  });
});

describe('the earlier finding of a repeat', () => {
  it('stays open while the follow-up is a draft', async () => {
    const { startFollowUp, readPrevious } = await seedPreviousAudit();

    await startFollowUp(repeat);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: false }]);
  });

  it('is listed as repeated while the follow-up is a draft', async () => {
    const { context, previousAuditId, findingId, startFollowUp } = await seedPreviousAudit();

    await startFollowUp(repeat);

    expect(await readRepeatedFindingIds(context.storage, previousAuditId)).toEqual([findingId]);
  });

  it('is superseded once the follow-up is signed', async () => {
    const { readPrevious } = await seedSignedFollowUp();

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: true }]);
  });

  it('is counted once together with its repeat', async () => {
    const { countOpenFindings } = await seedSignedFollowUp();

    expect(await countOpenFindings()).toBe(1);
  });

  it('is open again after the repeat is deleted', async () => {
    const { context, followUpId, readFollowUp, readPrevious } = await seedSignedFollowUp();

    for (const { id } of (await readFollowUp()).findings) {
      await deleteFinding(context, followUpId, id);
    }

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: false }]);
  });

  it('is open again after the follow-up is deleted', async () => {
    const { context, followUpId, readPrevious } = await seedSignedFollowUp();

    await deleteAudit(context, followUpId);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: false }]);
  });

  it('is counted once for its location while the follow-up is a draft', async () => {
    const { context, startFollowUp } = await seedPreviousAudit();
    await startFollowUp(repeat);
    const query = { tableName: 'locations', searchText: '', currentDate: '2027-01-10' } as const;

    const entries = await readDirectoryEntries(context.storage, query, { limit: 30, offset: 0 });

    expect(entries).toMatchObject([{ openFindingCount: 1 }]);
  });

  it('is not listed as repeated by a received copy of the deleted follow-up', async () => {
    const { phone, context, previousAuditId, followUpId } = await seedSignedFollowUp();
    const request = await exportBundleBytes(phone, followUpId);
    await deleteAudit(context, followUpId);

    await importBundleBytes(phone, request);

    expect(await readRepeatedFindingIds(context.storage, previousAuditId)).toEqual([]);
  });
});

describe('a superseded finding of a closed audit', () => {
  async function seedClosedPreviousAudit() {
    const seeded = await seedSignedFollowUp();
    await closeAudit(seeded.context, seeded.previousAuditId);
    return seeded;
  }

  it('stays superseded while an edit makes the follow-up a draft', async () => {
    const { phone, followUpId, readPrevious } = await seedClosedPreviousAudit();

    await seedFinding(phone, followUpId);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: true }]);
  });

  it('is open once its audit is reopened after the follow-up was deleted', async () => {
    const { context, previousAuditId, followUpId, readPrevious } = await seedClosedPreviousAudit();
    await deleteAudit(context, followUpId);

    await reopenAudit(context, previousAuditId);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: false }]);
  });
});

describe('a follow-up that repeats a finding of a locked audit', () => {
  async function seedLockedPreviousAudit({ isFollowUpSigned = false } = {}) {
    const seeded = await seedPreviousAudit();
    await seeded.startFollowUp(repeat);
    if (isFollowUpSigned) await seedSignature(seeded.phone, seeded.followUpId);
    await setPin(seeded.context, '1234');
    await lockAudit(seeded.context, seeded.previousAuditId);
    return seeded;
  }

  it('needs the PIN to be signed', async () => {
    const { phone, previousAuditId, followUpId } = await seedLockedPreviousAudit();

    const result = seedSignature(phone, followUpId);

    await expect(result).rejects.toMatchObject({ scope: previousAuditId });
  });

  it('supersedes the finding once the PIN is entered', async () => {
    const { phone, previousAuditId, followUpId, readPrevious } = await seedLockedPreviousAudit();
    await verifyPin(phone.context, '1234', previousAuditId);

    await seedSignature(phone, followUpId);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: true }]);
  });

  it('needs the PIN to be deleted after it was signed', async () => {
    const { context, followUpId } = await seedLockedPreviousAudit({ isFollowUpSigned: true });

    await expect(deleteAudit(context, followUpId)).rejects.toThrow(PinRequiredError);
  });

  it('needs the PIN to return to draft through another finding', async () => {
    const { phone, followUpId } = await seedLockedPreviousAudit({ isFollowUpSigned: true });

    await expect(seedFinding(phone, followUpId)).rejects.toThrow(PinRequiredError);
  });

  it('needs no PIN to be edited as a draft', async () => {
    const { phone, followUpId, readFollowUp } = await seedLockedPreviousAudit();

    await seedFinding(phone, followUpId);

    expect((await readFollowUp()).findings).toHaveLength(2);
  });
});

describe('a finding that two follow-ups raised again in turn', () => {
  async function seedSecondFollowUp() {
    const seeded = await seedSignedFollowUp();
    const { audit, findings } = await seeded.readFollowUp();
    const input = { ...auditInputSchema.parse(audit), id: randomUUID() };
    const decisions = new Map(findings.map(({ id }) => [id, repeat]));
    await createFollowUp(seeded.context, { previousAuditId: audit.id, input, decisions });
    await seedSignature(seeded.phone, input.id);
    return seeded;
  }

  it('is counted once', async () => {
    const { countOpenFindings } = await seedSecondFollowUp();

    expect(await countOpenFindings()).toBe(1);
  });
});

describe('a chain of two follow-ups', () => {
  async function seedChain() {
    const seeded = await seedSignedFollowUp();
    const { audit, findings } = await seeded.readFollowUp();
    const input = { ...auditInputSchema.parse(audit), id: randomUUID() };
    const decisions = new Map([[findings[0].id, repeat]]);
    await createFollowUp(seeded.context, { previousAuditId: audit.id, input, decisions });
    await seedSignature(seeded.phone, input.id);
    return seeded;
  }

  it('counts the finding once after the middle audit is deleted', async () => {
    const { context, followUpId, countOpenFindings } = await seedChain();

    await deleteAudit(context, followUpId);

    expect(await countOpenFindings()).toBe(1);
  });

  it('keeps the first finding superseded after the middle audit returns to draft', async () => {
    const { phone, followUpId, readPrevious } = await seedChain();

    await seedFinding(phone, followUpId);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: true }]);
  });
});
