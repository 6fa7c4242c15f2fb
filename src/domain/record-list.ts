/** Replaces the element with the id of `record`, or appends `record`. */
export function upsertRecord<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function groupRecords<T, K>(records: readonly T[], getKey: (record: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

/** Returns consecutive slices of `elements`, each with at most `batchSize` of them. */
export function splitIntoBatches<T>(elements: readonly T[], batchSize: number): T[][] {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, batchIndex) =>
    elements.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

export function sortByOrder<T extends { sortOrder: number }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => first.sortOrder - second.sortOrder);
}
