import { indexById } from '../domain/record-list';
import type { Database } from '../platform/database';
import { loadRecords, type RecordsByTable, type RowSelection } from './load-records';
import { saveChanges, type RecordChange } from './save-changes';
import type { Storage } from './storage';
import type { RecordByTable, TableName } from './tables';

/** The records that a write loaded, and the means to replace them. */
export interface WriteScope {
  getRecords<Name extends TableName>(tableName: Name): RecordByTable[Name][];
  /** Loaded records that `records` omits are deleted. */
  setRecords<Name extends TableName>(
    tableName: Name,
    records: readonly RecordByTable[Name][],
  ): void;
}

/** Runs in the write's `runExclusive` call, so no other write can make its result stale. */
export type SelectionResolver = (database: Database) => Promise<RowSelection[]>;

function diffRecords<Name extends TableName>(
  tableName: Name,
  loadedRecords: readonly RecordByTable[Name][],
  records: readonly RecordByTable[Name][],
): RecordChange[] {
  const deletedRecordsById = indexById(loadedRecords);
  const changes: RecordChange[] = [];
  for (const record of records) {
    const { id } = record;
    if (deletedRecordsById.get(id) !== record) changes.push({ tableName, id, record });
    deletedRecordsById.delete(id);
  }
  for (const id of deletedRecordsById.keys()) changes.push({ tableName, id, record: null });
  return changes;
}

function createWriteScope(
  recordsByTable: RecordsByTable,
  changesByTable: Map<TableName, RecordChange[]>,
): WriteScope {
  function getRecords<Name extends TableName>(tableName: Name): RecordByTable[Name][] {
    const recordsOfTable: RecordsByTable<Name> = recordsByTable;
    return recordsOfTable[tableName] ?? [];
  }

  return {
    getRecords,
    setRecords(tableName, records) {
      changesByTable.set(tableName, diffRecords(tableName, getRecords(tableName), records));
    },
  };
}

/**
 * Loads `selections`, calls `applyChange`, and saves the changed records in one SQL transaction.
 * Records are compared by identity, so `applyChange` must not mutate them. Nothing is kept in
 * memory afterwards, so a failure leaves nothing to revert.
 */
export async function runWriteTransaction<T>(
  storage: Storage,
  selections: readonly RowSelection[] | SelectionResolver,
  applyChange: (scope: WriteScope) => T,
): Promise<T> {
  const { result, changes } = await storage.runExclusive(async (database) => {
    const changesByTable = new Map<TableName, RecordChange[]>();
    const recordsByTable = await loadRecords(
      database,
      typeof selections === 'function' ? await selections(database) : selections,
    );
    const result = applyChange(createWriteScope(recordsByTable, changesByTable));
    const changes = [...changesByTable.values()].flat();
    if (changes.length > 0) await saveChanges(database, changes);
    return { result, changes };
  });
  if (changes.length > 0) {
    storage.notifyCommit([...new Set(changes.map(({ tableName }) => tableName))]);
  }
  return result;
}

export function createIdSelection(tableName: TableName, id: string): RowSelection {
  return { tableName, column: 'id', ids: [id] };
}
