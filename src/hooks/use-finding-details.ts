import type { AuditDetails } from '../domain/audit-data';
import { useAuditDetails } from './use-audit-details';
import type { StorageQuery } from './use-storage-query';

/** Like `useAuditDetails`, but `data` is also null if the audit has no finding `findingId`. */
export function useFindingDetails(
  auditId: string,
  findingId: string,
): StorageQuery<AuditDetails | null> {
  const { data, isError, refetch } = useAuditDetails(auditId);
  const isFindingMissing = data?.findings.every(({ id }) => id !== findingId);
  return { data: isFindingMissing ? null : data, isError, refetch };
}
