import { z } from 'zod';

import type { CalendarDate } from '../domain/calendar-date';
import { getDueGroup, type DueGroup } from '../domain/due-groups';
import type { FindingFilter, NamedLocation } from '../domain/finding-filter';
import { getSeverityLevel } from '../domain/finding-state';
import { sumCounts, sumCountsByValue, type Frequency } from '../domain/frequency-table';
import { groupRecords } from '../domain/record-list';
import { severityLevelSchema, type Severity, type SeverityLevel } from '../domain/records/severity';
import { createFilterSql, locationNameSql } from './finding-filter-sql';
import { readSeverities } from './settings-records';
import { selectAll, sqlBooleanSchema } from './sql';
import type { Storage } from './storage';

export async function readDueCounts(
  storage: Storage,
  filter: FindingFilter,
  currentDate: CalendarDate,
): Promise<Record<DueGroup, number>> {
  const { sql, parameters } = createFilterSql(filter);
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ dueDate: z.string().nullable(), count: z.int() }),
      `SELECT findings.dueDate, count(*) AS count ${sql} GROUP BY 1`,
      parameters,
    ),
  );
  const counts = { overdue: 0, today: 0, thisWeek: 0, later: 0, undated: 0 };
  for (const { dueDate, count } of rows) counts[getDueGroup(dueDate, currentDate)] += count;
  return counts;
}

/** Each value of `frequencies` is a `severityId`, or a `senderSeverity` as JSON. */
function mergeSeverityCounts(
  frequencies: readonly Frequency<string>[],
  severities: readonly Severity[],
): Frequency<SeverityLevel>[] {
  const levelCounts = frequencies.map(({ value, count }) => {
    const isOwn = !value.startsWith('{');
    const senderSeverity = isOwn ? null : severityLevelSchema.parse(JSON.parse(value));
    const level = getSeverityLevel({ severityId: value, senderSeverity }, severities);
    return { level, count, isOwn };
  });
  const getRelativeRank = ({ index, count }: SeverityLevel): number => index / (count - 1);
  return [...groupRecords(levelCounts, ({ level }) => level.name).values()]
    .flatMap((group) => {
      const level = (group.find(({ isOwn }) => isOwn) ?? group[0])?.level;
      return level ? [{ value: level, count: sumCounts(group) }] : [];
    })
    .sort((first, second) => getRelativeRank(second.value) - getRelativeRank(first.value));
}

export interface FindingFieldCounts {
  /** The most frequent is first. Omits the findings without a code. */
  hazardCodes: Frequency<string>[];
  /** Levels of the same name count as one, this device's if it has one. The most severe is first. */
  severities: Frequency<SeverityLevel>[];
}

/** Counts the findings of `filter` by their own fields, in one scan. */
export async function readFindingFieldCounts(
  storage: Storage,
  filter: FindingFilter,
): Promise<FindingFieldCounts> {
  const { sql, parameters } = createFilterSql(filter);
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ hazardCode: z.string(), severity: z.string(), count: z.int() }),
      `SELECT findings.hazardCode,
        coalesce(findings.severityId, findings.senderSeverity) AS severity, count(*) AS count
      ${sql} GROUP BY 1, 2 ORDER BY 1, 2`,
      parameters,
    ),
  );
  const codedRows = rows.filter(({ hazardCode }) => hazardCode !== '');
  return {
    hazardCodes: sumCountsByValue(codedRows, ({ hazardCode }) => hazardCode),
    severities: mergeSeverityCounts(
      sumCountsByValue(rows, ({ severity }) => severity),
      await readSeverities(storage),
    ),
  };
}

export interface AuditFieldCounts {
  /** The location with the most findings is first. */
  locations: Frequency<NamedLocation>[];
  /** The values are the `YYYY-MM` of the audit date. */
  raisedMonths: Frequency<string>[];
}

const auditFieldRowSchema = z.object({
  locationId: z.string().nullable(),
  /** A location's name, or a month. */
  value: z.string(),
  isMonth: sqlBooleanSchema,
  count: z.int(),
});

/** Counts the findings of `filter` by the fields of their audits, in one scan. */
export async function readAuditFieldCounts(
  storage: Storage,
  filter: FindingFilter,
): Promise<AuditFieldCounts> {
  const { sql, parameters } = createFilterSql(filter);
  // Counting by audit first needs no sort, and parses each sender's profile once.
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      auditFieldRowSchema,
      `WITH countedAudits AS MATERIALIZED (
        SELECT audits.locationId, audits.senderProfile, audits.auditDate, count(*) AS findingCount
        ${sql} GROUP BY audits.rowid
      )
      SELECT 0 AS isMonth, audits.locationId, ${locationNameSql} AS value, sum(findingCount) AS count
        FROM countedAudits AS audits LEFT JOIN locations ON locations.id = audits.locationId
        GROUP BY 2, 3
      UNION ALL SELECT 1, NULL, substr(auditDate, 1, 7), sum(findingCount)
        FROM countedAudits GROUP BY 3
      ORDER BY count DESC, value`,
      parameters,
    ),
  );
  const locations = rows
    .filter(({ isMonth }) => !isMonth)
    .map(({ locationId, value: name, count }) => ({
      value: { name, filter: locationId === null ? { senderLocationName: name } : { locationId } },
      count,
    }));
  return { locations, raisedMonths: rows.filter(({ isMonth }) => isMonth) };
}
