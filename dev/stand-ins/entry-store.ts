import { openDB } from 'idb';

/** A file's content is a list of chunks, so that an append does not copy the file. */
export type Entry = { kind: 'directory' } | { kind: 'file'; chunks: Uint8Array<ArrayBuffer>[] };

export interface EntryStore {
  entries: ReadonlyMap<string, Entry>;
  /** An `entry` of null deletes `path`. */
  setEntry(path: string, entry: Entry | null): void;
}

export function createMemoryEntryStore(
  entries = new Map<string, Entry>(),
  onChange?: (path: string) => void,
): EntryStore {
  return {
    entries,
    setEntry(path, entry) {
      if (entry === null) entries.delete(path);
      else entries.set(path, entry);
      onChange?.(path);
    },
  };
}

/** Keeps `documents/` in IndexedDB. `cache/` stays in memory, since a phone may clear it too. */
export async function openPersistentEntryStore(deviceName: string): Promise<EntryStore> {
  const database = await openDB<{ entries: { key: string; value: Entry } }>(
    `device-${deviceName}`,
    1,
    { upgrade: (newDatabase) => newDatabase.createObjectStore('entries') },
  );
  const entries = new Map<string, Entry>();
  for await (const cursor of database.transaction('entries').store) {
    entries.set(cursor.key, cursor.value);
  }

  const changedPaths = new Set<string>();

  function flushChanges(): void {
    const transaction = database.transaction('entries', 'readwrite');
    for (const path of changedPaths) {
      const entry = entries.get(path);
      void (entry ? transaction.store.put(entry, path) : transaction.store.delete(path));
    }
    changedPaths.clear();
    transaction.commit();
  }

  // All changes of one task share a transaction, so a reload never sees a half-replaced file.
  return createMemoryEntryStore(entries, (path) => {
    if (!path.startsWith('documents/')) return;
    if (changedPaths.size === 0) setTimeout(flushChanges);
    changedPaths.add(path);
  });
}
