// Writes the Inter subsets that the PDF report embeds. The print engines cannot load app fonts.
import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const outputPath = 'src/formats/report/report-fonts.json';
const fontNamesByWeight = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };
/** Basic Latin, Latin-1 with Latin Extended-A, Romanian letters, punctuation, the euro sign. */
const codePointRanges = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x202f],
  [0x20ac, 0x20ac],
] as const;

const characters = codePointRanges
  .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index))
  .map((codePoint) => String.fromCodePoint(codePoint))
  .join('');

const base64ByWeight: Record<string, string> = {};
for (const [weight, name] of Object.entries(fontNamesByWeight)) {
  const font = await readFile(`node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  // Contextual alternates have no Unicode mapping, so text copied from the PDF would lose them.
  const options = { targetFormat: 'woff2', noLayoutClosure: true } as const;
  base64ByWeight[weight] = (await subsetFont(font, characters, options)).toString('base64');
}
await writeFile(outputPath, `${JSON.stringify(base64ByWeight, null, 2)}\n`);
