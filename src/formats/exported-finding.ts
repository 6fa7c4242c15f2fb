import type { AuditDetails } from '../domain/audit-data';
import { getSeverityLevel, hasCurrentContent, isOpen } from '../domain/finding-state';
import type { Finding } from '../domain/records/finding';
import type { SeverityLevel } from '../domain/records/severity';

/** False for a received finding that a request only listed. */
export function hasContent(finding: Finding): boolean {
  return finding.description !== '';
}

export function getExportedSeverity(finding: Finding, details: AuditDetails): SeverityLevel | null {
  return hasContent(finding) ? getSeverityLevel(finding, details.severities) : null;
}

/** Returns what a reader must know about the finding, besides its state. */
export function getFindingRemarks(finding: Finding): string[] {
  const isOutdated = hasContent(finding) && !hasCurrentContent(finding);
  return [
    finding.previousFindingId !== null && 'Repeat from an earlier audit',
    finding.isSuperseded && 'Raised again in a follow-up audit',
    isOutdated &&
      (isOpen(finding) ? 'Latest changes not received yet' : 'Edited later by the auditor'),
  ].filter((remark) => remark !== false);
}
