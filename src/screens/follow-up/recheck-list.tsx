import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { RecheckDecision, RecheckDecisions } from '../../domain/follow-up';
import { formatDate } from '../../domain/format-date';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import { formatFindingCount, joinDetails, toInlineLabel } from '../../domain/text';
import { useAction } from '../../hooks/use-action';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import type { FollowUpData } from '../../hooks/use-follow-up-data';
import { createFollowUp } from '../../services/audits/create-follow-up';
import { Banner } from '../../ui/banner';
import { BottomBar } from '../../ui/bottom-bar';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RecheckCard } from './recheck-card';

function formatDecisionCounts(decisions: RecheckDecisions, findingCount: number): string {
  const fixedCount = [...decisions.values()].filter(({ kind }) => kind === 'fixed').length;
  return joinDetails([
    `${fixedCount} fixed`,
    `${decisions.size - fixedCount} raised again`,
    `${findingCount - decisions.size} left for now`,
  ]);
}

export function RecheckList(props: FollowUpData): ReactElement {
  const { previous, input, findings, repeatedCount } = props;
  const { audit, profile } = previous;
  const navigation = useNavigation();
  const { runAction, isPending } = useAction();
  const [decisions, setDecisions] = useState<RecheckDecisions>(new Map());
  const allowLeaving = useDiscardConfirmation(decisions.size > 0);
  const photosByOwnerId = useMemo(() => groupPhotosByOwnerId(previous), [previous]);
  const hasFindings = findings.length > 0;
  const previousDate = formatDate(audit.auditDate);

  function setDecision(findingId: string, decision: RecheckDecision | undefined): void {
    setDecisions((current) => {
      const nextDecisions = new Map(current);
      if (decision) nextDecisions.set(findingId, decision);
      else nextDecisions.delete(findingId);
      return nextDecisions;
    });
  }

  async function startAudit(): Promise<void> {
    const request = { previousAuditId: audit.id, input, decisions };
    if (!(await runAction((context) => createFollowUp(context, request)))) return;
    allowLeaving();
    navigation.dispatch(StackActions.replace('Audit', { auditId: input.id }));
  }

  return (
    <Screen
      layout="fixed"
      title="Follow-up audit"
      onClose={navigation.goBack}
      bottomBar={
        <BottomBar
          hint={hasFindings ? formatDecisionCounts(decisions, findings.length) : undefined}
          primary={{ label: 'Start audit', isLoading: isPending, onPress: () => void startAudit() }}
        />
      }
    >
      <List
        data={findings}
        keyExtractor={({ id }) => id}
        header={
          <>
            <Stack gap="xs">
              <Text variant="title" isHeading>
                {profile.location.name}
              </Text>
              <Text variant="bodySmall" color="secondary">
                {hasFindings
                  ? `Recheck ${formatFindingCount(findings.length, profile)} still open from ${previousDate}. One that you raise again replaces the earlier one when you sign off.`
                  : `Follows “${audit.title}” of ${previousDate}.`}
              </Text>
            </Stack>
            {hasFindings && audit.auditorSignatureId === null && (
              <Banner
                tone="warning"
                title="The earlier audit is not signed"
                text={`Sign it off first to mark its ${toInlineLabel(profile.findingLabelPlural)} as fixed.`}
              />
            )}
            {repeatedCount > 0 && (
              <Banner
                text={`Not listed: ${formatFindingCount(repeatedCount, profile)} already raised again in an unsigned audit.`}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="circle-check"
            tone="success"
            title="Nothing to recheck"
            text="The new audit starts empty, dated today, with this location and its contact."
          />
        }
        renderItem={({ item }) => (
          <RecheckCard
            previous={previous}
            finding={item}
            photos={photosByOwnerId.get(item.id) ?? []}
            decision={decisions.get(item.id)}
            onChange={(decision) => setDecision(item.id, decision)}
          />
        )}
      />
    </Screen>
  );
}
