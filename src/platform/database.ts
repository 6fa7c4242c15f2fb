import type { FilePath } from '../domain/file-path';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. Concurrent calls are unordered, so the caller serializes them. */
export interface Database {
  /** Runs one statement. `parameters` bind by position to `?`, `?1` or `$1` placeholders. */
  query(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  isInTransaction(): boolean;
  /** Writes a consistent copy to a new file. Must not be called inside a transaction. */
  writeSnapshot(targetPath: FilePath): Promise<void>;
  /** Attaches a closed database file for reading. `DETACH DATABASE` releases it. */
  attachDatabase(path: FilePath, schemaName: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Creates the file if it is missing. The parent directory must exist. */
  openDatabase(path: FilePath): Promise<Database>;
}
