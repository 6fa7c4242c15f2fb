import { selectRecords } from './row-codec';
import type { Storage } from './storage';
import type { RecordByTable } from './tables';
import { runWriteTransaction, createIdSelection } from './write-transaction';

type SingleRecordTableName = 'locations' | 'contacts' | 'drafts';

export async function readRecord<Name extends SingleRecordTableName | 'audits'>(
  storage: Storage,
  tableName: Name,
  id: string,
): Promise<RecordByTable[Name] | null> {
  const [record] = await storage.runExclusive((database) =>
    selectRecords(database, tableName, 'WHERE id = ?', [id]),
  );
  return record ?? null;
}

/** Inserts or replaces `record`, and deletes the draft `deletedDraftId` in the same transaction. */
export function writeRecord<Name extends SingleRecordTableName>(
  storage: Storage,
  tableName: Name,
  record: RecordByTable[Name],
  deletedDraftId?: string,
): Promise<void> {
  const draftSelections = deletedDraftId ? [createIdSelection('drafts', deletedDraftId)] : [];
  return runWriteTransaction(
    storage,
    [createIdSelection(tableName, record.id), ...draftSelections],
    (scope) => {
      scope.setRecords(tableName, [record]);
      if (deletedDraftId) scope.setRecords('drafts', []);
    },
  );
}

export function deleteRecord(
  storage: Storage,
  tableName: SingleRecordTableName,
  id: string,
): Promise<void> {
  return runWriteTransaction(storage, [createIdSelection(tableName, id)], (scope) =>
    scope.setRecords(tableName, []),
  );
}
