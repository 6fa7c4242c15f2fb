import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SendPurpose } from '../domain/exchange/send-availability';
import { planBundle, type BundlePlan } from '../services/bundles/plan-bundle';
import { snapshotKeyPrefix } from './query-client';
import { useServiceContext } from './use-service-context';

/** Plans once, because sending changes what a new plan would describe. Unmounting cancels it. */
export function useBundlePlan(auditId: string, purpose: SendPurpose): UseQueryResult<BundlePlan> {
  const context = useServiceContext();
  return useQuery({
    queryKey: [snapshotKeyPrefix, 'bundlePlan', auditId, purpose],
    queryFn: ({ signal }) => planBundle(context, auditId, purpose, { signal }),
  });
}
