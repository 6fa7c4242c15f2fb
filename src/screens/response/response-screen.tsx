import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { useAuditDetails } from '../../hooks/use-audit-details';
import type { ScreenProps } from '../../navigation/routes';
import { AnswerPage } from './answer-page';
import { ResponseOverview } from './response-overview';

/** A received audit: its list of findings, or with `findingId` the answer to one of them. */
export function ResponseScreen({ route }: ScreenProps<'Response'>): ReactElement {
  const { auditId, findingId } = route.params;
  return (
    <QueryScreen query={useAuditDetails(auditId)}>
      {(details) => {
        const finding = details.findings.find(({ id }) => id === findingId);
        if (!finding) return <ResponseOverview details={details} />;
        // Sending empties the unsent answer, so the page then starts again from storage.
        const sentCount = details.responses.filter(({ sentAt }) => sentAt !== null).length;
        return (
          <AnswerPage key={`${finding.id}:${sentCount}`} details={details} findingId={finding.id} />
        );
      }}
    </QueryScreen>
  );
}
