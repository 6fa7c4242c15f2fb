import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the JSON text of an example in the format's documentation. */
export function readDocumentedExample(kind: 'request' | 'response') {
  const page = readFileSync(join(__dirname, '../../../docs/bundle-format.md'), 'utf8');
  const examples = [...page.matchAll(/```json\n([^`]+)```/g)].map((match) => String(match[1]));
  const example = examples.find((text) => JSON.parse(text).kind === kind);
  if (!example) throw new Error(`bundle-format.md has no example of kind ${kind}`);
  return example;
}
