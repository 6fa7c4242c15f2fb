import { useState, type ReactElement } from 'react';

import { FindingListRow } from '../../components/finding-list/finding-list-row';
import {
  allLocations,
  LocationFilterChip,
} from '../../components/finding-list/location-filter-chip';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { RemindersOffBanner } from '../../components/reminders/reminders-off-banner';
import { getDueGroup, type DueGroup } from '../../domain/due-groups';
import type { FindingFilter } from '../../domain/finding-filter';
import type { FindingListItem } from '../../domain/finding-list-item';
import { toInlineLabel } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { useDueCounts, useLocationCounts } from '../../hooks/use-finding-counts';
import { useFindingList } from '../../hooks/use-finding-list';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ChipRow } from '../../ui/filter-chip';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { DueGroupHeader } from './due-group-header';
import { SeverityFilterChip } from './severity-filter-chip';

export function DueScreen(): ReactElement {
  const currentDate = useCurrentDate();
  const pluralLabel = toInlineLabel(useSettings().settings.findingLabelPlural);
  const [location, setLocation] = useState(allLocations);
  const [severityName, setSeverityName] = useState<string | null>(null);
  const filter: FindingFilter = {
    ...location.filter,
    state: 'open',
    severityName: severityName ?? undefined,
  };
  const listQuery = useFindingList(filter);
  const { data: dueCounts } = useDueCounts(filter);
  const { data: locationCounts = [] } = useLocationCounts({ state: 'open' });
  const items = listQuery.data ?? [];
  const isFiltered = location !== allLocations || severityName !== null;

  function clearFilters(): void {
    setLocation(allLocations);
    setSeverityName(null);
  }

  function isInGroup(item: FindingListItem | undefined, group: DueGroup): boolean {
    return item !== undefined && getDueGroup(item.finding.dueDate, currentDate) === group;
  }

  function renderItem({ item, index }: { item: FindingListItem; index: number }): ReactElement {
    const group = getDueGroup(item.finding.dueDate, currentDate);
    const isFirst = !isInGroup(items[index - 1], group);
    return (
      <>
        {isFirst && (
          <DueGroupHeader group={group} count={dueCounts?.[group]} isFirst={index === 0} />
        )}
        <GroupItem isFirst={isFirst} isLast={!isInGroup(items[index + 1], group)}>
          <FindingListRow item={item} />
        </GroupItem>
      </>
    );
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-x"
      title="Nothing due here"
      text={`No open ${pluralLabel} match these filters.`}
      actions={<Button variant="tonal" label="Clear filters" onPress={clearFilters} />}
    />
  ) : (
    <EmptyState
      illustration="calendar"
      title="Nothing is due"
      text={`Open ${pluralLabel} from all your audits appear here, the most urgent first.`}
    />
  );

  return (
    <Screen title="Due" isTab layout="fixed">
      <List
        data={items}
        keyExtractor={({ finding }) => finding.id}
        renderItem={renderItem}
        onEndReached={listQuery.loadNextPage}
        empty={listQuery.data ? emptyState : <QueryPlaceholder query={listQuery} />}
        header={
          (isFiltered || items.length > 0) && (
            <>
              <ChipRow>
                <LocationFilterChip
                  locations={locationCounts.map(({ value }) => value)}
                  value={location}
                  onChange={setLocation}
                />
                <SeverityFilterChip severityName={severityName} onChange={setSeverityName} />
              </ChipRow>
              <RemindersOffBanner />
            </>
          )
        }
      />
    </Screen>
  );
}
