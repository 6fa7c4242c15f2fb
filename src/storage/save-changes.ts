import type { Table, Tables } from 'tinybase/store';

import { groupRecords, splitIntoBatches } from '../domain/record-list';
import type { Database } from '../platform/database';
import { encodeRecord } from './row-codec';
import { runSqlTransaction } from './sql';
import { saveTables, type RowSelection } from './table-persister';
import type { RecordByTable, TableName } from './tables';

export interface RecordChange {
  tableName: TableName;
  id: string;
  /** Null deletes the row. */
  record: RecordByTable[TableName] | null;
}

/** A TinyBase store takes about 2 KB for each cell that it sets, and sets them synchronously. */
const changesPerBatch = 25;

function encodeTable(changes: readonly RecordChange[]): Table {
  const table: Table = {};
  for (const { tableName, id, record } of changes) {
    if (record === null) continue;
    const { id: _rowId, ...cells } = encodeRecord(tableName, record);
    table[id] = cells;
  }
  return table;
}

function saveBatch(database: Database, changes: readonly RecordChange[]): Promise<void> {
  const selections: RowSelection[] = [];
  const tables: Tables = {};
  for (const [tableName, tableChanges] of groupRecords(changes, (change) => change.tableName)) {
    selections.push({ tableName, column: 'id', ids: tableChanges.map(({ id }) => id) });
    if (tableChanges.some(({ record }) => record)) tables[tableName] = encodeTable(tableChanges);
  }
  return saveTables(database, selections, tables);
}

/** Saves `changes` in one SQL transaction. Memory and blocking time are those of one batch. */
export function saveChanges(database: Database, changes: readonly RecordChange[]): Promise<void> {
  return runSqlTransaction(database, async () => {
    for (const batch of splitIntoBatches(changes, changesPerBatch)) {
      await saveBatch(database, batch);
    }
  });
}
