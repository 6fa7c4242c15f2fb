/** Keeps increasing after the clock is set back and after an older backup is restored. */
export function getNextRevision(previousRevision: number, epochMs: number): number {
  return Math.max(previousRevision + 1, epochMs);
}

export function compareByRevision(
  first: { id: string; revision: number },
  second: { id: string; revision: number },
): number {
  return first.revision - second.revision || (first.id < second.id ? -1 : 1);
}
