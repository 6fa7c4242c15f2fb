import { auditInputSchema, type Audit, type AuditInput } from '../domain/records/audit';
import type { Draft } from '../domain/records/draft';
import { readNewAuditInput } from '../storage/audit-prefill';
import { readDraft } from '../storage/draft-records';
import { readRecord } from '../storage/single-records';
import { useCurrentDate } from './use-current-date';
import { useSnapshotQuery, type StorageQuery } from './use-storage-query';

export interface AuditEditorData {
  /** Null for a new audit. */
  audit: Audit | null;
  initialValues: AuditInput;
  draft: Draft | null;
}

/** `locationId` prefills a new audit. */
export function useAuditEditorData(
  auditId: string,
  locationId = '',
): StorageQuery<AuditEditorData> {
  const currentDate = useCurrentDate();
  return useSnapshotQuery(['auditEditor', auditId], async (storage) => {
    const audit = await readRecord(storage, 'audits', auditId);
    const initialValues = audit
      ? auditInputSchema.parse(audit)
      : await readNewAuditInput(storage, { id: auditId, locationId }, currentDate);
    return { audit, initialValues, draft: await readDraft(storage, 'audit', auditId) };
  });
}
