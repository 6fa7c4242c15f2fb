import type { AuditDetails } from '../domain/audit-data';
import type { Timestamp } from '../domain/calendar-date';
import { getReviewLabel, outcomeLabels, type HistoryEntry } from '../domain/finding-history';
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

/** The fields that responses and reviews have in common. */
export interface EntrySummary {
  type: 'Response' | 'Review';
  /** The response's outcome or the review's decision. */
  result: string;
  authorName: string;
  occurredAt: Timestamp;
  /** 0 before the first request. */
  roundNumber: number;
  note: string;
}

export function summarizeEntry(entry: HistoryEntry, { audit }: AuditDetails): EntrySummary {
  if (entry.kind === 'response') {
    const { outcome, authorName, respondedAt: occurredAt, roundNumber, note } = entry.response;
    const result = outcomeLabels[outcome];
    return { type: 'Response', result, authorName, occurredAt, roundNumber, note };
  }
  const { reviewedAt: occurredAt, roundNumber, note } = entry.review;
  const result = getReviewLabel(entry.review);
  return { type: 'Review', result, authorName: audit.auditorName, occurredAt, roundNumber, note };
}
