import type { AuditData } from './audit-data';
import type { CalendarDate } from './calendar-date';
import { getFindingHistories, isAwaitingReview, type FindingHistory } from './finding-history';
import { getFindingState, isOpen, isOverdue } from './finding-state';

export type StateCriterion = 'open' | 'overdue' | 'awaitingReview' | 'flagged' | 'approved';

/** Narrows the findings of one audit. An undefined field matches every finding. */
export interface AuditFindingFilter {
  state?: StateCriterion;
  severityId?: string;
  siteArea?: string;
}

function matchesState(
  history: FindingHistory,
  state: StateCriterion,
  currentDate: CalendarDate,
): boolean {
  if (state === 'open') return isOpen(history.finding);
  if (state === 'overdue') return isOverdue(history.finding, currentDate);
  if (state === 'awaitingReview') return isAwaitingReview(history);
  return getFindingState(history.finding) === state;
}

export function filterFindingHistories(
  data: AuditData,
  { state, severityId, siteArea }: AuditFindingFilter,
  currentDate: CalendarDate,
): FindingHistory[] {
  return getFindingHistories(data).filter(
    (history) =>
      (state === undefined || matchesState(history, state, currentDate)) &&
      (severityId === undefined || history.finding.severityId === severityId) &&
      (siteArea === undefined || history.finding.siteArea === siteArea),
  );
}

/** Returns the distinct areas in the order in which the audit reached them. */
export function listSiteAreas({ findings }: AuditData): string[] {
  return [...new Set(findings.map(({ siteArea }) => siteArea))].filter(Boolean);
}
