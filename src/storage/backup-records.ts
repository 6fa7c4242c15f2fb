import { z } from 'zod';

import type { BackupSchedule, RecordCounts } from '../domain/backup-rules';
import type { FilePath } from '../domain/file-path';
import { imagePathSchema } from '../domain/records/fields';
import type { Database, DatabaseDriver } from '../platform/database';
import { readDeviceState, readSettings } from './settings-records';
import { selectAll, selectCount, selectOne } from './sql';
import type { Storage } from './storage';
import { tableNames } from './tables';

export const backupTableNames = tableNames.filter(
  (tableName) => tableName !== 'deviceState' && tableName !== 'drafts',
);

export const imageColumns = [
  { tableName: 'photos', column: 'filePath' },
  { tableName: 'photos', column: 'annotatedPath' },
  { tableName: 'photos', column: 'thumbnailPath' },
  { tableName: 'signatures', column: 'imagePath' },
  { tableName: 'settings', column: 'companyLogoPath' },
] as const;

const imagePageSize = 1000;

const recordCountsSchema = z.object({
  auditCount: z.int(),
  lockedAuditCount: z.int(),
  photoCount: z.int(),
  locationCount: z.int(),
  contactCount: z.int(),
});

/** Opens a database file other than the app's own for the duration of `run`. */
export async function runWithDatabaseFile<T>(
  driver: DatabaseDriver,
  path: FilePath,
  run: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await driver.openDatabase(path);
  try {
    return await run(database);
  } finally {
    await database.close();
  }
}

function selectChangeCount(database: Database): Promise<number> {
  return selectCount(database, 'SELECT changeCount AS count FROM changeCounter');
}

export async function readBackupSchedule(storage: Storage): Promise<BackupSchedule> {
  const { autoBackup } = await readSettings(storage);
  const { lastBackupAt, lastBackupChangeCount } = await readDeviceState(storage);
  const changeCount = await storage.runExclusive(selectChangeCount);
  return { autoBackup, lastBackupAt, hasChanges: changeCount !== lastBackupChangeCount };
}

/** Copies the whole database, and returns the change count of the copy. */
export function writeDatabaseCopy(storage: Storage, targetPath: FilePath): Promise<number> {
  return storage.runExclusive(async (database) => {
    await database.writeSnapshot(targetPath);
    return selectChangeCount(database);
  });
}

/**
 * Deletes the device's own rows from `copy`, and writes the rest to a new file. Deleted rows stay
 * readable in the free pages of `copy`; the new file has no free pages.
 */
export async function writeBackupSnapshot(copy: Database, targetPath: FilePath): Promise<void> {
  // Deleting a draft enqueues its images, so the queue is emptied last.
  await copy.executeScript(
    'DELETE FROM deviceState; DELETE FROM drafts; DELETE FROM imageCleanupQueue;',
  );
  await copy.writeSnapshot(targetPath);
}

/** Returns each image path that a row refers to, once. Awaits `afterPage` between pages. */
export async function selectImagePaths(
  database: Database,
  afterPage: () => Promise<void>,
): Promise<FilePath[]> {
  const paths = new Set<FilePath>();
  for (const { tableName, column } of imageColumns) {
    let lastPath: string | undefined = '';
    while (lastPath !== undefined) {
      const rows: { path: FilePath }[] = await selectAll(
        database,
        z.object({ path: imagePathSchema }),
        `SELECT ${column} AS path FROM ${tableName} WHERE ${column} > ? ORDER BY ${column} LIMIT ?`,
        [lastPath, imagePageSize],
      );
      for (const { path } of rows) paths.add(path);
      lastPath = rows[imagePageSize - 1]?.path;
      await afterPage();
    }
  }
  return [...paths];
}

export function selectRecordCounts(database: Database): Promise<RecordCounts> {
  return selectOne(
    database,
    recordCountsSchema,
    `SELECT
      (SELECT count(*) FROM audits) AS auditCount,
      (SELECT count(*) FROM audits WHERE lockedByPin = 1) AS lockedAuditCount,
      (SELECT count(*) FROM photos) AS photoCount,
      (SELECT count(*) FROM locations) AS locationCount,
      (SELECT count(*) FROM contacts) AS contactCount`,
  );
}
