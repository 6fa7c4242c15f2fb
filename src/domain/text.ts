// TinyBase drops strings that start with U+FFFD or equal U+FFFC, and SQLite truncates at U+0000.
// With the `u` flag, the surrogate range matches lone surrogates only.
const unstorableCharacterPattern = /[\0\uFEFF\uFFFC\uFFFD\uD800-\uDFFF]/gu;

export function sanitizeText(text: string): string {
  return text.replace(unstorableCharacterPattern, '').replace(/\r\n?/g, '\n').trim();
}

/** Removes the characters that XML 1.0 forbids, except U+000B and U+000C. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[\0-\x08\x0E-\x1F\uFFFE\uFFFF]/g, '');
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

export function getFindingLabel(count: number, labels: FindingLabels): string {
  return count === 1 ? labels.findingLabel : labels.findingLabelPlural;
}

export function formatFindingCount(count: number, labels: FindingLabels): string {
  return `${count} ${toInlineLabel(getFindingLabel(count, labels))}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `text` on one line, with an ellipsis if it exceeds `maxLength` code points. */
export function truncateLine(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}
