import type { Draft, DraftKind } from '../domain/records/draft';
import { readDraft } from '../storage/draft-records';
import { useSnapshotQuery, type StorageQuery } from './use-storage-query';

/** Reads an editor's draft once, when the editor opens. */
export function useStoredDraft(
  kind: DraftKind,
  recordId: string,
): StorageQuery<{ draft: Draft | null }> {
  return useSnapshotQuery(['draft', kind, recordId], async (storage) => ({
    draft: await readDraft(storage, kind, recordId),
  }));
}
