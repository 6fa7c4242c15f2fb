import { useState, type ReactElement } from 'react';

import { AuditRow } from '../../components/audit-row';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { RemindersOffBanner } from '../../components/reminders/reminders-off-banner';
import { getStatusLabel } from '../../domain/audit-status';
import { auditStatuses, type AuditOrigin, type AuditStatus } from '../../domain/records/audit';
import { toInlineLabel } from '../../domain/text';
import { useAuditList } from '../../hooks/use-audit-list';
import { useSettings } from '../../hooks/use-settings';
import type { AuditCounts } from '../../storage/audit-list';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';

const origins: readonly AuditOrigin[] = ['owned', 'received'];

const statusesByOrigin: Record<AuditOrigin, readonly AuditStatus[]> = {
  owned: auditStatuses,
  received: ['sent', 'in_review', 'responded', 'closed'],
};

interface SegmentedAuditListProps {
  counts: AuditCounts;
  onImport: () => void;
}

export function SegmentedAuditList({ counts, onImport }: SegmentedAuditListProps): ReactElement {
  const { settings } = useSettings();
  const [origin, setOrigin] = useState<AuditOrigin>(counts.owned > 0 ? 'owned' : 'received');
  const [status, setStatus] = useState<AuditStatus>();
  const [searchText, setSearchText] = useState('');
  const [previousCounts, setPreviousCounts] = useState(counts);
  const query = useAuditList({ origin, status, searchText });
  const isSegmentEmpty = counts[origin] === 0;
  const audits = isSegmentEmpty ? [] : (query.data ?? []);

  function selectOrigin(selectedOrigin: AuditOrigin): void {
    setOrigin(selectedOrigin);
    setStatus(undefined);
  }

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText('');
  }

  // Shows an audit that was just created or imported, which the segment or a filter could hide.
  if (counts !== previousCounts) {
    setPreviousCounts(counts);
    const originWithNewAudit = origins.find((name) => counts[name] > previousCounts[name]);
    if (originWithNewAudit) {
      setOrigin(originWithNewAudit);
      clearFilters();
    }
  }

  function renderEmptyState(): ReactElement {
    if (isSegmentEmpty) return <EmptySegment origin={origin} onImport={onImport} />;
    // Without a filter, an empty result is the previous query's data.
    const isFiltered = status !== undefined || searchText !== '';
    if (!query.data || !isFiltered) return <QueryPlaceholder query={query} />;
    return (
      <EmptyState
        icon="search-x"
        title="No matching audits"
        text="Try other words, or another status."
        actions={<Button label="Show all audits" variant="tonal" onPress={clearFilters} />}
      />
    );
  }

  return (
    <List
      hasFloatingButton
      data={audits}
      keyExtractor={({ id }) => id}
      onEndReached={query.loadNextPage}
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === audits.length - 1}>
          <AuditRow audit={item} />
        </GroupItem>
      )}
      empty={renderEmptyState()}
      header={
        <>
          <RemindersOffBanner />
          <SegmentedControl
            label="Audits to show"
            value={origin}
            onChange={selectOrigin}
            options={[
              { value: 'owned', label: 'Owned', count: counts.owned },
              { value: 'received', label: 'Received', count: counts.received },
            ]}
          />
          {!isSegmentEmpty && (
            <>
              <SearchField
                label={`Search audits and ${toInlineLabel(settings.findingLabelPlural)}`}
                value={searchText}
                onChangeText={setSearchText}
              />
              <ChipRow>
                {[undefined, ...statusesByOrigin[origin]].map((option) => (
                  <FilterChip
                    key={option ?? 'all'}
                    label={option ? getStatusLabel({ origin, status: option }) : 'All'}
                    isSelected={option === status}
                    onPress={() => setStatus(option)}
                  />
                ))}
              </ChipRow>
            </>
          )}
        </>
      }
    />
  );
}

function EmptySegment(props: { origin: AuditOrigin; onImport: () => void }): ReactElement {
  if (props.origin === 'owned') {
    return (
      <EmptyState
        illustration="clipboard"
        title="No audits of your own"
        text="Audits that you start on this phone appear here."
      />
    );
  }
  return (
    <EmptyState
      illustration="inbox"
      title="No received audits"
      text="Tap the file that an auditor sent you by mail or chat, or choose it here."
      actions={
        <Button label="Choose a file" icon="download" variant="tonal" onPress={props.onImport} />
      }
    />
  );
}
