import { sanitizeText } from './text';

// Letters whose diacritic or ligature has no Unicode decomposition.
const baseLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Removes case and accents, so that stored text and a search term compare by substring. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => baseLetters[letter] ?? letter)
    .replace(/[\u2018\u2019]/g, "'");
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(sanitizeText(searchText)).split(/\s+/).filter(Boolean);
}

/** True if `text` contains every term of `searchText`, ignoring case and accents. */
export function containsSearchTerms(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(searchText).every((term) => normalizedText.includes(term));
}
