import { Mutex } from 'async-mutex';

import type { FilePath } from '../domain/file-path';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import { migrateDatabase, readSchemaVersion } from './migrate-database';
import type { TableName } from './tables';

type CommitListener = (changedTableNames: readonly TableName[]) => void;

export interface Storage {
  /** Runs `operation` after every earlier one. Nested calls deadlock. */
  runExclusive<T>(operation: (database: Database) => Promise<T>): Promise<T>;
  /** Returns the unsubscribe function. */
  subscribeToCommits(listener: CommitListener): () => void;
  notifyCommit: CommitListener;
  close(): Promise<void>;
}

const databaseDirectoryPath: FilePath = 'documents/database';
export const databasePath: FilePath = `${databaseDirectoryPath}/audits.sqlite`;

const maxPageCacheKiB = 16_000;

function createStorage(database: Database): Storage {
  const queue = new Mutex();
  const listeners = new Set<CommitListener>();
  return {
    runExclusive: (operation) => queue.runExclusive(() => operation(database)),
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyCommit: (changedTableNames) => listeners.forEach((notify) => notify(changedTableNames)),
    close: () => queue.runExclusive(() => database.close()),
  };
}

/** Leaves the file unchanged if it is unreadable or newer than this app. */
export async function openStorage(
  platform: Pick<Platform, 'databaseDriver' | 'fileSystem'>,
): Promise<Storage> {
  await platform.fileSystem.createDirectory(databaseDirectoryPath);
  const database = await platform.databaseDriver.openDatabase(databasePath);
  try {
    // Setting journal_mode writes to the file, so the version is checked first.
    await readSchemaVersion(database);
    await database.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
    );
    // The default page cache of 2 MB is smaller than the indexes that Insights and restore use.
    await database.executeScript(`PRAGMA cache_size = -${maxPageCacheKiB}`);
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return createStorage(database);
}
