// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { AuditDetails } from '../domain/audit-data';
import type { HistoryEntry } from '../domain/finding-history';

/** Shows the given responses and reviews with their photos, in the given order. */
export function FindingHistoryList(_props: {
  details: AuditDetails;
  entries: readonly HistoryEntry[];
}): null {
  return null;
}
