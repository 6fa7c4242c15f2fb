import { useState, type ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import type { AuditDetails } from '../../domain/audit-data';
import { useAuditDetails } from '../../hooks/use-audit-details';
import type { ScreenProps } from '../../navigation/routes';
import { AuditOverview } from './audit-overview';

export function AuditScreen({ route }: ScreenProps<'Audit'>): ReactElement {
  return <StoredAudit key={route.params.auditId} auditId={route.params.auditId} />;
}

function StoredAudit({ auditId }: { auditId: string }): ReactElement {
  const query = useAuditDetails(auditId);
  // Stays on screen during the transition that follows the deletion.
  const [deletedDetails, setDeletedDetails] = useState<AuditDetails>();
  const isDeleted = query.data === null && deletedDetails !== undefined;
  return (
    <QueryScreen query={isDeleted ? { ...query, data: deletedDetails } : query}>
      {(details) => (
        <AuditOverview details={details} onDeleting={() => setDeletedDetails(details)} />
      )}
    </QueryScreen>
  );
}
