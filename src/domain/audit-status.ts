import { updateAudit, type AuditData, type ChangeContext } from './audit-data';
import { toTimestamp } from './calendar-date';
import { UserFacingError } from './errors';
import { isOpen } from './finding-state';
import type { Audit, AuditStatus } from './records/audit';
import type { StatusEvent } from './records/status-event';

const ownedStatusLabels: Record<AuditStatus, string> = {
  draft: 'Draft',
  signed: 'Signed',
  sent: 'Sent',
  responded: 'Responded',
  in_review: 'In review',
  closed: 'Closed',
};

const receivedStatusLabels: Record<AuditStatus, string> = {
  ...ownedStatusLabels,
  sent: 'To answer',
  responded: 'Submitted',
  in_review: 'Needs more work',
};

export function getStatusLabel({ origin, status }: Pick<Audit, 'origin' | 'status'>): string {
  return (origin === 'owned' ? ownedStatusLabels : receivedStatusLabels)[status];
}

export function isEditable(audit: Audit): boolean {
  return audit.origin === 'owned' && audit.status !== 'closed';
}

function assertOwned(audit: Audit): void {
  if (audit.origin === 'owned') return;
  throw new UserFacingError('This audit is read-only', 'Only its auditor can change it.');
}

export function assertNotClosed(audit: Audit): void {
  if (audit.status !== 'closed') return;
  throw new UserFacingError('This audit is closed', 'The auditor must reopen it first.');
}

export function assertEditable(audit: Audit): void {
  assertOwned(audit);
  assertNotClosed(audit);
}

export function assertSigned(audit: Audit): void {
  if (audit.auditorSignatureId !== null) return;
  throw new UserFacingError('This audit is not signed', 'Sign off the audit first.');
}

/** The signature record stays in the audit's history. */
export function revertToDraft(data: AuditData): AuditData {
  return updateAudit(data, { status: 'draft', auditorSignatureId: null });
}

export function canClose(data: AuditData): boolean {
  const { audit, findings } = data;
  return isEditable(audit) && audit.auditorSignatureId !== null && !findings.some(isOpen);
}

function appendStatusEvent(
  data: AuditData,
  kind: StatusEvent['kind'],
  { epochMs, createId }: ChangeContext,
): AuditData {
  const event = { id: createId(), auditId: data.audit.id, kind, occurredAt: toTimestamp(epochMs) };
  return { ...data, statusEvents: [...data.statusEvents, event] };
}

export function applyClosing(data: AuditData, change: ChangeContext): AuditData {
  assertEditable(data.audit);
  assertSigned(data.audit);
  if (!canClose(data)) {
    throw new UserFacingError('This audit cannot close yet', 'Approve every open item first.');
  }
  const closedData = updateAudit(data, { status: 'closed', closedAt: toTimestamp(change.epochMs) });
  return appendStatusEvent(closedData, 'closed', change);
}

export function applyReopening(data: AuditData, change: ChangeContext): AuditData {
  assertOwned(data.audit);
  if (data.audit.status !== 'closed') return data;
  const reopenedData = updateAudit(data, { status: 'in_review', closedAt: null });
  return appendStatusEvent(reopenedData, 'reopened', change);
}
