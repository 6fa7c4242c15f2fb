import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StorageQuery } from '../hooks/use-storage-query';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { QueryPlaceholder } from './query-placeholder';

interface QueryScreenProps<T> {
  /** Null data means that the record does not exist. */
  query: StorageQuery<T | null>;
  children: (data: T) => ReactElement;
}

/** Shows a stack screen's loading, error and missing states, and otherwise `children`. */
export function QueryScreen<T>({ query, children }: QueryScreenProps<T>): ReactElement {
  const navigation = useNavigation();
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen onBack={navigation.goBack}>
      {query.data === null ? (
        <EmptyState illustration="search" title="No longer here" text="This item was deleted." />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
