import { z } from 'zod';

import { recordLimits, type AuditData } from '../domain/audit-data';
import type { Database } from '../platform/database';
import { getScopedAudit, setScopedAudits } from './audit-records';
import type { RowSelection } from './load-records';
import { selectAll, selectOne } from './sql';
import type { Storage } from './storage';
import type { TableName } from './tables';
import { runWriteTransaction, createIdSelection } from './write-transaction';

export interface FindingTarget {
  auditId: string;
  findingId: string;
  deletedDraftId?: string;
}

const limitedTableNames = recordLimits.map(([tableName]) => tableName);
const auditRowCountsSchema = z.record(z.enum(limitedTableNames), z.int());
const idRowSchema = z.object({ id: z.string() });

type AuditRowCounts = z.infer<typeof auditRowCountsSchema>;

function selectAuditRowCounts(database: Database, auditId: string): Promise<AuditRowCounts> {
  const columns = limitedTableNames.map(
    (tableName) => `(SELECT count(*) FROM ${tableName} WHERE auditId = ?1) AS ${tableName}`,
  );
  return selectOne(database, auditRowCountsSchema, `SELECT ${columns.join()}`, [auditId]);
}

/** Returns the findings that a new one follows: the last in the list and the highest number. */
async function selectLastFindingIds(database: Database, auditId: string): Promise<string[]> {
  const rows = await selectAll(
    database,
    idRowSchema,
    `SELECT id FROM (SELECT id FROM findings WHERE auditId = ?1 ORDER BY sortOrder DESC LIMIT 1)
     UNION
     SELECT id FROM (SELECT id FROM findings WHERE auditId = ?1 ORDER BY findingNumber DESC LIMIT 1)`,
    [auditId],
  );
  return rows.map(({ id }) => id);
}

async function selectFindingRows(
  database: Database,
  { auditId, findingId, deletedDraftId }: FindingTarget,
): Promise<RowSelection[]> {
  async function selectIds(tableName: TableName, column: string, ids: string[]): Promise<string[]> {
    // The unary plus keeps the query planner on the index of `column`.
    const rows = await selectAll(
      database,
      idRowSchema,
      `SELECT id FROM ${tableName}
       WHERE +auditId = ? AND ${column} IN (SELECT value FROM json_each(?))`,
      [auditId, JSON.stringify(ids)],
    );
    return rows.map(({ id }) => id);
  }

  const isStored = (await selectIds('findings', 'id', [findingId])).length > 0;
  const findingIds = isStored ? [findingId] : await selectLastFindingIds(database, auditId);
  const responseIds = await selectIds('responses', 'findingId', [findingId]);
  const reviewIds = await selectIds('reviews', 'findingId', [findingId]);
  const photoIds = await selectIds('photos', 'ownerId', [findingId, ...responseIds, ...reviewIds]);
  return [
    createIdSelection('audits', auditId),
    { tableName: 'findings', column: 'id', ids: findingIds },
    { tableName: 'responses', column: 'id', ids: responseIds },
    { tableName: 'reviews', column: 'id', ids: reviewIds },
    { tableName: 'photos', column: 'id', ids: photoIds },
    ...(deletedDraftId ? [createIdSelection('drafts', deletedDraftId)] : []),
  ];
}

/**
 * Like `writeAudits`, but loads only the audit's own row and the finding with its responses,
 * reviews and photos; for a new finding, the findings that it follows. Returns false, and changes
 * nothing, if the audit is missing, or if the result changes its status or exceeds a limit. Those
 * cases involve the other findings.
 */
export function writeFinding(
  storage: Storage,
  target: FindingTarget,
  applyChange: (storedAudits: AuditData[]) => AuditData[],
): Promise<boolean> {
  let storedCounts: AuditRowCounts;
  async function resolveSelections(database: Database): Promise<RowSelection[]> {
    storedCounts = await selectAuditRowCounts(database, target.auditId);
    return selectFindingRows(database, target);
  }

  return runWriteTransaction(storage, resolveSelections, (scope) => {
    const stored = getScopedAudit(scope, target.auditId);
    const [data] = stored ? applyChange([stored]) : [];
    if (!stored || !data) return false;
    const exceedsLimit = recordLimits.some(
      ([name, maxCount]) => storedCounts[name] + data[name].length - stored[name].length > maxCount,
    );
    if (exceedsLimit || data.audit.status !== stored.audit.status) return false;
    setScopedAudits(scope, [data]);
    scope.setRecords('drafts', []);
    return true;
  });
}
