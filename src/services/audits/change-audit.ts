import { assertWithinLimits, updateAudit } from '../../domain/audit-data';
import type { AuditData, AuditDetails, ChangeContext } from '../../domain/audit-data';
import { toTimestamp } from '../../domain/calendar-date';
import { UserFacingError } from '../../domain/errors';
import { getSupersededFindingIds } from '../../domain/follow-up';
import { readAuditDetails, writeAudits } from '../../storage/audit-records';
import { writeFinding, type FindingTarget } from '../../storage/finding-records';
import { readPreviousAudits, type PreviousAudit } from '../../storage/repeated-findings';
import { assertAuditUnlocked } from '../pin/pin-guard';
import { createChangeContext, type ServiceContext } from '../service-context';

export function requireAudit<T extends AuditData>(data: T | null | undefined): T {
  if (data) return data;
  throw new UserFacingError('Audit not found', 'This audit is no longer on this phone.');
}

export async function getAuditDetails(
  context: ServiceContext,
  auditId: string,
): Promise<AuditDetails> {
  return requireAudit(await readAuditDetails(context.storage, auditId));
}

/** Signing, editing or deleting a follow-up also changes which earlier findings are superseded. */
function assertPreviousAuditsUnlocked(
  context: ServiceContext,
  previousAudits: readonly PreviousAudit[],
  followUps: { before: AuditData[]; after: AuditData[] },
): void {
  const idsBefore = getSupersededFindingIds(followUps.before);
  const idsAfter = getSupersededFindingIds(followUps.after);
  for (const { findingId, ...audit } of previousAudits) {
    if (idsBefore.has(findingId) !== idsAfter.has(findingId)) assertAuditUnlocked(context, audit);
  }
}

/** Returns `applyChange` with the PIN check and the limits around it. */
async function guardChange(
  context: ServiceContext,
  auditIds: readonly string[],
  applyChange: (storedAudits: AuditData[], change: ChangeContext) => AuditData[],
): Promise<(storedAudits: AuditData[]) => AuditData[]> {
  const previousAudits = await readPreviousAudits(context.storage, auditIds);
  return (storedAudits) => {
    for (const { audit } of storedAudits) assertAuditUnlocked(context, audit);
    const change = createChangeContext(context);
    const audits = applyChange(storedAudits, change);
    assertPreviousAuditsUnlocked(context, previousAudits, { before: storedAudits, after: audits });
    return audits.map((data) => {
      if (storedAudits.includes(data)) return data;
      assertWithinLimits(data);
      return updateAudit(data, { updatedAt: toTimestamp(change.epochMs) });
    });
  };
}

/**
 * Services create, change and delete audits only through this module, so that the PIN check and
 * the limits cover every change. `applyChange` receives the audits of `auditIds` that exist, and
 * returns those that exist afterwards.
 */
export async function changeAudits(
  context: ServiceContext,
  auditIds: readonly string[],
  applyChange: (storedAudits: AuditData[], change: ChangeContext) => AuditData[],
  deletedDraftId?: string,
): Promise<AuditData[]> {
  const applyGuardedChange = await guardChange(context, auditIds, applyChange);
  return writeAudits(context.storage, auditIds, applyGuardedChange, deletedDraftId);
}

/** Changes one existing audit and returns the result. */
export async function changeAudit(
  context: ServiceContext,
  auditId: string,
  applyChange: (data: AuditData, change: ChangeContext) => AuditData,
  deletedDraftId?: string,
): Promise<AuditData> {
  const [data] = await changeAudits(
    context,
    [auditId],
    ([stored], change) => [applyChange(requireAudit(stored), change)],
    deletedDraftId,
  );
  return requireAudit(data);
}

/**
 * Like `changeAudit`, for a change to one finding or its responses, reviews and photos. To keep a
 * save fast in a long audit, `applyChange` first receives only the records that `writeFinding`
 * loads. It is called again with the whole audit if that is not enough.
 */
export async function changeFinding(
  context: ServiceContext,
  target: FindingTarget,
  applyChange: (data: AuditData, change: ChangeContext) => AuditData,
): Promise<void> {
  const { auditId, deletedDraftId } = target;
  const applyGuardedChange = await guardChange(context, [auditId], ([stored], change) => [
    applyChange(requireAudit(stored), change),
  ]);
  if (await writeFinding(context.storage, target, applyGuardedChange)) return;
  await writeAudits(context.storage, [auditId], applyGuardedChange, deletedDraftId);
}
