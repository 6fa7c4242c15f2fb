import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useAuditDetails } from '../../hooks/use-audit-details';
import type { ScreenProps } from '../../navigation/routes';
import { ReorderList } from './reorder-list';

export function ReorderFindingsScreen({ route }: ScreenProps<'ReorderFindings'>): ReactElement {
  return (
    <QueryScreen query={useAuditDetails(route.params.auditId)}>
      {(details) => <ReorderList key={details.audit.id} details={details} />}
    </QueryScreen>
  );
}
