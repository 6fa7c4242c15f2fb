import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FindingCard } from '../../components/finding-card';
import { FindingHistoryList } from '../../components/finding-history-list';
import { useAuditLock } from '../../components/pin/use-audit-lock';
import { QueryScreen } from '../../components/query-screen';
import type { AuditDetails } from '../../domain/audit-data';
import { isEditable } from '../../domain/audit-status';
import {
  getFindingHistory,
  getHistoryEntries,
  isAwaitingReview,
} from '../../domain/finding-history';
import { isActive, isOpen } from '../../domain/finding-state';
import { getReviewBlocker } from '../../domain/review-rules';
import { joinDetails } from '../../domain/text';
import { useFindingDetails } from '../../hooks/use-finding-details';
import type { ScreenProps } from '../../navigation/routes';
import { BottomBar } from '../../ui/bottom-bar';
import type { ButtonProps } from '../../ui/button';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

function FindingContent({
  details,
  findingId,
}: {
  details: AuditDetails;
  findingId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { audit, profile } = details;
  const { requestUnlock } = useAuditLock(audit);
  const history = getFindingHistory(details, findingId);
  const { finding } = history;
  const params = { auditId: audit.id, findingId };
  const canChange = isEditable(audit) && isActive(finding);
  const reviewBlocker = getReviewBlocker(audit);

  async function openEditor(routeName: 'FindingEditor' | 'Verification'): Promise<void> {
    if (await requestUnlock()) navigation.navigate(routeName, params);
  }

  const verifyButton: ButtonProps = {
    label: 'Verify on site',
    icon: 'shield-check',
    isDisabled: reviewBlocker !== null,
    onPress: () => void openEditor('Verification'),
  };
  const reviewButton: ButtonProps = {
    label:
      finding.reviewState === 'open' || isAwaitingReview(history) ? 'Review' : 'Change decision',
    icon: 'eye',
    isDisabled: reviewBlocker !== null,
    onPress: () => navigation.navigate('Review', params),
  };
  const buttons = [
    ...(history.sentResponses.length > 0 || history.reviews.length > 0 ? [reviewButton] : []),
    ...(isOpen(finding) ? [verifyButton] : []),
  ];

  return (
    <Screen
      title={`${profile.findingLabel} ${finding.findingNumber}`}
      onBack={navigation.goBack}
      actions={
        canChange && (
          <IconButton icon="pencil" label="Edit" onPress={() => void openEditor('FindingEditor')} />
        )
      }
      bottomBar={
        canChange && (
          <BottomBar
            hint={reviewBlocker ?? undefined}
            primary={buttons[0]}
            secondary={buttons[1]}
          />
        )
      }
    >
      <FindingCard details={details} finding={finding} />
      <FindingHistoryList details={details} entries={getHistoryEntries(history)} />
      <Group>
        <ListRow
          icon="clipboard-check"
          title={audit.title}
          subtitle={joinDetails([profile.location.name, profile.contact.name])}
          onPress={() => navigation.navigate('Audit', { auditId: audit.id }, { pop: true })}
        />
      </Group>
    </Screen>
  );
}

export function FindingScreen({ route }: ScreenProps<'Finding'>): ReactElement {
  const { auditId, findingId } = route.params;
  return (
    <QueryScreen query={useFindingDetails(auditId, findingId)}>
      {(details) => <FindingContent details={details} findingId={findingId} />}
    </QueryScreen>
  );
}
