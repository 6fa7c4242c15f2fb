import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DecisionBanner } from '../../components/decision-banner';
import { FindingCard } from '../../components/finding-card';
import { FindingHistoryList } from '../../components/finding-history-list';
import { FindingPager } from '../../components/finding-pager';
import { QueryScreen } from '../../components/query-screen';
import { countAnswers, getAnswerState, isAnswerable } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import {
  getFindingHistories,
  getFindingHistory,
  getHistoryEntries,
} from '../../domain/finding-history';
import { findNextFindingId } from '../../domain/finding-sequence';
import { useAnswerForm, useStoredAnswer, type StoredAnswer } from '../../hooks/use-answer-form';
import { Banner } from '../../ui/banner';
import { BottomBar } from '../../ui/bottom-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AnswerEditor } from './answer-editor';
import { formatAnswerProgress, formatUnansweredHint } from './answer-labels';
import { SubmitBar } from './submit-bar';

interface AnswerPageProps {
  details: AuditDetails;
  findingId: string;
}

function LoadedAnswerPage({
  details,
  findingId,
  storedAnswer,
}: AnswerPageProps & { storedAnswer: StoredAnswer }): ReactElement {
  const navigation = useNavigation();
  const { audit, profile } = details;
  const answerForm = useAnswerForm(audit.id, findingId, storedAnswer.values);
  const [isCorrecting, setIsCorrecting] = useState(storedAnswer.isAwaitingPhoto);
  const histories = getFindingHistories(details);
  const history = getFindingHistory(details, findingId);
  const answerState = getAnswerState(history);
  const counts = countAnswers(details);
  const isClosed = audit.status === 'closed';
  const canAnswer = isAnswerable(history, details);
  const isEditing =
    canAnswer && (answerState !== 'sent' || isCorrecting || history.unsentResponse !== null);
  const nextUnansweredId = findNextFindingId(
    histories,
    findingId,
    (other) => getAnswerState(other) === 'unanswered',
  );

  async function showFinding(nextFindingId: string): Promise<void> {
    if (await answerForm.confirmLeaving()) {
      navigation.navigate('Response', { auditId: audit.id, findingId: nextFindingId });
    }
  }

  const bottomBar = nextUnansweredId ? (
    <BottomBar
      hint={formatUnansweredHint(counts.unansweredCount, profile)}
      primary={{
        label: 'Next unanswered',
        icon: 'arrow-right',
        onPress: () => void showFinding(nextUnansweredId),
      }}
    />
  ) : (
    <SubmitBar details={details} onBeforeAction={answerForm.confirmLeaving} />
  );

  return (
    <Screen title={audit.title} onBack={navigation.goBack} bottomBar={!isClosed && bottomBar}>
      <FindingPager
        title={formatAnswerProgress(counts)}
        doneCount={counts.answeredCount}
        totalCount={counts.requiredCount}
        findingLabel={profile.findingLabel}
        findingIds={histories.map(({ finding }) => finding.id)}
        currentFindingId={findingId}
        onSelect={(selectedId) => void showFinding(selectedId)}
      />
      <DecisionBanner history={history} />
      {answerState === 'notReceived' && (
        <Banner
          icon="hourglass"
          title="Not received yet"
          text="The latest version is in a bundle that you have not imported. Ask the auditor to send it again."
        />
      )}
      {canAnswer && !isEditing && (
        <Banner
          tone="success"
          title="Your answer was sent"
          action={{ label: 'Send a correction', onPress: () => setIsCorrecting(true) }}
        />
      )}
      <FindingCard details={details} finding={history.finding}>
        {isEditing ? (
          <AnswerEditor
            history={history}
            answerForm={answerForm}
            isAwaitingPhoto={storedAnswer.isAwaitingPhoto}
          />
        ) : (
          !!history.unsentResponse?.note && (
            <Text variant="bodySmall" color="secondary">
              Your unsent answer: {history.unsentResponse.note}
            </Text>
          )
        )}
      </FindingCard>
      <FindingHistoryList details={details} entries={getHistoryEntries(history)} />
    </Screen>
  );
}

/** One finding of a received audit, with the auditee's answer. */
export function AnswerPage(props: AnswerPageProps): ReactElement {
  return (
    <QueryScreen query={useStoredAnswer(props.findingId)}>
      {(storedAnswer) => <LoadedAnswerPage {...props} storedAnswer={storedAnswer} />}
    </QueryScreen>
  );
}
