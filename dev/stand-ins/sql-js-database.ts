import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { FilePath } from '../../src/domain/file-path';
import type { Database, DatabaseDriver, SqlRow, SqlValue } from '../../src/platform/database';
import type { FileSystem } from '../../src/platform/file-system';
import { readFile, requireMissingFile } from './read-file';

export interface SqlJsDriverOptions {
  /** Writes the file after each commit as well as on `close`. The cost grows with its size. */
  persistAfterCommit?: boolean;
}

function selectRows(connection: SqlJsDatabase, sql: string, values: readonly SqlValue[]): SqlRow[] {
  const statement = connection.prepare(sql);
  try {
    statement.bind([...values]);
    const rows: SqlRow[] = [];
    // getAsObject would decode the column names again for each row.
    let columnNames: string[] | undefined;
    while (statement.step()) {
      columnNames ??= statement.getColumnNames();
      const cells = statement.get();
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, cells[index] ?? null])));
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not export `sqlite3_get_autocommit`, so this probes with a nested BEGIN. */
function hasOpenTransaction(connection: SqlJsDatabase): boolean {
  try {
    connection.run('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    if (String(error).includes('within a transaction')) return true;
    throw error;
  }
}

/** Returns the path of the connection's file in the in-memory file system of sql.js. */
function getInternalPath(connection: SqlJsDatabase): string {
  return String(selectRows(connection, 'PRAGMA database_list', [])[0]?.file);
}

/** Returns a value that differs after any change of rows, schema or `user_version`. */
function getRevision(connection: SqlJsDatabase): string {
  const sql = 'SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version';
  return JSON.stringify(selectRows(connection, sql, []));
}

/** `connection.export()` would reopen the connection, which resets pragmas and attachments. */
function createSnapshot(sqlJs: SqlJsStatic, connection: SqlJsDatabase): Uint8Array {
  const snapshot = new sqlJs.Database();
  try {
    connection.run('VACUUM INTO ?', [getInternalPath(snapshot)]);
    return snapshot.export();
  } finally {
    snapshot.close();
  }
}

/** Runs on every close, where comparing byte by byte would take longer than SQLite's own work. */
function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  if (left.length !== right.length) return false;
  const leftView = new DataView(left.buffer, left.byteOffset);
  const rightView = new DataView(right.buffer, right.byteOffset);
  const wordByteCount = left.length - (left.length % 4);
  for (let offset = 0; offset < wordByteCount; offset += 4) {
    if (leftView.getInt32(offset) !== rightView.getInt32(offset)) return false;
  }
  return left.subarray(wordByteCount).every((byte, index) => byte === right[wordByteCount + index]);
}

async function openDatabase(
  sqlJs: SqlJsStatic,
  fileSystem: FileSystem,
  options: SqlJsDriverOptions,
  path: FilePath,
): Promise<Database> {
  if ((await fileSystem.getFileSize(path)) === null) {
    await fileSystem.appendBytes(path, new Uint8Array());
  }
  let storedBytes = await readFile(fileSystem, path);
  // sql.js takes ownership of the array and writes to it, so it receives a copy.
  const connection = new sqlJs.Database(new Uint8Array(storedBytes));
  const attachments: SqlJsDatabase[] = [];
  let storedRevision: string;
  try {
    storedRevision = getRevision(connection);
  } catch (error) {
    connection.close();
    throw error;
  }

  async function replaceFile(bytes: Uint8Array): Promise<void> {
    const temporaryPath: FilePath = `${path}-replacement`;
    await fileSystem.deleteEntry(temporaryPath);
    await fileSystem.appendBytes(temporaryPath, bytes);
    await fileSystem.deleteEntry(path);
    await fileSystem.moveFile(temporaryPath, path);
    storedBytes = bytes;
  }

  async function persistCommit(): Promise<void> {
    if (!options.persistAfterCommit || hasOpenTransaction(connection)) return;
    const revision = getRevision(connection);
    if (revision === storedRevision) return;
    await replaceFile(createSnapshot(sqlJs, connection));
    storedRevision = revision;
  }

  return {
    async query(sql, parameters = []) {
      const rows = selectRows(connection, sql, parameters);
      await persistCommit();
      return rows;
    },
    async executeScript(sql) {
      connection.run(sql);
      await persistCommit();
    },
    isInTransaction: () => hasOpenTransaction(connection),
    async writeSnapshot(targetPath) {
      await requireMissingFile(fileSystem, targetPath);
      await fileSystem.appendBytes(targetPath, createSnapshot(sqlJs, connection));
    },
    async attachDatabase(attachedPath, schemaName) {
      const attachment = new sqlJs.Database(
        new Uint8Array(await readFile(fileSystem, attachedPath)),
      );
      attachments.push(attachment);
      connection.run('ATTACH DATABASE ? AS ?', [getInternalPath(attachment), schemaName]);
    },
    async close() {
      const bytes = connection.export();
      connection.close();
      attachments.forEach((attachment) => attachment.close());
      if (!areBytesEqual(bytes, storedBytes)) await replaceFile(bytes);
    },
  };
}

/** Real SQLite in memory: a database is read from `fileSystem` on open and written on close. */
export function createSqlJsDatabaseDriver(
  sqlJs: SqlJsStatic,
  fileSystem: FileSystem,
  options: SqlJsDriverOptions = {},
): DatabaseDriver {
  return { openDatabase: (path) => openDatabase(sqlJs, fileSystem, options, path) };
}
