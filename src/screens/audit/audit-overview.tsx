import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { AuditHeading } from '../../components/audit-heading';
import type { AuditDetails } from '../../domain/audit-data';
import { filterFindingHistories, type AuditFindingFilter } from '../../domain/audit-finding-filter';
import { getNextStep } from '../../domain/audit-next-step';
import { countFindings } from '../../domain/audit-summary';
import { toInlineLabel } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { useReportPreparation } from '../../hooks/use-report-preparation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { AuditBottomBar } from './audit-bottom-bar';
import { AuditFindingList } from './audit-finding-list';
import { AuditStatusCard } from './audit-status-card';
import { DueDateSelection } from './due-date-selection';
import { FindingFilterChips, NoMatchingFindings } from './finding-filter-chips';
import { useAuditActions } from './use-audit-actions';

/** A shorter list fits on about two screens and needs no filter. */
const minFilteredFindingCount = 8;

export function AuditOverview({ details }: { details: AuditDetails }): ReactElement {
  const { audit, findings, profile } = details;
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const [filter, setFilter] = useState<AuditFindingFilter>({});
  const [isSelecting, setIsSelecting] = useState(false);
  const { actions, openFinding, openMenu } = useAuditActions(details, () => setIsSelecting(true));
  useReportPreparation(details);
  const counts = useMemo(() => countFindings(details, currentDate), [details, currentDate]);
  const histories = useMemo(
    () => filterFindingHistories(details, filter, currentDate),
    [details, filter, currentDate],
  );

  const isFiltered = Object.values(filter).some((value) => value !== undefined);
  const filterChips = (isFiltered || findings.length >= minFilteredFindingCount) && (
    <FindingFilterChips details={details} filter={filter} onChange={setFilter} />
  );
  const noMatchState = <NoMatchingFindings onClear={() => setFilter({})} />;

  if (isSelecting) {
    return (
      <DueDateSelection
        details={details}
        histories={histories}
        filterChips={filterChips}
        empty={noMatchState}
        onClose={() => setIsSelecting(false)}
      />
    );
  }

  const isDraft = audit.status === 'draft';
  const isClosed = audit.status === 'closed';
  const step = getNextStep(details);
  // A draft's bottom bar holds the camera action, so its header offers the alternative.
  const addAction = isDraft ? actions.addWithoutPhoto : actions.addFinding;
  const findingsLabel = toInlineLabel(profile.findingLabelPlural);

  return (
    <Screen
      layout="fixed"
      onBack={navigation.goBack}
      actions={
        <>
          {isDraft && <IconButton {...actions.export} />}
          <IconButton icon="more" label="More actions" onPress={() => void openMenu()} />
        </>
      }
      bottomBar={<AuditBottomBar step={step} actions={actions} />}
    >
      <AuditFindingList
        details={details}
        histories={histories}
        onPressFinding={(finding) => void openFinding(finding)}
        header={
          <>
            <AuditHeading details={details} onEdit={isClosed ? undefined : actions.edit.onPress} />
            <AuditStatusCard
              details={details}
              counts={counts}
              onSelectState={(state) => setFilter(state === filter.state ? {} : { state })}
            />
            {findings.length > 0 && (
              <SectionHeader
                title={profile.findingLabelPlural}
                action={isClosed ? undefined : { ...addAction, icon: 'plus' }}
              />
            )}
            {findings.length > 0 && filterChips}
          </>
        }
        empty={
          findings.length > 0 ? (
            noMatchState
          ) : (
            <EmptyState
              icon={isDraft ? 'camera' : 'shield-check'}
              title={isDraft ? `No ${findingsLabel} yet` : `No ${findingsLabel}`}
              text={
                isDraft
                  ? 'Photograph the first hazard that you see. If the site is clear, sign off from the menu.'
                  : 'Nothing was raised at this visit.'
              }
              actions={!isClosed && <Button {...addAction} variant="plain" />}
            />
          )
        }
      />
    </Screen>
  );
}
