import { z } from 'zod';

import type { CalendarDate } from '../domain/calendar-date';
import { clearDraftReferences } from '../domain/draft-references';
import { idSchema } from '../domain/records/fields';
import { splitSearchTerms } from '../domain/search-terms';
import type { Database } from '../platform/database';
import { isNotDraftRepeatSql } from './finding-filter-sql';
import { selectRecords } from './row-codec';
import { selectOne, type Page } from './sql';
import type { Storage } from './storage';
import type { RecordByTable } from './tables';
import { runWriteTransaction, createIdSelection } from './write-transaction';

export type DirectoryTableName = 'locations' | 'contacts';

const auditColumns = { locations: 'locationId', contacts: 'contactId' } as const;

const usageSchema = z.object({
  auditCount: z.int(),
  openFindingCount: z.int(),
  overdueFindingCount: z.int(),
  latestAuditId: idSchema.nullable(),
});

/** The audits that refer to a location or contact, and their findings. */
export type DirectoryUsage = z.infer<typeof usageSchema>;

export interface DirectoryEntry<Name extends DirectoryTableName> extends DirectoryUsage {
  record: RecordByTable[Name];
}

function selectPage<Name extends DirectoryTableName>(
  database: Database,
  tableName: Name,
  searchText: string,
  { limit, offset }: Page,
): Promise<RecordByTable[Name][]> {
  // The column searchText starts with the normalized name, so it also gives the order.
  return selectRecords(
    database,
    tableName,
    `WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)
     ORDER BY searchText, rowid LIMIT ? OFFSET ?`,
    [JSON.stringify(splitSearchTerms(searchText)), limit, offset],
  );
}

async function selectEntry<Name extends DirectoryTableName>(
  database: Database,
  tableName: Name,
  record: RecordByTable[Name],
  currentDate: CalendarDate,
): Promise<DirectoryEntry<Name>> {
  const auditsSql = `FROM audits WHERE ${auditColumns[tableName]} = ?`;
  const usage = await selectOne(
    database,
    usageSchema,
    `SELECT (SELECT count(*) ${auditsSql}) AS auditCount,
       (SELECT id ${auditsSql} ORDER BY auditDate DESC, createdAt DESC LIMIT 1) AS latestAuditId,
       count(*) AS openFindingCount,
       count(*) FILTER (WHERE dueDate < ?) AS overdueFindingCount
     FROM audits CROSS JOIN openFindings AS findings ON findings.auditId = audits.id
     WHERE audits.${auditColumns[tableName]} = ? AND ${isNotDraftRepeatSql}`,
    [record.id, record.id, currentDate, record.id],
  );
  return { record, ...usage };
}

/** Returns the records that contain every term of `searchText`, by name. */
export function readDirectoryRecords<Name extends DirectoryTableName>(
  storage: Storage,
  tableName: Name,
  searchText: string,
  page: Page,
): Promise<RecordByTable[Name][]> {
  return storage.runExclusive((database) => selectPage(database, tableName, searchText, page));
}

/** Like `readDirectoryRecords`, with each record's usage. */
export function readDirectoryEntries<Name extends DirectoryTableName>(
  storage: Storage,
  query: { tableName: Name; searchText: string; currentDate: CalendarDate },
  page: Page,
): Promise<DirectoryEntry<Name>[]> {
  const { tableName, searchText, currentDate } = query;
  return storage.runExclusive(async (database) => {
    const entries: DirectoryEntry<Name>[] = [];
    for (const record of await selectPage(database, tableName, searchText, page)) {
      entries.push(await selectEntry(database, tableName, record, currentDate));
    }
    return entries;
  });
}

export function readDirectoryEntry<Name extends DirectoryTableName>(
  storage: Storage,
  tableName: Name,
  id: string,
  currentDate: CalendarDate,
): Promise<DirectoryEntry<Name> | null> {
  return storage.runExclusive(async (database) => {
    const [record] = await selectRecords(database, tableName, 'WHERE id = ?', [id]);
    return record ? selectEntry(database, tableName, record, currentDate) : null;
  });
}

export function readDirectoryCounts(storage: Storage): Promise<Record<DirectoryTableName, number>> {
  return storage.runExclusive((database) =>
    selectOne(
      database,
      z.object({ locations: z.int(), contacts: z.int() }),
      `SELECT (SELECT count(*) FROM locations) AS locations,
         (SELECT count(*) FROM contacts) AS contacts`,
    ),
  );
}

/** Also deletes the record's own draft, and clears the other drafts' references to it. */
export function deleteDirectoryRow(
  storage: Storage,
  tableName: DirectoryTableName,
  id: string,
): Promise<void> {
  return runWriteTransaction(
    storage,
    [createIdSelection(tableName, id), { tableName: 'drafts' }],
    (scope) => {
      const otherDrafts = scope.getRecords('drafts').filter(({ recordId }) => recordId !== id);
      scope.setRecords(tableName, []);
      scope.setRecords('drafts', clearDraftReferences(otherDrafts, id));
    },
  );
}
