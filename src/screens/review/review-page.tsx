import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { DecisionBanner } from '../../components/decision-banner';
import { awaitingReviewChip, FindingFacts } from '../../components/finding-facts';
import { FindingHistoryList } from '../../components/finding-history-list';
import { FindingPager } from '../../components/finding-pager';
import { FormPhotoField } from '../../components/photos/form-photo-field';
import type { AuditDetails } from '../../domain/audit-data';
import { canClose } from '../../domain/audit-status';
import {
  getHistoryEntries,
  isAwaitingReview,
  type FindingHistory,
} from '../../domain/finding-history';
import { findNextFindingId } from '../../domain/finding-sequence';
import { getSeverityLevel } from '../../domain/finding-state';
import { maxTextLengths } from '../../domain/limits';
import type { Draft } from '../../domain/records/draft';
import {
  getReviewBlocker,
  missingFlagNoteMessage,
  reviewFormSchema,
} from '../../domain/review-rules';
import { useAction } from '../../hooks/use-action';
import { useDraftForm } from '../../hooks/use-draft-form';
import { usePlatform } from '../../hooks/use-service-context';
import { closeAudit } from '../../services/audits/close-audit';
import { reviewFinding } from '../../services/reviews/review-finding';
import { BottomBar } from '../../ui/bottom-bar';
import type { ButtonProps } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { HeaderButton } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { ReviewComparison } from './review-comparison';

export interface ReviewPageProps {
  details: AuditDetails;
  /** The audit's active findings. */
  histories: readonly FindingHistory[];
  history: FindingHistory;
  draft: Draft | null;
  /** Replaces this page with a new one, also for the same finding. */
  onShowFinding: (findingId: string) => void;
}

/** Shows the decision on its finding before the next one replaces it. */
const advanceDelayMs = 450;

export function ReviewPage({
  details,
  histories,
  history,
  draft,
  onShowFinding,
}: ReviewPageProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const { runAction } = useAction();
  const { audit, profile } = details;
  const { finding } = history;
  const findingName = `${profile.findingLabel} ${finding.findingNumber}`;
  const { form, saveDraftNow, submitForm, confirmLeaving } = useDraftForm({
    target: { kind: 'review', recordId: finding.id, auditId: audit.id },
    schema: reviewFormSchema,
    initialValues: { note: '', photos: [] },
    draft,
  });
  const [isAdvancing, setIsAdvancing] = useState(false);
  const reviewBlocker = getReviewBlocker(audit);
  const isBlocked = reviewBlocker !== null || isAdvancing;
  const isDecided = finding.reviewState === 'approved' && !isAwaitingReview(history);
  const isReadyToClose = canClose(details) && isDecided && !isAdvancing;
  const approvedCount = histories.filter(
    (other) => other.finding.reviewState === 'approved',
  ).length;
  const closeHint =
    approvedCount === histories.length
      ? 'Everything is approved'
      : `Approve ${histories.length - approvedCount} more to close the audit`;
  const historyEntries = getHistoryEntries(history);

  function showNextFinding(): void {
    onShowFinding(findNextFindingId(histories, finding.id, isAwaitingReview) ?? finding.id);
  }

  const advanceToNextFinding = useEffectEvent(showNextFinding);
  useEffect(() => {
    if (!isAdvancing) return;
    const timeout = setTimeout(() => advanceToNextFinding(), advanceDelayMs);
    return () => clearTimeout(timeout);
  }, [isAdvancing]);

  async function saveDecision(decision: 'approved' | 'flagged'): Promise<void> {
    const isSaved = await submitForm(async ({ note, photos }) => {
      if (decision === 'flagged' && note === '') {
        form.setError('note', { message: missingFlagNoteMessage }, { shouldFocus: true });
        return false;
      }
      return runAction((context) =>
        reviewFinding(context, audit.id, { findingId: finding.id, decision, note, photos }),
      );
    });
    if (!isSaved) return;
    haptics.playSuccess();
    showToast(`${findingName} ${decision}`, decision === 'flagged' ? 'flag' : 'circle-check');
    setIsAdvancing(true);
  }

  async function closeReviewedAudit(): Promise<void> {
    if (!(await runAction((context) => closeAudit(context, audit.id)))) return;
    haptics.playSuccess();
    navigation.navigate('Audit', { auditId: audit.id }, { pop: true });
  }

  const closeButton = {
    label: 'Close audit',
    isDisabled: !canClose(details) || isAdvancing,
    onPress: () => void closeReviewedAudit(),
  };

  function getPrimaryButton(): ButtonProps {
    if (isReadyToClose) return { ...closeButton, icon: 'circle-check' };
    if (isDecided && !isAdvancing) {
      return histories.some(isAwaitingReview)
        ? { label: 'Next response', icon: 'arrow-right', onPress: showNextFinding }
        : { label: 'Done', icon: 'check', onPress: navigation.goBack };
    }
    if (history.sentResponses.length === 0 && !isDecided) {
      const params = { auditId: audit.id, findingId: finding.id };
      return {
        label: 'Verify on site',
        icon: 'shield-check',
        isDisabled: isBlocked,
        onPress: () => navigation.navigate('Verification', params),
      };
    }
    return {
      label: isDecided ? 'Approved' : 'Approve',
      icon: 'check',
      isDisabled: isBlocked,
      onPress: () => void saveDecision('approved'),
    };
  }

  return (
    <Screen
      title="Review"
      onBack={navigation.goBack}
      actions={!isReadyToClose && reviewBlocker === null && <HeaderButton {...closeButton} />}
      bottomBar={
        <BottomBar
          hint={reviewBlocker ?? closeHint}
          secondary={{
            label: 'Flag',
            icon: 'flag',
            variant: 'warning',
            isDisabled: isBlocked,
            onPress: () => void saveDecision('flagged'),
          }}
          primary={getPrimaryButton()}
        />
      }
    >
      <FindingPager
        title={`${findingName} · ${approvedCount} of ${histories.length} approved`}
        doneCount={approvedCount}
        totalCount={histories.length}
        findingLabel={profile.findingLabel}
        findingIds={histories.map((other) => other.finding.id)}
        currentFindingId={finding.id}
        onSelect={(findingId) =>
          void confirmLeaving().then((canLeave) => canLeave && onShowFinding(findingId))
        }
      />
      <FindingFacts
        finding={finding}
        level={getSeverityLevel(finding, details.severities)}
        chips={[
          isAwaitingReview(history) && awaitingReviewChip,
          audit.roundNumber > 1 && { label: `Round ${audit.roundNumber}`, icon: 'repeat' },
        ]}
      />
      <ReviewComparison details={details} history={history} />
      <DecisionBanner history={history} />
      {reviewBlocker === null && (
        <>
          <FormTextField
            control={form.control}
            name="note"
            label="Review note"
            placeholder="Add a note for the site team"
            multiline
            editable={!isAdvancing}
            maxLength={maxTextLengths.note}
          />
          <FormPhotoField
            control={form.control}
            name="photos"
            onAwaitingPhotoChange={saveDraftNow}
            initialAction={draft?.isAwaitingPhoto ? 'recover' : undefined}
          />
        </>
      )}
      {historyEntries.length > 1 && (
        <FindingHistoryList details={details} entries={historyEntries} />
      )}
    </Screen>
  );
}
