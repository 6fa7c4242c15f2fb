import type { MarkupShape } from './records/markup';

/** The markup after each edit, oldest first. An empty history is a photo without markup. */
export type MarkupHistory = readonly MarkupShape[][];

/** Treats each stored shape as one edit, so that saved markup can be undone shape by shape. */
export function createMarkupHistory(markup: readonly MarkupShape[]): MarkupHistory {
  return markup.map((_shape, index) => markup.slice(0, index + 1));
}

export function getCurrentMarkup(history: MarkupHistory): MarkupShape[] {
  return history.at(-1) ?? [];
}

export function addShape(history: MarkupHistory, shape: MarkupShape): MarkupHistory {
  return [...history, [...getCurrentMarkup(history), shape]];
}

export function clearMarkup(history: MarkupHistory): MarkupHistory {
  return [...history, []];
}

export function undoEdit(history: MarkupHistory): MarkupHistory {
  return history.slice(0, -1);
}

/** Compares shapes by identity, which every edit preserves. */
export function isSameMarkup(
  first: readonly MarkupShape[],
  second: readonly MarkupShape[],
): boolean {
  return first.length === second.length && first.every((shape, index) => shape === second[index]);
}
