import type { AuditData, AuditDetails } from './audit-data';
import type { CalendarDate } from './calendar-date';
import { getFindingHistories, isAwaitingReview } from './finding-history';
import { getSeverityLevel, isActive, isOpen, isOverdue } from './finding-state';
import type { SeverityLevel } from './records/severity';

export interface FindingCounts {
  /** Excludes withdrawn and superseded findings, as the other counts do. */
  activeCount: number;
  openCount: number;
  overdueCount: number;
  flaggedCount: number;
  approvedCount: number;
  awaitingReviewCount: number;
}

export function countFindings(data: AuditData, currentDate: CalendarDate): FindingCounts {
  const findings = data.findings.filter(isActive);
  return {
    activeCount: findings.length,
    openCount: findings.filter(isOpen).length,
    overdueCount: findings.filter((finding) => isOverdue(finding, currentDate)).length,
    flaggedCount: findings.filter(({ reviewState }) => reviewState === 'flagged').length,
    approvedCount: findings.filter(({ reviewState }) => reviewState === 'approved').length,
    awaitingReviewCount: getFindingHistories(data).filter(isAwaitingReview).length,
  };
}

export interface SeverityCount {
  level: SeverityLevel;
  findingCount: number;
}

/** Returns the severities that active findings use, the most severe first. */
export function countFindingsBySeverity(details: AuditDetails): SeverityCount[] {
  const countsByName = new Map<string, SeverityCount>();
  for (const finding of details.findings.filter(isActive)) {
    const level = getSeverityLevel(finding, details.severities);
    const findingCount = (countsByName.get(level.name)?.findingCount ?? 0) + 1;
    countsByName.set(level.name, { level, findingCount });
  }
  return [...countsByName.values()].sort((first, second) => second.level.index - first.level.index);
}
