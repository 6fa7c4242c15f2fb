import type { ReactElement, ReactNode } from 'react';

import type { StorageQuery } from '../../hooks/use-storage-query';
import type { DirectoryTableName } from '../../storage/directory-records';
import { EmptyState } from '../../ui/empty-state';
import { QueryPlaceholder } from '../query-placeholder';
import type { DirectoryKind } from './directory-kinds';

interface DirectoryEmptyStateProps<Name extends DirectoryTableName> {
  kind: DirectoryKind<Name>;
  query: StorageQuery<unknown>;
  searchText: string;
  actions?: ReactNode;
}

/** What a list of locations or contacts shows while it has no rows. */
export function DirectoryEmptyState<Name extends DirectoryTableName>({
  kind,
  query,
  searchText,
  actions,
}: DirectoryEmptyStateProps<Name>): ReactElement {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-x"
        title={`No matching ${kind.tableName}`}
        text={`Check the spelling, or add a new ${kind.noun}.`}
      />
    );
  }
  return (
    <EmptyState
      illustration={kind.illustration}
      title={`No ${kind.tableName} yet`}
      text={kind.emptyText}
      actions={actions}
    />
  );
}
