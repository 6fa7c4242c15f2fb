import { getDraftId, type Draft, type DraftKind } from '../domain/records/draft';
import { selectRecords } from './row-codec';
import { readRecord } from './single-records';
import type { Storage } from './storage';

export function readDraft(
  storage: Storage,
  kind: DraftKind,
  recordId: string,
): Promise<Draft | null> {
  return readRecord(storage, 'drafts', getDraftId(kind, recordId));
}

/** Returns every draft, the oldest first. */
export function readDrafts(storage: Storage): Promise<Draft[]> {
  return storage.runExclusive((database) =>
    selectRecords(database, 'drafts', 'ORDER BY updatedAt'),
  );
}
