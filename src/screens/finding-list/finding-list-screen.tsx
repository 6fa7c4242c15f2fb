import type { ReactElement } from 'react';

import { ExportFindingsButton } from '../../components/finding-list/export-findings-button';
import { FindingListRow } from '../../components/finding-list/finding-list-row';
import { QueryPlaceholder } from '../../components/query-placeholder';
import { formatFindingCount, joinDetails, toInlineLabel } from '../../domain/text';
import { useFindingCount, useFindingList } from '../../hooks/use-finding-list';
import { useSettings } from '../../hooks/use-settings';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function FindingListScreen({ route, navigation }: ScreenProps<'FindingList'>): ReactElement {
  const { title, subtitle, filter } = route.params;
  const { settings } = useSettings();
  const listQuery = useFindingList(filter);
  const { data: findingCount = 0 } = useFindingCount(filter);
  const items = listQuery.data ?? [];

  const emptyState = (
    <EmptyState
      icon="search-x"
      title={`No ${toInlineLabel(settings.findingLabelPlural)} here`}
      text="Go back to see the other figures."
    />
  );

  return (
    <Screen
      title={title}
      layout="fixed"
      onBack={navigation.goBack}
      actions={items.length > 0 && <ExportFindingsButton title={title} filter={filter} />}
    >
      <List
        data={items}
        keyExtractor={({ finding }) => finding.id}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <FindingListRow item={item} />
          </GroupItem>
        )}
        onEndReached={listQuery.loadNextPage}
        empty={listQuery.data ? emptyState : <QueryPlaceholder query={listQuery} />}
        header={
          findingCount > 0 && (
            <Text variant="bodySmall" color="secondary">
              {joinDetails([formatFindingCount(findingCount, settings), subtitle])}
            </Text>
          )
        }
      />
    </Screen>
  );
}
