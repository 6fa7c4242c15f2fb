import { z } from 'zod';

import { auditSchema, type AuditOrigin, type AuditStatus } from '../domain/records/audit';
import { calendarDateSchema, imagePathSchema } from '../domain/records/fields';
import { splitSearchTerms } from '../domain/search-terms';
import type { SqlValue } from '../platform/database';
import { selectAll, selectOne, sqlBooleanSchema, type Page } from './sql';
import type { Storage } from './storage';

export interface AuditListFilter {
  origin?: AuditOrigin;
  status?: AuditStatus;
  locationId?: string;
  contactId?: string;
  /** Each word must occur in the title, the location, the contact or a finding. */
  searchText?: string;
}

const auditListRowSchema = auditSchema
  .pick({ id: true, origin: true, status: true, title: true, auditDate: true })
  .extend({
    lockedByPin: sqlBooleanSchema,
    locationName: z.string(),
    /** The first photo of the first finding that has one. */
    thumbnailPath: imagePathSchema.nullable(),
    openCount: z.int(),
    approvedCount: z.int(),
    /** The earliest due date of an open finding. */
    nextDueDate: calendarDateSchema.nullable(),
  });

export type AuditListRow = z.infer<typeof auditListRowSchema>;
export type AuditCounts = Record<AuditOrigin, number>;

const filterColumns = ['origin', 'status', 'locationId', 'contactId'] as const;
// SQLite limits the depth of an expression, and a pasted paragraph would exceed it.
const maxSearchTermCount = 20;
const newestFirstSql = 'ORDER BY auditDate DESC, createdAt DESC, rowid DESC';

function buildSearchCondition(placeholder: string): string {
  const matchSql = `instr(searchText, ${placeholder})`;
  return `(${matchSql}
    OR EXISTS (SELECT 1 FROM locations WHERE id = audits.locationId AND ${matchSql})
    OR EXISTS (SELECT 1 FROM contacts WHERE id = audits.contactId AND ${matchSql})
    OR EXISTS (SELECT 1 FROM findings WHERE auditId = audits.id AND ${matchSql}))`;
}

/** Selects the page first, so that the counts are derived for its rows only. */
export function buildAuditListQuery(
  filter: AuditListFilter,
  page: Page,
): { sql: string; parameters: SqlValue[] } {
  const parameters: SqlValue[] = [];
  const bindParameter = (value: SqlValue): string => `?${parameters.push(value)}`;
  const searchTerms = splitSearchTerms(filter.searchText ?? '').slice(0, maxSearchTermCount);
  const conditions = [
    ...filterColumns.flatMap((column) => {
      const value = filter[column];
      return value === undefined ? [] : `${column} = ${bindParameter(value)}`;
    }),
    ...searchTerms.map((term) => buildSearchCondition(bindParameter(term))),
  ];
  const sql = `
    SELECT id, origin, status, title, auditDate, lockedByPin,
      coalesce(
        (SELECT name FROM locations WHERE id = page.locationId),
        json_extract(senderProfile, '$.location.name')
      ) AS locationName,
      (SELECT thumbnailPath FROM findings CROSS JOIN photos ON photos.ownerId = findings.id
        WHERE findings.auditId = page.id AND withdrawnAt IS NULL
        ORDER BY findings.sortOrder, photos.sortOrder LIMIT 1) AS thumbnailPath,
      (SELECT count(*) FROM openFindings WHERE auditId = page.id) AS openCount,
      (SELECT min(+dueDate) FROM openFindings WHERE auditId = page.id) AS nextDueDate,
      (SELECT count(*) FROM findings WHERE auditId = page.id AND reviewState = 'approved'
        AND withdrawnAt IS NULL AND isSuperseded = 0) AS approvedCount
    FROM (
      SELECT rowid, * FROM audits WHERE ${conditions.join(' AND ') || 'true'} ${newestFirstSql}
      LIMIT ${bindParameter(page.limit)} OFFSET ${bindParameter(page.offset)}
    ) AS page ${newestFirstSql}`;
  return { sql, parameters };
}

/** Returns the audits that match `filter`, the newest first. */
export function readAuditListPage(
  storage: Storage,
  filter: AuditListFilter,
  page: Page,
): Promise<AuditListRow[]> {
  const { sql, parameters } = buildAuditListQuery(filter, page);
  return storage.runExclusive((database) =>
    selectAll(database, auditListRowSchema, sql, parameters),
  );
}

export function readAuditCounts(storage: Storage): Promise<AuditCounts> {
  return storage.runExclusive((database) =>
    selectOne(
      database,
      z.object({ owned: z.int(), received: z.int() }),
      // An unfiltered count(*) visits index pages, not rows, so only received audits are scanned.
      `SELECT (SELECT count(*) FROM audits) - received AS owned, received
       FROM (SELECT count(*) AS received FROM audits WHERE origin = 'received')`,
    ),
  );
}
