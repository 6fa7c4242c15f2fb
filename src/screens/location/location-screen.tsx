import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AuditRow } from '../../components/audit-row';
import { FindingListRow } from '../../components/finding-list/finding-list-row';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { QueryScreen } from '../../components/query-screen';
import type { FindingListItem } from '../../domain/finding-list-item';
import { toInlineLabel } from '../../domain/text';
import { useAuditList } from '../../hooks/use-audit-list';
import { useDirectoryEntry } from '../../hooks/use-directory';
import { useFindingList } from '../../hooks/use-finding-list';
import { usePlatform } from '../../hooks/use-service-context';
import { useSettings } from '../../hooks/use-settings';
import type { ScreenProps } from '../../navigation/routes';
import type { AuditListRow } from '../../storage/audit-list';
import type { DirectoryEntry } from '../../storage/directory-records';
import { BottomBar } from '../../ui/bottom-bar';
import { EmptyState } from '../../ui/empty-state';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { HeaderButton } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { LocationSummary } from './location-summary';

function LocationDetails({ entry }: { entry: DirectoryEntry<'locations'> }): ReactElement {
  const navigation = useNavigation();
  const { crypto } = usePlatform();
  const pluralLabel = toInlineLabel(useSettings().settings.findingLabelPlural);
  const locationId = entry.record.id;
  const [segment, setSegment] = useState<'audits' | 'findings'>('audits');
  const auditQuery = useAuditList({ locationId });
  const findingQuery = useFindingList({ locationId, state: 'open' });
  const hasAudits = entry.auditCount > 0;
  const query = hasAudits && segment === 'findings' ? findingQuery : auditQuery;
  const items = query.data ?? [];

  const emptyState = hasAudits ? (
    <EmptyState
      icon="circle-check"
      tone="success"
      title="Nothing open"
      text={`This location has no open ${pluralLabel}.`}
    />
  ) : (
    <EmptyState
      icon="clipboard-list"
      title="No audits here yet"
      text="Start the first one, and this location’s history will build up here."
    />
  );

  return (
    <Screen
      layout="fixed"
      onBack={navigation.goBack}
      actions={
        <HeaderButton
          label="Edit"
          accessibilityLabel="Edit location"
          variant="plain"
          onPress={() => navigation.navigate('LocationEditor', { locationId })}
        />
      }
      bottomBar={
        <BottomBar
          primary={{
            label: 'New audit here',
            icon: 'plus',
            onPress: () =>
              navigation.navigate('AuditEditor', { auditId: crypto.createUuid(), locationId }),
          }}
        />
      }
    >
      <List<AuditListRow | FindingListItem>
        data={items}
        keyExtractor={(item) => ('finding' in item ? item.finding.id : item.id)}
        getItemType={(item) => ('finding' in item ? 'finding' : 'audit')}
        onEndReached={query.loadNextPage}
        header={
          <>
            <LocationSummary entry={entry} />
            {hasAudits && (
              <SegmentedControl
                label="Show"
                value={segment}
                onChange={setSegment}
                options={[
                  { value: 'audits', label: 'Audits' },
                  { value: 'findings', label: `Open ${pluralLabel}` },
                ]}
              />
            )}
          </>
        }
        empty={query.data ? emptyState : <QueryPlaceholder query={query} />}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {'finding' in item ? (
              <FindingListRow item={item} showsLocation={false} />
            ) : (
              <AuditRow audit={item} />
            )}
          </GroupItem>
        )}
      />
    </Screen>
  );
}

export function LocationScreen({ route }: ScreenProps<'Location'>): ReactElement {
  const query = useDirectoryEntry('locations', route.params.locationId);
  return (
    <QueryScreen query={query}>
      {(entry) => <LocationDetails key={entry.record.id} entry={entry} />}
    </QueryScreen>
  );
}
