import { addDays, toLocalEpochMs, toTimestamp } from '../domain/calendar-date';
import type { CalendarDate, Timestamp } from '../domain/calendar-date';
import type { DateRange, FindingFilter } from '../domain/finding-filter';
import type { SqlValue } from '../platform/database';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** The local calendar date on which a closed finding was approved. */
export const closedDateSql = "date(findings.reviewedAt, 'localtime')";
const senderLocationNameSql = "json_extract(audits.senderProfile, '$.location.name')";

/** Requires `locations` to be joined to `audits` with LEFT JOIN. */
export const locationNameSql = `coalesce(locations.name, ${senderLocationNameSql})`;

export function createOnTimeSql(closedDate: string, dueDate: string): string {
  return `(${dueDate} IS NULL OR ${closedDate} <= ${dueDate})`;
}

const isOpenSql = "findings.reviewState != 'approved' AND audits.status != 'closed'";
const isClosedSql = "findings.reviewState = 'approved' AND findings.reviewedAt IS NOT NULL";

const stateConditions = {
  open: isOpenSql,
  closed: isClosedSql,
  closedOnTime: `${isClosedSql} AND ${createOnTimeSql(closedDateSql, 'findings.dueDate')}`,
};

// Revision 0 is a received finding whose content has not arrived.
const isActiveSql =
  'findings.withdrawnAt IS NULL AND findings.isSuperseded = 0 AND findings.revision > 0';

// isSuperseded is not yet set while the follow-up audit is a draft, nor on an auditee's copy until
// the earlier audit is sent again. These two conditions keep one finding of each such pair.
export const isNotDraftRepeatSql = `(audits.status != 'draft' OR findings.previousFindingId IS NULL
  OR NOT EXISTS (SELECT 1 FROM openFindings WHERE openFindings.id = findings.previousFindingId))`;
const hasNoReceivedRepeatSql = `(audits.origin = 'owned' OR NOT EXISTS (
  SELECT 1 FROM findings AS repeats
  WHERE repeats.previousFindingId = findings.id AND repeats.withdrawnAt IS NULL))`;

/** Binds `value` to every placeholder of `sql`. Returns no condition for an undefined `value`. */
function bindValue(sql: string, value: SqlValue | undefined): SqlFragment[] {
  if (value === undefined) return [];
  return [{ sql, parameters: Array.from(sql.matchAll(/\?/g), () => value) }];
}

function createDateConditions(column: string, range: DateRange = {}): SqlFragment[] {
  return [
    ...bindValue(`${column} >= ?`, range.firstDate),
    ...bindValue(`${column} <= ?`, range.lastDate),
  ];
}

function getLocalMidnight(date: CalendarDate): Timestamp {
  return toTimestamp(toLocalEpochMs(date));
}

function createClosedConditions({ firstDate, lastDate }: DateRange): SqlFragment[] {
  return [
    { sql: isClosedSql, parameters: [] },
    ...bindValue('findings.reviewedAt >= ?', firstDate && getLocalMidnight(firstDate)),
    ...bindValue('findings.reviewedAt < ?', lastDate && getLocalMidnight(addDays(lastDate, 1))),
  ];
}

function createActiveSinceCondition(date: CalendarDate): SqlFragment {
  return {
    sql: `(${isOpenSql} OR audits.auditDate >= ? OR ${isClosedSql} AND findings.reviewedAt >= ?)`,
    parameters: [date, getLocalMidnight(date)],
  };
}

/**
 * Returns the FROM and WHERE clauses that select the findings of `filter`, joined to `audits`.
 * Every figure and every list uses this, so a figure equals the length of its list.
 */
export function createFilterSql(filter: FindingFilter): SqlFragment {
  const fixedConditions = [
    isActiveSql,
    isNotDraftRepeatSql,
    hasNoReceivedRepeatSql,
    ...(filter.state ? [stateConditions[filter.state]] : []),
    ...(filter.dueRange === null ? ['findings.dueDate IS NULL'] : []),
  ];
  const boundConditions = [
    ...bindValue('audits.locationId = ?', filter.locationId),
    ...bindValue(
      `audits.origin = 'received' AND ${senderLocationNameSql} = ?`,
      filter.senderLocationName,
    ),
    ...bindValue(
      `(findings.severityId IN (SELECT id FROM severities WHERE name = ?)
        OR json_extract(findings.senderSeverity, '$.name') = ?)`,
      filter.severityName,
    ),
    ...bindValue('findings.hazardCode = ?', filter.hazardCode),
    ...createDateConditions('findings.dueDate', filter.dueRange ?? undefined),
    ...createDateConditions('audits.auditDate', filter.raisedRange),
    ...(filter.closedRange ? createClosedConditions(filter.closedRange) : []),
    ...(filter.activeSinceDate ? [createActiveSinceCondition(filter.activeSinceDate)] : []),
  ];
  const conditions = [...fixedConditions, ...boundConditions.map(({ sql }) => sql)];
  // Open findings have their own indexes. Otherwise CROSS JOIN makes audits the outer loop, which
  // reads each audit once instead of once for each finding.
  const join = filter.state === 'open' ? 'JOIN' : 'CROSS JOIN';
  return {
    sql: `FROM audits ${join} findings ON findings.auditId = audits.id
      WHERE ${conditions.join(' AND ')}`,
    parameters: boundConditions.flatMap(({ parameters }) => parameters),
  };
}
