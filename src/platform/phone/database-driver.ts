import { openDatabaseAsync } from 'expo-sqlite';

import { type FilePath, getFileName } from '../../domain/file-path';
import type { Database, DatabaseDriver, SqlRow } from '../database';
import { getParentUri, resolveAbsolutePath, resolveFileUri } from './file-uri';

const busyTimeoutMs = 5000;

async function openDatabase(path: FilePath): Promise<Database> {
  // Both native modules parse the joined directory and name as a URI. The default connection cache
  // would share one connection, and its open transaction, between callers.
  const connection = await openDatabaseAsync(
    encodeURIComponent(getFileName(path)),
    { useNewConnection: true },
    getParentUri(resolveFileUri(path)),
  );
  // A recreated Android activity opens a second connection while the first can still be writing.
  await connection.execAsync(`PRAGMA busy_timeout = ${busyTimeoutMs}`);

  return {
    // An array binds by parameter index, whatever the placeholder style.
    query: (sql, parameters = []) => connection.getAllAsync<SqlRow>(sql, [...parameters]),
    executeScript: (sql) => connection.execAsync(sql),
    isInTransaction: () => connection.isInTransactionSync(),
    async writeSnapshot(targetPath) {
      await connection.runAsync('VACUUM INTO ?', [resolveAbsolutePath(targetPath)]);
    },
    async attachDatabase(attachedPath, schemaName) {
      await connection.runAsync('ATTACH DATABASE ? AS ?', [
        resolveAbsolutePath(attachedPath),
        schemaName,
      ]);
    },
    close: () => connection.closeAsync(),
  };
}

export const databaseDriver: DatabaseDriver = { openDatabase };
