import { z } from 'zod';

import type { Database, SqlValue } from '../platform/database';

export interface Page {
  limit: number;
  offset: number;
}

export const sqlBooleanSchema = z.int().transform((value) => value !== 0);

export async function selectAll<T>(
  database: Database,
  rowSchema: z.ZodType<T>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<T[]> {
  const rows = await database.query(sql, parameters);
  return rows.map((row) => rowSchema.parse(row));
}

/** Rejects if `sql` returns no row. */
export async function selectOne<T>(
  database: Database,
  rowSchema: z.ZodType<T>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<T> {
  const [row] = await database.query(sql, parameters);
  return rowSchema.parse(row);
}

/** `sql` selects one column named `count`. */
export async function selectCount(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const { count } = await selectOne(database, z.object({ count: z.int() }), sql, parameters);
  return count;
}

export async function runSqlTransaction<T>(database: Database, run: () => Promise<T>): Promise<T> {
  await database.query('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await database.query('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and a second ROLLBACK would mask the error.
    if (database.isInTransaction()) await database.query('ROLLBACK');
    throw error;
  }
}
