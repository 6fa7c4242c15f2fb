import { selectCount } from './sql';
import type { Storage } from './storage';

const exchangedTableNames = ['findings', 'responses', 'reviews', 'photos', 'signatures'];

// The unary plus keeps the query planner on each table's primary key.
const countForeignIdsSql = `SELECT COUNT(*) AS count FROM json_each(?2) AS ids WHERE ${exchangedTableNames
  .map((name) => `EXISTS (SELECT 1 FROM ${name} WHERE id = ids.value AND +auditId != ?1)`)
  .join(' OR ')}`;

/** True if one of `recordIds` is the id of a record of an audit other than `auditId`. */
export async function hasForeignRecordId(
  storage: Storage,
  auditId: string,
  recordIds: readonly string[],
): Promise<boolean> {
  const foreignIdCount = await storage.runExclusive((database) =>
    selectCount(database, countForeignIdsSql, [auditId, JSON.stringify(recordIds)]),
  );
  return foreignIdCount > 0;
}
