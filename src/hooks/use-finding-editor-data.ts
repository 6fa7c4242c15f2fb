import type { AuditDetails } from '../domain/audit-data';
import type { Draft } from '../domain/records/draft';
import { useSnapshotQuery, type StorageQuery } from './use-storage-query';
import { readAuditDetails } from '../storage/audit-records';
import { readDraft } from '../storage/draft-records';

export interface FindingEditorData {
  details: AuditDetails;
  draft: Draft | null;
}

/** `data` is null if the audit does not exist. */
export function useFindingEditorData(
  auditId: string,
  findingId: string,
): StorageQuery<FindingEditorData | null> {
  return useSnapshotQuery(['findingEditor', auditId, findingId], async (storage) => {
    const details = await readAuditDetails(storage, auditId);
    return details && { details, draft: await readDraft(storage, 'finding', findingId) };
  });
}
