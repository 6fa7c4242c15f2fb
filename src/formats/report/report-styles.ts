import type { Settings } from '../../domain/records/settings';
import fontsByWeight from './report-fonts.json';

export const pageMarginPt = 42;

// Paper is white in both themes, so these are the light theme's colors.
const colors = {
  text: '#121A24',
  secondaryText: '#434E5C',
  divider: '#E1E5EB',
  border: '#737F8E',
  background: '#F2F4F7',
  accent: '#0B4A9E',
  alert: '#931414',
};

const fontFamily = "Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

const fontFaces = Object.entries(fontsByWeight).map(
  ([weight, base64]) => `@font-face {
  font-family: Inter; font-weight: ${weight}; font-display: swap;
  src: url(data:font/woff2;base64,${base64}) format('woff2');
}`,
);

/** Escapes every symbol, so that `text` can end neither the string nor the style element. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /[^A-Za-z0-9\u00A0-\uFFFD]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

/** Chromium prints the margin boxes. WebKit ignores them and prints no footer. */
export function createPageStyles(
  paperSize: Settings['paperSize'],
  footerText: string,
  pagePrefix: string,
): string {
  const footerStyle = `font: 7.5pt ${fontFamily}; color: ${colors.secondaryText};
    white-space: nowrap; vertical-align: top; margin-top: 8pt; padding-top: 6pt;
    border-top: 0.5pt solid ${colors.divider};`;
  return `@page {
  size: ${paperSize}; margin: ${pageMarginPt}pt;
  @bottom-left { content: ${toCssString(footerText)}; ${footerStyle} }
  @bottom-right {
    content: ${toCssString(pagePrefix)} counter(page) " of " counter(pages); ${footerStyle}
  }
}`;
}

