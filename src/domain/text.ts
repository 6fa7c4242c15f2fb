// TinyBase drops strings that start with U+FFFD or equal U+FFFC, and SQLite truncates at U+0000.
// With the `u` flag, the surrogate range matches lone surrogates only.
const unstorableCharacterPattern = /[\0\uFEFF\uFFFC\uFFFD\uD800-\uDFFF]/gu;

export function sanitizeText(text: string): string {
  return text.replace(unstorableCharacterPattern, '').replace(/\r\n?/g, '\n').trim();
}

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

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Lowercases a label for use inside a sentence, unless it is an abbreviation such as "NCR". */
export function toInlineLabel(label: string): string {
  return /^.[^A-Z]*$/.test(label) ? label.toLowerCase() : label;
}

export interface FindingLabels {
  findingLabel: string;
  findingLabelPlural: string;
}

export function formatFindingCount(count: number, labels: FindingLabels): string {
  return formatCount(
    count,
    toInlineLabel(labels.findingLabel),
    toInlineLabel(labels.findingLabelPlural),
  );
}

/** Uses decimal units, as phones and mail services do. */
export function formatByteSize(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} KB`;
  const [value, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 }).format(value)} ${unit}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
