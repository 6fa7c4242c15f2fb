import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useAuditEditorData } from '../../hooks/use-audit-editor-data';
import type { ScreenProps } from '../../navigation/routes';
import { AuditForm } from './audit-form';

export function AuditEditorScreen({ route }: ScreenProps<'AuditEditor'>): ReactElement {
  const query = useAuditEditorData(route.params.auditId, route.params.locationId);
  return (
    <QueryScreen query={query}>
      {(data) => <AuditForm key={data.initialValues.id} {...data} />}
    </QueryScreen>
  );
}
