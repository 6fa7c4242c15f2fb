import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { FindingRow } from '../../components/finding-row';
import { getAnswerState, type AnswerState } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { getFindingHistories, type FindingHistory } from '../../domain/finding-history';
import { getSeverityLevel, isOpen } from '../../domain/finding-state';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import { toInlineLabel } from '../../domain/text';
import type { ChipProps } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { GroupItem } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ResponseHeader } from './response-header';
import { SubmitBar } from './submit-bar';
import { useResponseMenu } from './use-response-menu';

const answerChips: Record<AnswerState, ChipProps | false> = {
  notRequired: false,
  notReceived: { label: 'Not received yet', icon: 'hourglass' },
  unanswered: false,
  unsent: { label: 'Answered', icon: 'check', tone: 'success' },
  sent: { label: 'Sent', icon: 'send', tone: 'info' },
};

function listOpenFirst(histories: readonly FindingHistory[]): FindingHistory[] {
  return [
    ...histories.filter(({ finding }) => isOpen(finding)),
    ...histories.filter(({ finding }) => !isOpen(finding)),
  ];
}

export function ResponseOverview({ details }: { details: AuditDetails }): ReactElement {
  const navigation = useNavigation();
  const showMenu = useResponseMenu(details);
  const [filter, setFilter] = useState<'all' | 'unanswered'>('all');
  const { audit, profile } = details;
  const histories = useMemo(() => listOpenFirst(getFindingHistories(details)), [details]);
  const photosByOwnerId = useMemo(() => groupPhotosByOwnerId(details), [details]);
  const unansweredHistories = histories.filter(
    (history) => getAnswerState(history) === 'unanswered',
  );
  const hasFilter = audit.status !== 'closed' && histories.length > 0;
  const rows = hasFilter && filter === 'unanswered' ? unansweredHistories : histories;

  const [firstUnanswered] = audit.status === 'closed' ? [] : unansweredHistories;

  function openFinding(findingId: string): void {
    navigation.dispatch(StackActions.push('Response', { auditId: audit.id, findingId }));
  }

  function renderRow({
    item: history,
    index,
  }: {
    item: FindingHistory;
    index: number;
  }): ReactElement {
    const { finding } = history;
    const photos = photosByOwnerId.get(finding.id) ?? [];
    return (
      <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
        <FindingRow
          finding={{ ...finding, description: finding.description || profile.findingLabel }}
          level={getSeverityLevel(finding, details.severities)}
          thumbnailPath={photos[0]?.thumbnailPath ?? null}
          photoCount={photos.length}
          caption={finding.reviewState === 'flagged' ? finding.reviewNote : undefined}
          onPress={() => openFinding(finding.id)}
          chips={[answerChips[getAnswerState(history)]]}
        />
      </GroupItem>
    );
  }

  return (
    <Screen
      layout="fixed"
      onBack={navigation.goBack}
      actions={<IconButton icon="more" label="More actions" onPress={() => void showMenu()} />}
      bottomBar={<SubmitBar details={details} />}
    >
      <List
        data={rows}
        keyExtractor={({ finding }) => finding.id}
        renderItem={renderRow}
        header={
          <>
            <ResponseHeader
              details={details}
              onAnswerNext={firstUnanswered && (() => openFinding(firstUnanswered.finding.id))}
            />
            {hasFilter && (
              <SegmentedControl
                label="Show"
                value={filter}
                onChange={setFilter}
                options={[
                  { value: 'all', label: 'All', count: histories.length },
                  { value: 'unanswered', label: 'Unanswered', count: unansweredHistories.length },
                ]}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="circle-check"
            tone="success"
            title={
              histories.length > 0
                ? 'Everything is answered'
                : `No ${toInlineLabel(profile.findingLabelPlural)}`
            }
          />
        }
      />
    </Screen>
  );
}