// Widths are relative, because WebKit and Chromium lay a page out at different widths.
export const reportStyles = `
${fontFaces.join('\n')}
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 9.5pt/1.45 ${fontFamily}; color: ${colors.text}; background: #FFFFFF;
  overflow-wrap: anywhere; font-variant-ligatures: none; text-rendering: geometricPrecision;
}
b, .strong { font-weight: 600; }
.caption { font-size: 8pt; color: ${colors.secondaryText}; }
.alert { color: ${colors.alert}; }
.unbroken, tr { page-break-inside: avoid; break-inside: avoid; }
section { margin-top: 16pt; }
h1 { font-size: 26pt; line-height: 1.15; font-weight: 700; letter-spacing: -0.03em; margin-bottom: 14pt; }
h2, h3 { font-size: 12pt; line-height: 1.3; font-weight: 600; letter-spacing: -0.015em; }
h2, .finding-heading { padding-bottom: 5pt; border-bottom: 1.5pt solid ${colors.text}; }
h2 { break-after: avoid; }
.paragraph { margin-top: 9pt; }

header { display: flex; align-items: center; gap: 7pt; margin-bottom: 15pt; }
header .chip { margin-left: auto; }
.logo { flex: none; height: 30pt; max-width: 35%; object-fit: contain; border-radius: 4pt; }
.company { font-size: 11.5pt; font-weight: 700; letter-spacing: -0.02em; }
.report-heading { font-size: 11pt; font-weight: 600; color: ${colors.accent}; margin-bottom: 2pt; }
.draft-notice { margin-bottom: 12pt; padding: 6pt 10pt; border-radius: 5pt; }
.cover { display: block; width: 100%; height: 140pt; margin-top: 15pt; object-fit: cover; border-radius: 5pt; }
.facts { display: grid; grid-template-columns: repeat(4, 1fr); gap: 7pt 10pt; }

.chip {
  display: inline-flex; flex: none; align-items: center; gap: 3.5pt; padding: 2pt 6.5pt 2pt 5.5pt;
  border-radius: 10pt; font-size: 8pt; font-weight: 600; white-space: nowrap; vertical-align: middle;
}
.chip svg {
  flex: none; width: 8.5pt; height: 8.5pt; fill: none; stroke: currentColor; stroke-width: 2.4;
  stroke-linecap: round; stroke-linejoin: round; overflow: visible;
}
.neutral { color: #36414F; background: #E7EBF0; }
.info { color: #0A428C; background: #E2EDFC; }
.warning, .draft-notice { color: #6B3D00; background: #FFEFCF; }
.danger { color: ${colors.alert}; background: #FDE8E6; }
.success { color: #0B5231; background: #DFF4E7; }

.severity { display: inline-flex; align-items: center; gap: 4pt; vertical-align: top; }
.bars { display: inline-flex; flex: none; align-items: flex-end; gap: 1pt; height: 10pt; }
i { display: block; background: ${colors.divider}; }
.bars i { width: 3pt; border-radius: 0.75pt; }
i.lowest { background: #5B7FA6; }
i.middle { background: #C77700; }
i.highest { background: #D12B20; }

.totals { display: flex; gap: 8pt; margin-top: 8pt; }
.total { flex: 1 1 0; }
.figure { font-size: 18pt; line-height: 1.25; font-weight: 700; }
.distribution { flex: 0 0 37%; padding-top: 5pt; }
.severity-bar { display: flex; gap: 2pt; }
.severity-bar i { height: 9pt; min-width: 4pt; border-radius: 2.5pt; }
.legend { display: flex; flex-wrap: wrap; gap: 2pt 9pt; margin-top: 6pt; font-size: 8pt; }
.legend-item { display: inline-flex; gap: 4pt; overflow-wrap: normal; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 9pt; }
th, td { padding: 5.5pt 6pt 5.5pt 0; text-align: left; border-bottom: 0.5pt solid ${colors.divider}; }
th { padding-top: 10pt; font-size: 8pt; font-weight: 600; color: ${colors.secondaryText}; }

.finding, .sign-off { margin-top: 24pt; }
.finding-heading { display: flex; align-items: center; gap: 8pt; }
.finding-heading h3 { flex: 1 1 0; font-size: 11pt; font-weight: 700; }
.finding-heading .severity { max-width: 25%; }
.finding .facts, .remarks, .photo-row, .note { margin-top: 8pt; }
.remarks { font-size: 8.5pt; font-weight: 600; color: ${colors.accent}; }
.photo-row { display: flex; align-items: flex-start; gap: 10pt; }
.photo-row > * { flex-basis: 0; }
.photo-row .facts { grid-template-columns: 1fr 1fr; margin-top: 0; }
.photo-row .facts, .photo-row .note { margin-left: 4pt; }
figure img { display: block; width: 100%; object-fit: contain; border-radius: 4pt; }
figcaption { margin-top: 3pt; }
.placeholder {
  display: flex; align-items: center; justify-content: center; border-radius: 4pt;
  color: ${colors.secondaryText}; background: ${colors.background};
}
.history-row { display: flex; gap: 10pt; break-inside: avoid; }
.history-row + .history-row { margin-top: 8pt; border-top: 0.5pt solid ${colors.divider}; }
.history-row > div { flex: 1 1 0; }

.signature-row { display: grid; grid-template-columns: 1fr 1fr; gap: 30pt; padding-top: 8pt; }
.signature-image {
  display: flex; align-items: center; height: 54pt; margin-bottom: 5pt;
  color: ${colors.secondaryText}; border-bottom: 0.5pt solid ${colors.border};
}
.signature-image img { height: 50pt; max-width: 100%; object-fit: contain; }
.timeline { margin-top: 16pt; padding: 7pt 10pt; border-radius: 5pt; background: ${colors.background}; }
.event {
  display: grid; grid-template-columns: 24% 28% 1fr; gap: 6pt; padding: 1.5pt 0;
  font-size: 8pt; color: ${colors.secondaryText};
}
`;
