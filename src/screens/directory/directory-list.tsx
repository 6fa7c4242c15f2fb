import type { ComponentType, ReactElement } from 'react';

import { DirectoryEmptyState } from '../../components/directory/directory-empty-state';
import type { DirectoryKind } from '../../components/directory/directory-kinds';
import { useDirectoryEntries } from '../../hooks/use-directory';
import type { DirectoryEntry, DirectoryTableName } from '../../storage/directory-records';
import { Button, type ButtonProps } from '../../ui/button';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';

interface DirectoryListProps<Name extends DirectoryTableName> {
  kind: DirectoryKind<Name>;
  searchText: string;
  EntryRow: ComponentType<{ entry: DirectoryEntry<Name> }>;
  addButton: ButtonProps;
}

export function DirectoryList<Name extends DirectoryTableName>({
  kind,
  searchText,
  EntryRow,
  addButton,
}: DirectoryListProps<Name>): ReactElement {
  const query = useDirectoryEntries(kind.tableName, searchText);
  const entries = query.data ?? [];
  return (
    <List
      data={entries}
      keyExtractor={({ record }) => record.id}
      onEndReached={query.loadNextPage}
      hasFloatingButton
      empty={
        <DirectoryEmptyState
          kind={kind}
          query={query}
          searchText={searchText}
          actions={<Button {...addButton} />}
        />
      }
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow entry={item} />
        </GroupItem>
      )}
    />
  );
}
