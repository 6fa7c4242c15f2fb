import type { SqlJsStatic } from 'sql.js';

import { createSqlJsDatabaseDriver } from '../../dev/stand-ins/sql-js-database';
import type { FilePath } from '../../src/domain/file-path';
import type { Database, DatabaseDriver } from '../../src/platform/database';
import type { FileSystem } from '../../src/platform/file-system';
import { createDiskFullError, type FakeFileSystem } from '../fakes/fake-file-system';
import type { AppProcess } from './app-process';
import type { FaultInjector, OperationKind } from './fault-injector';

const writeStatementPattern = /(^|;)\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM)\b/i;
const cleanupStatementPattern = /^\s*(ROLLBACK|DETACH)\b/i;

function classifyStatement(sql: string): OperationKind {
  if (cleanupStatementPattern.test(sql)) return 'cleanup';
  return writeStatementPattern.test(sql) ? 'write' : 'other';
}

interface ProcessStorageOptions {
  appProcess: AppProcess;
  faults: FaultInjector;
  fileSystem: FakeFileSystem;
  sqlJs: SqlJsStatic;
}

/** Gives one process its view of the files and databases, subject to faults and termination. */
export function createProcessStorage(options: ProcessStorageOptions) {
  const { appProcess, faults, fileSystem: files, sqlJs } = options;
  const sqlJsDriver = createSqlJsDatabaseDriver(sqlJs, files);
  const openConnections = new Set<Database>();

  function countOperation<Args extends unknown[], Result>(
    kind: OperationKind,
    name: string,
    operation: (...args: Args) => Promise<Result>,
  ) {
    return appProcess.guard(async (...args: Args) => {
      faults.checkOperation(appProcess, kind, `${name} ${JSON.stringify(args[0])}`);
      return operation(...args);
    });
  }

  function countStatement<Args extends unknown[], Result>(
    runStatement: (sql: string, ...args: Args) => Promise<Result>,
  ) {
    return appProcess.guard(async (sql: string, ...args: Args) => {
      const kind = classifyStatement(sql);
      faults.checkOperation(appProcess, kind, sql);
      if (kind === 'write' && (await files.getFreeBytes()) <= 0) throw createDiskFullError();
      return runStatement(sql, ...args);
    });
  }

  // sql.js writes the whole file on close, where SQLite on a phone needs no further space.
  async function closeConnection(connection: Database) {
    openConnections.delete(connection);
    if (connection.isInTransaction()) await connection.query('ROLLBACK');
    await files.runUnmetered(() => connection.close());
  }

  const fileSystem: FileSystem = {
    listDirectory: appProcess.guard(files.listDirectory.bind(files)),
    getFileSize: appProcess.guard(files.getFileSize.bind(files)),
    getDirectorySize: appProcess.guard(files.getDirectorySize.bind(files)),
    getFreeBytes: appProcess.guard(files.getFreeBytes.bind(files)),
    readBytes: appProcess.guard(files.readBytes.bind(files)),
    readBase64: appProcess.guard(files.readBase64.bind(files)),
    createDirectory: countOperation('other', 'createDirectory', files.createDirectory.bind(files)),
    appendBytes: countOperation('write', 'appendBytes', files.appendBytes.bind(files)),
    writeBase64: countOperation('write', 'writeBase64', files.writeBase64.bind(files)),
    copyFile: countOperation('write', 'copyFile', files.copyFile.bind(files)),
    moveFile: countOperation('other', 'moveFile', files.moveFile.bind(files)),
    deleteEntry: countOperation('cleanup', 'deleteEntry', files.deleteEntry.bind(files)),
    getImageUri: files.getImageUri.bind(files),
  };

  const databaseDriver: DatabaseDriver = {
    openDatabase: appProcess.guard(async (path: FilePath) => {
      const connection = await files.runUnmetered(() => sqlJsDriver.openDatabase(path));
      openConnections.add(connection);
      return {
        query: countStatement(connection.query),
        executeScript: countStatement(connection.executeScript),
        isInTransaction: () => !appProcess.isTerminated && connection.isInTransaction(),
        writeSnapshot: countOperation('write', 'writeSnapshot', connection.writeSnapshot),
        attachDatabase: countOperation('other', 'attachDatabase', connection.attachDatabase),
        close: appProcess.guard(() => closeConnection(connection)),
      };
    }),
  };

  return {
    fileSystem,
    databaseDriver,
    /** Creates a file on behalf of a native module, such as the printer or the image encoder. */
    writeFile: countOperation('write', 'writeFile', async (path: FilePath, bytes: Uint8Array) =>
      files.writeFile(path, bytes),
    ),
    /** Closing discards an open transaction and leaves the committed data in the file. */
    async closeDatabases() {
      for (const connection of openConnections) await closeConnection(connection);
    },
  };
}

export type ProcessStorage = ReturnType<typeof createProcessStorage>;
