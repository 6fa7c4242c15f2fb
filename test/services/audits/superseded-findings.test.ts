import { randomUUID } from 'node:crypto';

import { auditInputSchema } from '../../../src/domain/records/audit';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { createFollowUp } from '../../../src/services/audits/create-follow-up';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import { readDirectoryEntries } from '../../../src/storage/directory-records';
import { readRepeatedFindingIds } from '../../../src/storage/repeated-findings';
import { exportBundleBytes, importBundleBytes } from '../../support/exchange';
import { seedFinding, seedSignature } from '../../support/seed-records';
import { repeatDecision, seedPreviousAudit, seedSignedFollowUp } from './seed-follow-up';

describe('the earlier finding of a repeat', () => {
  it('stays open while the follow-up is a draft', async () => {
    const { startFollowUp, readPrevious } = await seedPreviousAudit();

    await startFollowUp(repeatDecision);

    expect((await readPrevious()).findings).toMatchObject([{ isSuperseded: false }]);
  });

  it('is listed as repeated while the follow-up is a draft', async () => {
    const { context, previousAuditId, findingId, startFollowUp } = await seedPreviousAudit();

    await startFollowUp(repeatDecision);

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
    await startFollowUp(repeatDecision);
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
    await seeded.startFollowUp(repeatDecision);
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

describe('a chain of two follow-ups', () => {
  async function seedChain() {
    const seeded = await seedSignedFollowUp();
    const { audit, findings } = await seeded.readFollowUp();
    const input = { ...auditInputSchema.parse(audit), id: randomUUID() };
    const decisions = new Map(findings.map(({ id }) => [id, repeatDecision]));
    await createFollowUp(seeded.context, { previousAuditId: audit.id, input, decisions });
    await seedSignature(seeded.phone, input.id);
    return seeded;
  }

  it('counts the finding once', async () => {
    const { countOpenFindings } = await seedChain();

    expect(await countOpenFindings()).toBe(1);
  });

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
