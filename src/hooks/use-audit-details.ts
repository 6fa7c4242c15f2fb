import type { AuditDetails } from '../domain/audit-data';
import { readAuditDetails } from '../storage/audit-records';
import { useStorageQuery, type StorageQuery } from './use-storage-query';

/** `data` is null if the audit does not exist. */
export function useAuditDetails(auditId: string): StorageQuery<AuditDetails | null> {
  return useStorageQuery(['auditDetails', auditId], (storage) =>
    readAuditDetails(storage, auditId),
  );
}
