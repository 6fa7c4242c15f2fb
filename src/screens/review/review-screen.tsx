import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import type { AuditDetails } from '../../domain/audit-data';
import { getFindingHistories, isAwaitingReview } from '../../domain/finding-history';
import { findNextFindingId } from '../../domain/finding-sequence';
import { isActive, isOpen } from '../../domain/finding-state';
import { toInlineLabel } from '../../domain/text';
import { useAuditDetails } from '../../hooks/use-audit-details';
import { useStoredDraft } from '../../hooks/use-stored-draft';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ReviewPage, type ReviewPageProps } from './review-page';

function ReviewPageWithDraft(props: Omit<ReviewPageProps, 'draft'>): ReactElement {
  return (
    <QueryScreen query={useStoredDraft('review', props.history.finding.id)}>
      {({ draft }) => <ReviewPage {...props} draft={draft} />}
    </QueryScreen>
  );
}

function ReviewPages({
  details,
  initialFindingId,
}: {
  details: AuditDetails;
  initialFindingId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const histories = getFindingHistories(details).filter(({ finding }) => isActive(finding));
  const [page, setPage] = useState(() => ({
    key: 0,
    findingId:
      initialFindingId ??
      findNextFindingId(histories, undefined, isAwaitingReview) ??
      findNextFindingId(histories, undefined, ({ finding }) => isOpen(finding)),
  }));
  const history = histories.find(({ finding }) => finding.id === page.findingId) ?? histories[0];

  if (!history) {
    return (
      <Screen title="Review" onBack={navigation.goBack}>
        <EmptyState
          illustration="inbox"
          title="Nothing to review"
          text={`This audit has no ${toInlineLabel(details.profile.findingLabelPlural)}.`}
        />
      </Screen>
    );
  }
  return (
    <ReviewPageWithDraft
      key={page.key}
      details={details}
      histories={histories}
      history={history}
      onShowFinding={(findingId) => setPage({ key: page.key + 1, findingId })}
    />
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { auditId, findingId } = route.params;
  return (
    <QueryScreen query={useAuditDetails(auditId)}>
      {(details) => (
        <ReviewPages key={details.audit.id} details={details} initialFindingId={findingId} />
      )}
    </QueryScreen>
  );
}
