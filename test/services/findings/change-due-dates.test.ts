import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { changeDueDates } from '../../../src/services/findings/change-due-dates';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { seedAudit, seedFinding, seedSignature, startServices } from '../../support/seed-records';

const oldDate = '2027-01-12';
const newDate = '2027-02-01';

async function seedSignedAudit() {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const firstId = await seedFinding(phone, auditId, { dueDate: oldDate });
  const secondId = await seedFinding(phone, auditId, { dueDate: oldDate });
  await seedFinding(phone, auditId, { dueDate: oldDate });
  await seedSignature(phone, auditId);
  const findingIds = new Set([firstId, secondId]);
  const readDetails = () => getAuditDetails(phone.context, auditId);
  return {
    phone,
    auditId,
    firstId,
    readDetails,
    readDueDates: async () => (await readDetails()).findings.map(({ dueDate }) => dueDate),
    changeTwoDates: (dueDate: string | null) =>
      changeDueDates(phone.context, auditId, { findingIds, dueDate }),
  };
}

describe('changeDueDates', () => {
  it.each([newDate, null])('gives the selected findings the due date %s', async (dueDate) => {
    const { changeTwoDates, readDueDates } = await seedSignedAudit();

    await changeTwoDates(dueDate);

    expect(await readDueDates()).toEqual([dueDate, dueDate, oldDate]);
  });

  it('returns a signed audit to draft', async () => {
    const { changeTwoDates, readDetails } = await seedSignedAudit();

    await changeTwoDates(newDate);

    expect((await readDetails()).audit).toMatchObject({
      status: 'draft',
      auditorSignatureId: null,
    });
  });

  it('keeps the signature if no date changes', async () => {
    const { changeTwoDates, readDetails } = await seedSignedAudit();

    await changeTwoDates(oldDate);

    expect((await readDetails()).audit.status).toBe('signed');
  });

  it('raises the revision, so that the next request updates the auditee', async () => {
    const { changeTwoDates, readDetails } = await seedSignedAudit();
    const [before] = (await readDetails()).findings;

    await changeTwoDates(newDate);

    const [after] = (await readDetails()).findings;
    expect(after?.revision).toBeGreaterThan(before?.revision ?? Infinity);
  });

  it('leaves an approved finding unchanged', async () => {
    const { phone, auditId, firstId, changeTwoDates, readDueDates } = await seedSignedAudit();
    await approveWithoutResponse(phone.context, auditId, { findingId: firstId, note: '' });

    await changeTwoDates(newDate);

    expect(await readDueDates()).toEqual([oldDate, newDate, oldDate]);
  });

  it('commits once', async () => {
    const { phone, changeTwoDates } = await seedSignedAudit();
    const onCommit = jest.fn();
    phone.context.storage.subscribeToCommits(onCommit);

    await changeTwoDates(newDate);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });
});
