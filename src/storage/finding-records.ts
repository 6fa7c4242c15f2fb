import { z } from 'zod';

import type { AuditData } from '../domain/audit-data';
import { maxChildRecordsPerAudit } from '../domain/limits';
import type { Database } from '../platform/database';
import { getScopedAudit, setScopedAudits } from './audit-records';
import { selectAll, selectOne } from './sql';
import type { Storage } from './storage';
import type { RowSelection } from './table-persister';
import type { TableName } from './tables';
import { runWriteTransaction, createIdSelection } from './write-transaction';

export interface FindingTarget {
  auditId: string;
  findingId: string;
  deletedDraftId?: string;
}

const childTableNames = ['responses', 'reviews', 'photos'] as const;
const childCountsSchema = z.object({ responses: z.int(), reviews: z.int(), photos: z.int() });

type ChildCounts = z.infer<typeof childCountsSchema>;

function selectChildCounts(database: Database, auditId: string): Promise<ChildCounts> {
  const columns = childTableNames.map(
    (tableName) => `(SELECT count(*) FROM ${tableName} WHERE auditId = ?1) AS ${tableName}`,
  );
  return selectOne(database, childCountsSchema, `SELECT ${columns.join()}`, [auditId]);
}

async function selectFindingRows(
  database: Database,
  { auditId, findingId, deletedDraftId }: FindingTarget,
): Promise<RowSelection[]> {
  async function selectIds(tableName: TableName, column: string, ids: string[]): Promise<string[]> {
    // The unary plus keeps the query planner on the index of `column`.
    const rows = await selectAll(
      database,
      z.object({ id: z.string() }),
      `SELECT id FROM ${tableName}
       WHERE +auditId = ? AND ${column} IN (SELECT value FROM json_each(?))`,
      [auditId, JSON.stringify(ids)],
    );
    return rows.map(({ id }) => id);
  }

  const isStored = (await selectIds('findings', 'id', [findingId])).length > 0;
  const responseIds = await selectIds('responses', 'findingId', [findingId]);
  const reviewIds = await selectIds('reviews', 'findingId', [findingId]);
  const photoIds = await selectIds('photos', 'ownerId', [findingId, ...responseIds, ...reviewIds]);
  return [
    createIdSelection('audits', auditId),
    // A new finding is numbered and counted with all the others.
    isStored
      ? createIdSelection('findings', findingId)
      : { tableName: 'findings', column: 'auditId', ids: [auditId] },
    { tableName: 'responses', column: 'id', ids: responseIds },
    { tableName: 'reviews', column: 'id', ids: reviewIds },
    { tableName: 'photos', column: 'id', ids: photoIds },
    ...(deletedDraftId ? [createIdSelection('drafts', deletedDraftId)] : []),
  ];
}

/**
 * Like `writeAudits`, but loads only the audit's own row and the finding with its responses,
 * reviews and photos. Returns false, and changes nothing, if the audit is missing, or if the result
 * changes its status or exceeds a limit. Those cases involve the other findings.
 */
export function writeFinding(
  storage: Storage,
  target: FindingTarget,
  applyChange: (storedAudits: AuditData[]) => AuditData[],
): Promise<boolean> {
  let storedCounts: ChildCounts;
  async function resolveSelections(database: Database): Promise<RowSelection[]> {
    storedCounts = await selectChildCounts(database, target.auditId);
    return selectFindingRows(database, target);
  }

  return runWriteTransaction(storage, resolveSelections, (scope) => {
    const stored = getScopedAudit(scope, target.auditId);
    const [data] = stored ? applyChange([stored]) : [];
    if (!stored || !data) return false;
    const exceedsLimit = childTableNames.some(
      (name) =>
        storedCounts[name] + data[name].length - stored[name].length > maxChildRecordsPerAudit,
    );
    if (exceedsLimit || data.audit.status !== stored.audit.status) return false;
    setScopedAudits(scope, [data]);
    scope.setRecords('drafts', []);
    return true;
  });
}
