import type { FindingInput } from './records/finding';
import type { Severity } from './records/severity';
import { containsSearchTerms, normalizeSearchText } from './search-terms';

export type SuggestedValues = Pick<
  FindingInput,
  'description' | 'hazardCode' | 'severityId' | 'requiredAction'
>;

export interface FindingSuggestion extends SuggestedValues {
  source: 'history' | 'builtIn';
}

const maxSuggestionCount = 12;
/** A use counts half as much after this many later findings, which is about one site visit. */
const halfLifeFindingCount = 60;

/** `severityFraction` is the position on the user's scale, from 0 (lowest) to 1 (highest). */
const commonHazards = [
  {
    description: 'Guard missing',
    severityFraction: 1,
    hazardCode: '1910.212',
    requiredAction: 'Stop the machine and fit the guard.',
  },
  {
    description: 'Walkway obstructed',
    severityFraction: 0,
    hazardCode: '1910.22',
    requiredAction: 'Clear the walkway and keep it clear.',
  },
  {
    description: 'PPE not worn',
    severityFraction: 0.5,
    hazardCode: '1910.132',
    requiredAction: 'Provide the required PPE and check that it is worn.',
  },
  {
    description: 'Unprotected edge',
    severityFraction: 1,
    hazardCode: '1926.501',
    requiredAction: 'Keep people away until edge protection is fitted.',
  },
  {
    description: 'Exit route blocked',
    severityFraction: 1,
    hazardCode: '1910.37',
    requiredAction: 'Clear the exit route.',
  },
  {
    description: 'Damaged cable',
    severityFraction: 0.5,
    hazardCode: '1910.305',
    requiredAction: 'Take the cable out of use and replace it.',
  },
  {
    description: 'Ladder not secured',
    severityFraction: 0.5,
    hazardCode: '1926.1053',
    requiredAction: 'Secure the ladder before it is used again.',
  },
  {
    description: 'Spill on the floor',
    severityFraction: 0.5,
    hazardCode: '1910.22',
    requiredAction: 'Clean up the spill and stop its source.',
  },
  {
    description: 'Extinguisher not accessible',
    severityFraction: 0.5,
    hazardCode: '1910.157',
    requiredAction: 'Clear the access to the extinguisher.',
  },
  {
    description: 'Chemical container not labelled',
    severityFraction: 0,
    hazardCode: '1910.1200',
    requiredAction: 'Identify the contents and label the container.',
  },
];

export function getBuiltInSuggestions(
  severities: readonly Severity[],
  suggestsOshaCodes: boolean,
): FindingSuggestion[] {
  return commonHazards.map(({ severityFraction, hazardCode, ...texts }) => ({
    ...texts,
    source: 'builtIn',
    hazardCode: suggestsOshaCodes ? hazardCode : '',
    severityId: severities[Math.round(severityFraction * (severities.length - 1))]?.id ?? '',
  }));
}

/**
 * Returns distinct descriptions that match `searchText`: the frequent and recent ones of
 * `earlierFindings` (newest first) with the values of their latest use, then `builtInSuggestions`.
 */
export function rankSuggestions(
  searchText: string,
  earlierFindings: readonly SuggestedValues[],
  builtInSuggestions: readonly FindingSuggestion[],
): FindingSuggestion[] {
  const entriesByKey = new Map<string, { suggestion: FindingSuggestion; score: number }>();
  function addScore(suggestion: FindingSuggestion, score: number): void {
    const key = normalizeSearchText(suggestion.description);
    const entry = entriesByKey.get(key) ?? { suggestion, score: 0 };
    entriesByKey.set(key, { ...entry, score: entry.score + score });
  }
  earlierFindings.forEach((values, index) =>
    addScore({ ...values, source: 'history' }, 0.5 ** (index / halfLifeFindingCount)),
  );
  builtInSuggestions.forEach((suggestion) => addScore(suggestion, 0));
  return [...entriesByKey.values()]
    .sort((first, second) => second.score - first.score)
    .map(({ suggestion }) => suggestion)
    .filter(({ description }) => containsSearchTerms(description, searchText))
    .slice(0, maxSuggestionCount);
}
