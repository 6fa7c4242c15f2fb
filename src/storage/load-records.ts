import { z } from 'zod';

import { splitIntoBatches } from '../domain/record-list';
import type { Database, SqlRow } from '../platform/database';
import { decodeRow } from './row-codec';
import { selectAll } from './sql';
import { loadTables, type RowKey } from './table-persister';
import { tableNames, type RecordByTable, type TableName } from './tables';

/** The rows of one table in which `column` has one of `ids`. Without `column`, all rows. */
export interface RowSelection {
  tableName: TableName;
  column?: 'id' | 'auditId';
  ids?: readonly string[];
}

export type RecordsByTable<Names extends TableName = TableName> = {
  [Name in Names]?: RecordByTable[Name][];
};

/** A usual audit is one batch. TinyBase and zod process a batch synchronously. */
const rowsPerBatch = 200;

const rowKeySchema = z.object({ tableName: z.enum(tableNames), id: z.string() });

/** Returns the keys of each table in the order in which their rows were inserted. */
function selectRowKeys(database: Database, selections: readonly RowSelection[]): Promise<RowKey[]> {
  const selects = selections.map(
    ({ tableName, column }) =>
      `SELECT '${tableName}' AS tableName, id, rowid AS position FROM ${tableName}
       ${column ? `WHERE ${column} IN (SELECT value FROM json_each(?))` : ''}`,
  );
  return selectAll(
    database,
    rowKeySchema,
    `${selects.join(' UNION ALL ')} ORDER BY tableName, position`,
    selections.flatMap(({ column, ids = [] }) => (column ? JSON.stringify(ids) : [])),
  );
}

function appendRecord<Name extends TableName>(
  recordsByTable: RecordsByTable<Name>,
  tableName: Name,
  row: SqlRow,
): void {
  const records: RecordByTable[Name][] = recordsByTable[tableName] ?? [];
  records.push(decodeRow(tableName, row));
  recordsByTable[tableName] = records;
}

/** Loads `selections` in batches, so that a long audit does not block the UI. */
export async function loadRecords(
  database: Database,
  selections: readonly RowSelection[],
): Promise<RecordsByTable> {
  const recordsByTable: RecordsByTable = {};
  for (const batch of splitIntoBatches(await selectRowKeys(database, selections), rowsPerBatch)) {
    const tables = await loadTables(database, batch);
    for (const { tableName, id } of batch) {
      appendRecord(recordsByTable, tableName, { ...tables[tableName]?.[id], id });
    }
  }
  return recordsByTable;
}
