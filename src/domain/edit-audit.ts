import { createAuditData, updateAudit, type AuditData } from './audit-data';
import { assertEditable, revertToDraft } from './audit-status';
import { toTimestamp } from './calendar-date';
import { auditInputSchema, type Audit, type AuditInput } from './records/audit';
import { getNextRevision } from './revision';

export function createOwnedAudit(input: AuditInput, epochMs: number): AuditData {
  return createAuditData({
    ...auditInputSchema.parse(input),
    origin: 'owned',
    senderProfile: null,
    status: 'draft',
    auditorSignatureId: null,
    auditeeSignatureId: null,
    sourceBundleId: null,
    lockedByPin: false,
    roundNumber: 0,
    closedAt: null,
    revision: getNextRevision(0, epochMs),
    createdAt: toTimestamp(epochMs),
    updatedAt: toTimestamp(epochMs),
  });
}

export function isAuditChanged(audit: Audit, input: AuditInput): boolean {
  return (
    JSON.stringify(auditInputSchema.parse(input)) !== JSON.stringify(auditInputSchema.parse(audit))
  );
}

/** Returns `data` itself, with its signature, if `input` changes nothing. */
export function applyAuditEdit(data: AuditData, input: AuditInput, epochMs: number): AuditData {
  assertEditable(data.audit);
  if (!isAuditChanged(data.audit, input)) return data;
  const fields = auditInputSchema.parse(input);
  const revision = getNextRevision(data.audit.revision, epochMs);
  return revertToDraft(updateAudit(data, { ...fields, revision }));
}
