import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Audit } from '../domain/records/audit';

/** The returned function opens an audit, or one of its findings, in this device's role. */
export function useOpenAudit(): (audit: Pick<Audit, 'id' | 'origin'>, findingId?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id: auditId, origin }, findingId) => {
      if (origin === 'received') navigation.navigate('Response', { auditId, findingId });
      else if (findingId) navigation.navigate('Finding', { auditId, findingId });
      else navigation.navigate('Audit', { auditId });
    },
    [navigation],
  );
}
