import type { Tables } from 'tinybase/store';

import { splitIntoBatches } from '../domain/record-list';
import type { Database } from '../platform/database';
import { encodeRecord } from './row-codec';
import { runSqlTransaction } from './sql';
import { saveTables, type RowKey } from './table-persister';
import type { RecordByTable, TableName } from './tables';

export interface RecordChange extends RowKey {
  /** Null deletes the row. */
  record: RecordByTable[TableName] | null;
}

/** A TinyBase store takes about 2 KB for each cell that it sets, and sets them synchronously. */
const changesPerBatch = 25;

function encodeTables(changes: readonly RecordChange[]): Tables {
  const tables: Tables = {};
  for (const { tableName, id, record } of changes) {
    if (record === null) continue;
    const { id: _rowId, ...cells } = encodeRecord(tableName, record);
    (tables[tableName] ??= {})[id] = cells;
  }
  return tables;
}

/** Saves `changes` in one SQL transaction. Memory and blocking time are those of one batch. */
export function saveChanges(database: Database, changes: readonly RecordChange[]): Promise<void> {
  return runSqlTransaction(database, async () => {
    for (const batch of splitIntoBatches(changes, changesPerBatch)) {
      await saveTables(database, batch, encodeTables(batch));
    }
  });
}
