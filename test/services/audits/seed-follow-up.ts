import { randomUUID } from 'node:crypto';

import type { RecheckDecision } from '../../../src/domain/follow-up';
import { auditInputSchema } from '../../../src/domain/records/audit';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { createFollowUp } from '../../../src/services/audits/create-follow-up';
import { readAuditListPage } from '../../../src/storage/audit-list';
import { seedAudit, seedFinding, seedSignature, startServices } from '../../support/seed-records';

export const fixedDecision: RecheckDecision = { kind: 'fixed' };
export const repeatDecision: RecheckDecision = { kind: 'repeat', dueDate: '2027-02-01' };

/** Seeds an audit with one open finding that has a photo. */
export async function seedPreviousAudit({ isSigned = true } = {}) {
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

export async function seedSignedFollowUp() {
  const seeded = await seedPreviousAudit();
  await seeded.startFollowUp(repeatDecision);
  await seedSignature(seeded.phone, seeded.followUpId);
  return seeded;
}
