import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlRow, SqlValue } from '../platform/database';

const transactionStatements = ['BEGIN', 'END', 'ROLLBACK'];

const schemaRowsByDatabase = new WeakMap<Database, Map<string, SqlRow[]>>();

/**
 * Each persister reads its tables' columns first, which takes a third of a save. The columns change
 * only in a migration, before the first persister exists, so that statement's rows are cached.
 */
async function runStatement(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlRow[]> {
  if (!sql.includes('pragma_table_info')) return database.query(sql, parameters);
  const rowsByTableNames = schemaRowsByDatabase.get(database) ?? new Map<string, SqlRow[]>();
  const tableNames = parameters.join();
  const rows = rowsByTableNames.get(tableNames) ?? (await database.query(sql, parameters));
  schemaRowsByDatabase.set(database, rowsByTableNames.set(tableNames, rows));
  return rows;
}

/**
 * The persister issues its statements concurrently, so after one failure the others could commit
 * on their own. Chaining them makes every later statement reject. Its transaction statements only
 * wait for the chain, because the caller's transaction can span several persisters.
 */
export function createPersisterConnection(database: Database): SQLiteDatabase {
  let previousStatement: Promise<unknown> = Promise.resolve();
  async function getAllAsync(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
    if (transactionStatements.includes(sql)) {
      await Promise.allSettled([previousStatement]);
      return [];
    }
    const statement = previousStatement.then(() => runStatement(database, sql, parameters));
    previousStatement = statement;
    return statement;
  }
  // Without auto-load, getAllAsync is the only method of SQLiteDatabase that the persister calls.
  return { getAllAsync } as SQLiteDatabase;
}
