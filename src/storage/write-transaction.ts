import type { Table, Tables } from 'tinybase/store';

import { indexById } from '../domain/record-list';
import type { Database } from '../platform/database';
import { decodeRow, encodeRecord } from './row-codec';
import type { Storage } from './storage';
import { loadTables, saveTables, type RowSelection } from './table-persister';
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

interface TableChange {
  upsertedRows: Table;
  changedIds: string[];
}

function diffRecords<Name extends TableName>(
  tableName: Name,
  loadedRecords: readonly RecordByTable[Name][],
  records: readonly RecordByTable[Name][],
): TableChange {
  const deletedRecordsById = indexById(loadedRecords);
  const upsertedRows: Table = {};
  for (const record of records) {
    if (deletedRecordsById.get(record.id) !== record) {
      const { id: _rowId, ...cells } = encodeRecord(tableName, record);
      upsertedRows[record.id] = cells;
    }
    deletedRecordsById.delete(record.id);
  }
  return { upsertedRows, changedIds: [...Object.keys(upsertedRows), ...deletedRecordsById.keys()] };
}

function createWriteScope(loadedTables: Tables, changes: Map<TableName, TableChange>): WriteScope {
  const recordsByTable: { [Name in TableName]?: RecordByTable[Name][] } = {};

  function getRecords<Name extends TableName>(tableName: Name): RecordByTable[Name][] {
    const cache: { [Key in Name]?: RecordByTable[Key][] } = recordsByTable;
    const records =
      cache[tableName] ??
      Object.entries(loadedTables[tableName] ?? {}).map(([id, cells]) =>
        decodeRow(tableName, { ...cells, id }),
      );
    cache[tableName] = records;
    return records;
  }

  return {
    getRecords,
    setRecords(tableName, records) {
      changes.set(tableName, diffRecords(tableName, getRecords(tableName), records));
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
  const savedSelections: RowSelection[] = [];
  const result = await storage.runExclusive(async (database) => {
    const changes = new Map<TableName, TableChange>();
    const loadedTables = await loadTables(
      database,
      typeof selections === 'function' ? await selections(database) : selections,
    );
    const value = applyChange(createWriteScope(loadedTables, changes));
    const tables: Tables = {};
    for (const [tableName, { upsertedRows, changedIds }] of changes) {
      if (changedIds.length > 0) savedSelections.push({ tableName, column: 'id', ids: changedIds });
      if (Object.keys(upsertedRows).length > 0) tables[tableName] = upsertedRows;
    }
    if (savedSelections.length > 0) await saveTables(database, savedSelections, tables);
    return value;
  });
  if (savedSelections.length > 0) {
    storage.notifyCommit(savedSelections.map(({ tableName }) => tableName));
  }
  return result;
}

export function createIdSelection(tableName: TableName, id: string): RowSelection {
  return { tableName, column: 'id', ids: [id] };
}
