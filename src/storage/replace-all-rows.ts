import type { FilePath } from '../domain/file-path';
import type { Database } from '../platform/database';
import { backupTableNames, imageColumns } from './backup-records';
import { unlockAuditsSql } from './pin-records';
import { runSqlTransaction } from './sql';
import type { Storage } from './storage';
import { tableNames } from './tables';
import { selectColumns } from './validate-snapshot';

export interface ImageRename {
  snapshotPath: FilePath;
  storedPath: FilePath;
}

async function copySnapshotRows(
  database: Database,
  imageRenames: readonly ImageRename[],
): Promise<void> {
  // Every deletion precedes every insertion, so that no delete trigger sees a restored row. The
  // triggers enqueue the old images for cleanup, and the foreign keys are checked at COMMIT.
  for (const tableName of ['drafts', ...backupTableNames]) {
    await database.query(`DELETE FROM main.${tableName}`);
  }
  for (const tableName of backupTableNames) {
    const columns = (await selectColumns(database, tableName)).map(({ name }) => name).join(', ');
    // The timeline lists its entries by rowid.
    await database.query(
      `INSERT INTO main.${tableName} (${columns})
       SELECT ${columns} FROM snapshot.${tableName} ORDER BY rowid`,
    );
  }
  for (const { snapshotPath, storedPath } of imageRenames) {
    for (const { tableName, column } of imageColumns) {
      await database.query(`UPDATE main.${tableName} SET ${column} = ? WHERE ${column} = ?`, [
        storedPath,
        snapshotPath,
      ]);
    }
  }
  await database.query(`${unlockAuditsSql} AND (SELECT pinHash FROM main.deviceState) IS NULL`);
}

/**
 * Replaces everything but `deviceState` with the rows of a validated snapshot, in one transaction.
 * Without a PIN on this device, the restored audits are unlocked. Rejects only if nothing changed.
 */
export async function replaceAllRows(
  storage: Storage,
  snapshotPath: FilePath,
  imageRenames: readonly ImageRename[],
): Promise<void> {
  await storage.runExclusive(async (database) => {
    await database.attachDatabase(snapshotPath, 'snapshot');
    try {
      await runSqlTransaction(database, () => copySnapshotRows(database, imageRenames));
    } finally {
      // A rejection after COMMIT would make the caller delete the restored images.
      await database
        .query('DETACH DATABASE snapshot')
        .catch((error: unknown) => console.warn(`Detaching ${snapshotPath} failed`, error));
    }
  });
  storage.notifyCommit(tableNames);
}
