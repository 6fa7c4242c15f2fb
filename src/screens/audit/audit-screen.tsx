import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useAuditDetails } from '../../hooks/use-audit-details';
import type { ScreenProps } from '../../navigation/routes';
import { AuditOverview } from './audit-overview';

export function AuditScreen({ route }: ScreenProps<'Audit'>): ReactElement {
  return (
    <QueryScreen query={useAuditDetails(route.params.auditId)}>
      {(details) => <AuditOverview key={details.audit.id} details={details} />}
    </QueryScreen>
  );
}
