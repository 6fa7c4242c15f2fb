import { assertWithinLimits, updateAudit } from '../../domain/audit-data';
import type { AuditData, AuditDetails, ChangeContext } from '../../domain/audit-data';
import { toTimestamp } from '../../domain/calendar-date';
import { UserFacingError } from '../../domain/errors';
import { readAuditDetails, writeAudits } from '../../storage/audit-records';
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

/**
 * The only way in which a service creates, changes or deletes audits, so that the PIN check and
 * the limits cover every change. `applyChange` receives the audits of `auditIds` that exist, and
 * returns those that exist afterwards.
 */
export function changeAudits(
  context: ServiceContext,
  auditIds: readonly string[],
  applyChange: (storedAudits: AuditData[], change: ChangeContext) => AuditData[],
  deletedDraftId?: string,
): Promise<AuditData[]> {
  function applyGuardedChange(storedAudits: AuditData[]): AuditData[] {
    for (const { audit } of storedAudits) assertAuditUnlocked(context, audit);
    const change = createChangeContext(context);
    return applyChange(storedAudits, change).map((data) => {
      if (storedAudits.includes(data)) return data;
      assertWithinLimits(data);
      return updateAudit(data, { updatedAt: toTimestamp(change.epochMs) });
    });
  }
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
