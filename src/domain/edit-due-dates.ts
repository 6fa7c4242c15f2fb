import type { AuditData } from './audit-data';
import { assertEditable, revertToDraft } from './audit-status';
import type { CalendarDate } from './calendar-date';
import { isOpen } from './finding-state';
import type { Finding } from './records/finding';
import { getNextRevision } from './revision';

export interface DueDateChange {
  findingIds: ReadonlySet<string>;
  dueDate: CalendarDate | null;
}

/** Returns the selected findings that are open and have another due date. */
export function getRescheduledFindings(data: AuditData, change: DueDateChange): Finding[] {
  return data.findings.filter(
    (finding) =>
      change.findingIds.has(finding.id) && isOpen(finding) && finding.dueDate !== change.dueDate,
  );
}

/** Returns `data` itself, with its signature, if no due date changes. */
export function applyDueDateChange(
  data: AuditData,
  change: DueDateChange,
  epochMs: number,
): AuditData {
  assertEditable(data.audit);
  const rescheduledFindings = new Set(getRescheduledFindings(data, change));
  if (rescheduledFindings.size === 0) return data;
  const { dueDate } = change;
  const findings = data.findings.map((finding) =>
    rescheduledFindings.has(finding)
      ? { ...finding, dueDate, revision: getNextRevision(finding.revision, epochMs) }
      : finding,
  );
  return revertToDraft({ ...data, findings });
}
