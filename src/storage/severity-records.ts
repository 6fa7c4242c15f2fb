import { z } from 'zod';

import { clearDraftReferences } from '../domain/draft-references';
import type { Severity } from '../domain/records/severity';
import { selectAll } from './sql';
import type { Storage } from './storage';
import { runWriteTransaction } from './write-transaction';

/** Maps each severity's id to the number of findings that have it, withdrawn ones included. */
export async function readSeverityUsage(storage: Storage): Promise<Map<string, number>> {
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ id: z.string(), findingCount: z.int() }),
      `SELECT id, (SELECT count(*) FROM findings WHERE severityId = severities.id) AS findingCount
       FROM severities`,
    ),
  );
  return new Map(rows.map(({ id, findingCount }) => [id, findingCount]));
}

/** Passes the severities by rank. Clears the drafts' references to `deletedId` with the change. */
export function writeSeverityChange(
  storage: Storage,
  applyChange: (severities: readonly Severity[]) => Severity[],
  deletedId?: string,
): Promise<void> {
  return runWriteTransaction(
    storage,
    [{ tableName: 'severities' }, { tableName: 'drafts' }],
    (scope) => {
      const severities = [...scope.getRecords('severities')];
      severities.sort((first, second) => first.rank - second.rank);
      scope.setRecords('severities', applyChange(severities));
      if (deletedId) {
        scope.setRecords('drafts', clearDraftReferences(scope.getRecords('drafts'), deletedId));
      }
    },
  );
}
