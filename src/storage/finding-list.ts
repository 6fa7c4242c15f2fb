import { z } from 'zod';

import type { FindingFilter } from '../domain/finding-filter';
import type { FindingListItem } from '../domain/finding-list-item';
import { getSeverityLevel } from '../domain/finding-state';
import { auditSchema } from '../domain/records/audit';
import { imagePathSchema } from '../domain/records/fields';
import type { Database } from '../platform/database';
import { createFilterSql, locationNameSql } from './finding-filter-sql';
import { decodeRow } from './row-codec';
import { selectSeverities } from './settings-records';
import { selectAll, selectCount, type Page } from './sql';
import type { Storage } from './storage';

const joinedColumnsSchema = z.object({
  origin: auditSchema.shape.origin,
  title: z.string(),
  auditDate: z.string(),
  locationName: z.string(),
  thumbnailPath: imagePathSchema.nullable(),
  photoCount: z.int(),
});

const dueDateOrder =
  'findings.dueDate IS NULL, findings.dueDate, findings.auditId, findings.findingNumber';
const auditDateOrder = 'audits.auditDate DESC, audits.id, findings.findingNumber';

/** SQLite treats a negative limit as no limit. */
const allRows: Page = { limit: -1, offset: 0 };

async function selectFindingIds(
  database: Database,
  filter: FindingFilter,
  { limit, offset }: Page,
): Promise<string[]> {
  const { sql, parameters } = createFilterSql(filter);
  const order = filter.state === 'open' ? dueDateOrder : auditDateOrder;
  const rows = await selectAll(
    database,
    z.object({ id: z.string() }),
    `SELECT findings.id ${sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map(({ id }) => id);
}

async function selectItems(
  database: Database,
  findingIds: readonly string[],
): Promise<FindingListItem[]> {
  const severities = await selectSeverities(database);
  const rows = await database.query(
    `SELECT findings.*, audits.origin, audits.title, audits.auditDate,
      ${locationNameSql} AS locationName,
      (SELECT thumbnailPath FROM photos WHERE ownerId = findings.id ORDER BY sortOrder LIMIT 1)
        AS thumbnailPath,
      (SELECT count(*) FROM photos WHERE ownerId = findings.id) AS photoCount
    FROM json_each(?) AS findingIds
    JOIN findings ON findings.id = findingIds.value
    JOIN audits ON audits.id = findings.auditId
    LEFT JOIN locations ON locations.id = audits.locationId
    ORDER BY findingIds.key`,
    [JSON.stringify(findingIds)],
  );
  return rows.map((row) => {
    const finding = decodeRow('findings', row);
    const { origin, title, auditDate, ...columns } = joinedColumnsSchema.parse(row);
    const audit = { id: finding.auditId, origin, title, auditDate };
    return { finding, audit, level: getSeverityLevel(finding, severities), ...columns };
  });
}

/**
 * Open findings are ordered by due date, those without one last. Any other filter is ordered by
 * audit date, the newest first.
 */
export function readFindingPage(
  storage: Storage,
  filter: FindingFilter,
  page: Page,
): Promise<FindingListItem[]> {
  return storage.runExclusive(async (database) =>
    selectItems(database, await selectFindingIds(database, filter, page)),
  );
}

/** Returns every id of `filter`, in the order of `readFindingPage`. */
export function readFindingIds(storage: Storage, filter: FindingFilter): Promise<string[]> {
  return storage.runExclusive((database) => selectFindingIds(database, filter, allRows));
}

export function readFindingItems(
  storage: Storage,
  findingIds: readonly string[],
): Promise<FindingListItem[]> {
  return storage.runExclusive((database) => selectItems(database, findingIds));
}

/** Stops counting at `maxCount`, which bounds the cost. */
export function readFindingCount(
  storage: Storage,
  filter: FindingFilter,
  maxCount = allRows.limit,
): Promise<number> {
  const { sql, parameters } = createFilterSql(filter);
  return storage.runExclusive((database) =>
    selectCount(database, `SELECT count(*) AS count FROM (SELECT 1 ${sql} LIMIT ?)`, [
      ...parameters,
      maxCount,
    ]),
  );
}
