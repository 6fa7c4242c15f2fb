import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useAuditDetails } from '../../hooks/use-audit-details';
import type { ScreenProps } from '../../navigation/routes';
import { SignatureForm } from './signature-form';

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const query = useAuditDetails(route.params.auditId);
  return (
    <QueryScreen query={query}>
      {(details) => <SignatureForm key={details.audit.id} details={details} />}
    </QueryScreen>
  );
}
