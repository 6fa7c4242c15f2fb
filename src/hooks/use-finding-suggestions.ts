import {
  getBuiltInSuggestions,
  rankSuggestions,
  type FindingSuggestion,
} from '../domain/finding-suggestions';
import {
  readEarlierFindings,
  readRecentHazardCodes,
  readRecentLocationValues,
  type LocationValueColumn,
} from '../storage/suggestion-queries';
import { useSettings } from './use-settings';
import { useStorageQuery } from './use-storage-query';

// Suggestions are optional, so each hook returns an empty list while loading or after a failed read.

export function useFindingSuggestions(searchText: string, findingId: string): FindingSuggestion[] {
  const { settings, severities } = useSettings();
  const { data } = useStorageQuery(['findingSuggestions', searchText, findingId], async (storage) =>
    rankSuggestions(
      searchText,
      await readEarlierFindings(storage, searchText, findingId),
      getBuiltInSuggestions(severities, settings.suggestsOshaCodes),
    ),
  );
  return data ?? [];
}

export function useRecentHazardCodes(): string[] {
  return useStorageQuery(['recentHazardCodes'], readRecentHazardCodes).data ?? [];
}

export function useRecentLocationValues(
  column: LocationValueColumn,
  locationId: string | null,
): string[] {
  const { data } = useStorageQuery(['recentLocationValues', column, locationId], (storage) =>
    readRecentLocationValues(storage, column, locationId),
  );
  return data ?? [];
}
