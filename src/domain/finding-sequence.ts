import type { FindingHistory } from './finding-history';

/** Returns the first match after `currentFindingId`, wrapping around, and never that finding. */
export function findNextFindingId(
  histories: readonly FindingHistory[],
  currentFindingId: string | undefined,
  isMatch: (history: FindingHistory) => boolean,
): string | undefined {
  const currentIndex = histories.findIndex(({ finding }) => finding.id === currentFindingId);
  const candidates = [
    ...histories.slice(currentIndex + 1),
    ...histories.slice(0, Math.max(currentIndex, 0)),
  ];
  return candidates.find(isMatch)?.finding.id;
}
