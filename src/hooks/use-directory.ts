import type { Draft, DraftKind } from '../domain/records/draft';
import {
  readDirectoryCounts,
  readDirectoryEntries,
  readDirectoryEntry,
  readDirectoryRecords,
  type DirectoryEntry,
  type DirectoryTableName,
} from '../storage/directory-records';
import { readDraft } from '../storage/draft-records';
import { readRecord } from '../storage/single-records';
import type { RecordByTable } from '../storage/tables';
import { useCurrentDate } from './use-current-date';
import { usePagedQuery, useSnapshotQuery, useStorageQuery } from './use-storage-query';
import type { PagedQuery, StorageQuery } from './use-storage-query';

export function useDirectoryCounts(): StorageQuery<Record<DirectoryTableName, number>> {
  return useStorageQuery(['directoryCounts'], readDirectoryCounts);
}

export function useDirectoryRecords<Name extends DirectoryTableName>(
  tableName: Name,
  searchText: string,
): PagedQuery<RecordByTable[Name]> {
  return usePagedQuery(['directoryRecords', tableName, searchText], (storage, page) =>
    readDirectoryRecords(storage, tableName, searchText, page),
  );
}

export function useDirectoryEntries<Name extends DirectoryTableName>(
  tableName: Name,
  searchText: string,
): PagedQuery<DirectoryEntry<Name>> {
  const query = { tableName, searchText, currentDate: useCurrentDate() };
  return usePagedQuery(['directoryEntries', query], (storage, page) =>
    readDirectoryEntries(storage, query, page),
  );
}

/** `data` is null if the record does not exist. */
export function useDirectoryEntry<Name extends DirectoryTableName>(
  tableName: Name,
  id: string,
): StorageQuery<DirectoryEntry<Name> | null> {
  const currentDate = useCurrentDate();
  return useStorageQuery(['directoryEntry', tableName, id, currentDate], (storage) =>
    readDirectoryEntry(storage, tableName, id, currentDate),
  );
}

export interface DirectoryEditorData<Name extends DirectoryTableName> {
  /** Null for a new record. */
  entry: DirectoryEntry<Name> | null;
  draft: Draft | null;
}

export function useDirectoryEditorData<Name extends DirectoryTableName>(
  tableName: Name,
  draftKind: DraftKind,
  id: string,
): StorageQuery<DirectoryEditorData<Name>> {
  const currentDate = useCurrentDate();
  return useSnapshotQuery(['directoryEditor', tableName, id], async (storage) => ({
    entry: await readDirectoryEntry(storage, tableName, id, currentDate),
    draft: await readDraft(storage, draftKind, id),
  }));
}

/** Returns undefined if `id` names no record. */
export function useDirectoryName(
  tableName: 'locations' | 'contacts',
  id: string,
): string | undefined {
  const { data } = useStorageQuery(['directoryName', tableName, id], (storage) =>
    readRecord(storage, tableName, id),
  );
  return data?.name;
}
