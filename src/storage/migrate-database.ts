import { z } from 'zod';

import { UserFacingError } from '../domain/errors';
import type { Database } from '../platform/database';
import { initialSchemaSql } from './migrations/0001-initial-schema/migration';
import { runSqlTransaction, selectOne } from './sql';

/** Append only: a released migration never changes. */
const migrations: readonly string[] = [initialSchemaSql];

export const schemaVersion = migrations.length;

class NewerDatabaseError extends UserFacingError {
  constructor() {
    super(
      'Update the app to continue',
      'This data was saved by a newer version of the app. It has not been changed.',
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Rejects, without writing, if the database is newer than this app. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const rowSchema = z.object({ user_version: z.int() });
  const { user_version: version } = await selectOne(database, rowSchema, 'PRAGMA user_version');
  if (version > schemaVersion) throw new NewerDatabaseError();
  return version;
}

export async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion === schemaVersion) return;
  await runSqlTransaction(database, async () => {
    for (const sql of migrations.slice(storedVersion)) await database.executeScript(sql);
    await database.executeScript(`PRAGMA user_version = ${schemaVersion}`);
  });
}
