import { readAuditCounts, readAuditListPage } from '../storage/audit-list';
import type { AuditCounts, AuditListFilter, AuditListRow } from '../storage/audit-list';
import { usePagedQuery, useStorageQuery } from './use-storage-query';
import type { PagedQuery, StorageQuery } from './use-storage-query';

export function useAuditList(filter: AuditListFilter): PagedQuery<AuditListRow> {
  return usePagedQuery(['auditList', filter], (storage, page) =>
    readAuditListPage(storage, filter, page),
  );
}

export function useAuditCounts(): StorageQuery<AuditCounts> {
  return useStorageQuery(['auditCounts'], readAuditCounts);
}
