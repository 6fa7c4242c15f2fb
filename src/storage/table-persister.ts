import type { DpcTabular } from 'tinybase/persisters';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import { createStore, type Store, type Tables } from 'tinybase/store';

import { groupRecords } from '../domain/record-list';
import type { Database } from '../platform/database';
import { createPersisterConnection } from './persister-connection';
import type { TableName } from './tables';

export interface RowKey {
  tableName: TableName;
  id: string;
}

type Condition = `$tableName${string}`;

/** The persister takes its condition as SQL text without parameters. */
function toCondition(ids: readonly string[]): Condition {
  const invalidId = ids.find((id) => !/^[\w:-]+$/.test(id));
  if (invalidId !== undefined) throw new Error(`id ${JSON.stringify(invalidId)} is not valid`);
  return `$tableName.id IN (${ids.map((id) => `'${id}'`).join(',')})`;
}

function createConditions(keys: readonly RowKey[]): [TableName, Condition][] {
  return [...groupRecords(keys, ({ tableName }) => tableName)].map(([tableName, tableKeys]) => [
    tableName,
    toCondition(tableKeys.map(({ id }) => id)),
  ]);
}

function rethrowError(error: unknown): never {
  throw error;
}

async function runPersister(
  database: Database,
  store: Store,
  operation: 'load' | 'save',
  tables: DpcTabular['tables'],
): Promise<void> {
  const persister = createExpoSqlitePersister(
    store,
    createPersisterConnection(database),
    { mode: 'tabular', tables },
    undefined,
    rethrowError,
  );
  try {
    await persister[operation]();
  } finally {
    await persister.destroy();
  }
}

/** TinyBase drops an invalid cell silently, which would store NULL in its column. */
function rejectInvalidCells(store: Store): () => void {
  const invalidCellNames: string[] = [];
  store.addInvalidCellListener(null, null, null, (_store, tableId, rowId, cellId) => {
    if (cellId !== undefined) invalidCellNames.push(`${tableId}/${rowId}/${cellId}`);
  });
  return () => {
    if (invalidCellNames.length > 0) {
      throw new Error(`TinyBase rejected the cells ${invalidCellNames.join(', ')}`);
    }
  };
}

export async function loadTables(database: Database, keys: readonly RowKey[]): Promise<Tables> {
  const store = createStore();
  const assertValidCells = rejectInvalidCells(store);
  const load = Object.fromEntries(
    createConditions(keys).map(([tableName, condition]) => [
      tableName,
      { tableId: tableName, rowIdColumnName: 'id', condition },
    ]),
  );
  await runPersister(database, store, 'load', { load });
  assertValidCells();
  return store.getTables();
}

/** Upserts the rows of `tables` and deletes the other rows of `keys`. Needs an open transaction. */
export async function saveTables(
  database: Database,
  keys: readonly RowKey[],
  tables: Tables,
): Promise<void> {
  const store = createStore();
  const assertValidCells = rejectInvalidCells(store);
  store.setTables(tables);
  assertValidCells();
  const save = Object.fromEntries(
    createConditions(keys).map(([tableName, condition]) => [
      tableName,
      { tableName, rowIdColumnName: 'id', condition },
    ]),
  );
  await runPersister(database, store, 'save', { save });
}
