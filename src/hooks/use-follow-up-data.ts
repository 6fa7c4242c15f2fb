import type { AuditDetails } from '../domain/audit-data';
import { suggestFollowUpTitle } from '../domain/audit-prefill';
import { isOpen } from '../domain/finding-state';
import { auditInputSchema, type AuditInput } from '../domain/records/audit';
import type { Finding } from '../domain/records/finding';
import { readNewAuditInput } from '../storage/audit-prefill';
import { readAuditDetails } from '../storage/audit-records';
import { readRepeatedFindingIds } from '../storage/repeated-findings';
import { useCurrentDate } from './use-current-date';
import { usePlatform } from './use-service-context';
import { useSnapshotQuery, type StorageQuery } from './use-storage-query';

export interface FollowUpData {
  previous: AuditDetails;
  /** The new audit's prefilled details. */
  input: AuditInput;
  /** The previous audit's open findings that no other audit repeats. */
  findings: Finding[];
  /** Its open findings that an unsigned follow-up already repeats. */
  repeatedCount: number;
}

/** `data` is null if the previous audit does not exist. */
export function useFollowUpData(previousAuditId: string): StorageQuery<FollowUpData | null> {
  const { crypto } = usePlatform();
  const currentDate = useCurrentDate();
  return useSnapshotQuery(['followUp', previousAuditId], async (storage) => {
    const previous = await readAuditDetails(storage, previousAuditId);
    if (!previous) return null;
    const { locationId } = auditInputSchema.parse(previous.audit);
    const ids = { id: crypto.createUuid(), locationId };
    const title = suggestFollowUpTitle(previous.profile.location.name);
    const input = { ...(await readNewAuditInput(storage, ids, currentDate)), title };
    const repeatedIds = new Set(await readRepeatedFindingIds(storage, previousAuditId));
    const openFindings = previous.findings.filter(isOpen);
    const findings = openFindings.filter(({ id }) => !repeatedIds.has(id));
    return { previous, input, findings, repeatedCount: openFindings.length - findings.length };
  });
}
