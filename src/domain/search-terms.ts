import { normalizeSearchText, splitSearchTerms } from './text';

/** True if `text` contains every term of `searchText`, ignoring case and accents. */
export function containsSearchTerms(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(searchText).every((term) => normalizedText.includes(term));
}
