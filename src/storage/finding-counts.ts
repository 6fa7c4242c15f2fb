import { z } from 'zod';

import type { CalendarDate } from '../domain/calendar-date';
import { getDueGroup, type DueGroup } from '../domain/due-groups';
import type { FindingFilter, NamedLocation } from '../domain/finding-filter';
import { getSeverityLevel } from '../domain/finding-state';
import { sumCounts, type Frequency } from '../domain/frequency-table';
import { groupRecords } from '../domain/record-list';
import { severityLevelSchema, type SeverityLevel } from '../domain/records/severity';
import { createFilterSql, locationNameSql } from './finding-filter-sql';
import { readSeverities } from './settings-records';
import { selectAll } from './sql';
import type { Storage } from './storage';

/** Counts the findings of `filter` for each value of `valueSql`, the most frequent first. */
export function readFrequencies<Value>(
  storage: Storage,
  filter: FindingFilter,
  valueSql: string,
  valueSchema: z.ZodType<Value>,
): Promise<Frequency<Value>[]> {
  const { sql, parameters } = createFilterSql(filter);
  return storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ value: valueSchema, count: z.int() }),
      `SELECT ${valueSql} AS value, count(*) AS count ${sql}
      GROUP BY value ORDER BY count DESC, value`,
      parameters,
    ),
  );
}

export async function readDueCounts(
  storage: Storage,
  filter: FindingFilter,
  currentDate: CalendarDate,
): Promise<Record<DueGroup, number>> {
  const dueDates = await readFrequencies(
    storage,
    filter,
    'findings.dueDate',
    z.string().nullable(),
  );
  const counts = { overdue: 0, today: 0, thisWeek: 0, later: 0, undated: 0 };
  for (const { value, count } of dueDates) counts[getDueGroup(value, currentDate)] += count;
  return counts;
}

/** Levels of the same name count as one, this device's if it has one. The most severe is first. */
export async function readSeverityCounts(
  storage: Storage,
  filter: FindingFilter,
): Promise<Frequency<SeverityLevel>[]> {
  const severities = await readSeverities(storage);
  const valueSql = 'coalesce(findings.severityId, findings.senderSeverity)';
  const levelCounts = (await readFrequencies(storage, filter, valueSql, z.string())).map(
    ({ value, count }) => {
      const isOwn = !value.startsWith('{');
      const senderSeverity = isOwn ? null : severityLevelSchema.parse(JSON.parse(value));
      return {
        level: getSeverityLevel({ severityId: value, senderSeverity }, severities),
        count,
        isOwn,
      };
    },
  );
  const getRelativeRank = ({ index, count }: SeverityLevel): number => index / (count - 1);
  return [...groupRecords(levelCounts, ({ level }) => level.name).values()]
    .flatMap((group) => {
      const level = (group.find(({ isOwn }) => isOwn) ?? group[0])?.level;
      return level ? [{ value: level, count: sumCounts(group) }] : [];
    })
    .sort((first, second) => getRelativeRank(second.value) - getRelativeRank(first.value));
}

/** The location with the most findings is first. */
export async function readLocationCounts(
  storage: Storage,
  filter: FindingFilter,
): Promise<Frequency<NamedLocation>[]> {
  const { sql, parameters } = createFilterSql(filter);
  // Counting by audit first parses each sender's profile once rather than for each finding.
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ locationId: z.string().nullable(), name: z.string(), count: z.int() }),
      `SELECT audits.locationId, ${locationNameSql} AS name,
        sum(findingCount) AS count
      FROM (SELECT audits.id, count(*) AS findingCount ${sql} GROUP BY audits.id) AS auditCounts
      JOIN audits ON audits.id = auditCounts.id
      LEFT JOIN locations ON locations.id = audits.locationId
      GROUP BY 1, 2 ORDER BY count DESC, 2`,
      parameters,
    ),
  );
  return rows.map(({ locationId, name, count }) => ({
    value: { name, filter: locationId === null ? { senderLocationName: name } : { locationId } },
    count,
  }));
}
