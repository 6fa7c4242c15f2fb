import { removeControlCharacters } from '../../domain/text';

/** Markup that is safe to embed. Any plain string in an `html` template is escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function escapeHtml(text: string): string {
  return removeControlCharacters(text).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'string' || typeof value === 'number') return escapeHtml(String(value));
  if ('markup' in value) return value.markup;
  // Unlike `join`, concatenation lets the engine avoid copying each photo's base64 once more.
  return value.reduce<string>((markup, element) => markup + toMarkup(element), '');
}

export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = '';
  for (const [index, literal] of literals.entries()) {
    markup += literal + toMarkup(values[index] ?? null);
  }
  return { markup };
}

/** Renders user text with its line breaks, in its own writing direction. */
export function renderText(text: string, className = ''): Html | null {
  if (text === '') return null;
  const lines = { markup: escapeHtml(text).replace(/[\n\v\f]/g, '<br>') };
  return html`<div class="${className}" dir="auto">${lines}</div>`;
}

/** `base64` has no character that needs escaping. */
export function createDataUri(mimeType: 'image/jpeg' | 'image/png', base64: string): Html {
  return { markup: `data:${mimeType};base64,${base64}` };
}
