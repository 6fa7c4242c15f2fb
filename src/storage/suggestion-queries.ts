import { z } from 'zod';

import type { SuggestedValues } from '../domain/finding-suggestions';
import { splitSearchTerms } from '../domain/search-terms';
import { selectAll } from './sql';
import type { Storage } from './storage';

// These bounds keep the cost of a keystroke independent of the size of the database.
const maxSearchedFindingCount = 10_000;
const maxMatchCount = 300;
const maxTermCount = 8;
const maxSearchedAuditCount = 10;
const maxRecentValueCount = 8;

const newestOwnedFindingsSql = `FROM findings INDEXED BY ownedFindingsByCreation
  WHERE severityId IS NOT NULL ORDER BY createdAt DESC, sortOrder DESC`;

const suggestedValuesSchema = z.object({
  description: z.string(),
  hazardCode: z.string(),
  severityId: z.string(),
  requiredAction: z.string(),
});

/** Returns the candidates for `rankSuggestions`, newest first, without `excludedFindingId`. */
export function readEarlierFindings(
  storage: Storage,
  searchText: string,
  excludedFindingId: string,
): Promise<SuggestedValues[]> {
  const terms = splitSearchTerms(searchText).slice(0, maxTermCount);
  const conditions = ['true', ...terms.map(() => 'instr(searchText, ?) > 0')].join(' AND ');
  return storage.runExclusive((database) =>
    selectAll(
      database,
      suggestedValuesSchema,
      `SELECT description, hazardCode, severityId, requiredAction FROM findings
       WHERE id != ? AND rowid IN (
         SELECT findingRowId FROM (
           SELECT rowid AS findingRowId, searchText ${newestOwnedFindingsSql}
           LIMIT ${maxSearchedFindingCount}
         ) WHERE ${conditions} LIMIT ${maxMatchCount}
       ) ORDER BY createdAt DESC, sortOrder DESC`,
      [excludedFindingId, ...terms],
    ),
  );
}

/** `valuesSql` selects `value`, newest first. Returns its first distinct, non-empty values. */
async function readDistinctValues(
  storage: Storage,
  valuesSql: string,
  parameters: readonly (string | null)[] = [],
): Promise<string[]> {
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ value: z.string() }),
      `${valuesSql} LIMIT ${maxMatchCount}`,
      parameters,
    ),
  );
  const values = rows.map(({ value }) => value).filter((value) => value !== '');
  return [...new Set(values)].slice(0, maxRecentValueCount);
}

export function readRecentHazardCodes(storage: Storage): Promise<string[]> {
  return readDistinctValues(storage, `SELECT hazardCode AS value ${newestOwnedFindingsSql}`);
}

export type LocationValueColumn = 'siteArea' | 'assigneeName';

/** Areas and assignees belong to a site, so only the audits of `locationId` are read. */
export function readRecentLocationValues(
  storage: Storage,
  column: LocationValueColumn,
  locationId: string | null,
): Promise<string[]> {
  return readDistinctValues(
    storage,
    `SELECT ${column} AS value FROM findings WHERE auditId IN (
       SELECT id FROM audits WHERE locationId = ?
       ORDER BY auditDate DESC, createdAt DESC LIMIT ${maxSearchedAuditCount}
     ) ORDER BY createdAt DESC, sortOrder DESC`,
    [locationId],
  );
}
