import { getStatusLabel } from '../../domain/audit-status';
import { findingStateLabels, getFindingState } from '../../domain/finding-state';
import type { Audit } from '../../domain/records/audit';
import type { Finding } from '../../domain/records/finding';
import type { SeverityLevel } from '../../domain/records/severity';
import { findingStateStyles, getStatusStyle, type StatusStyle } from '../../domain/status-styles';
import { html, renderText, type Html } from './html';

const circlePath = 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0-20 0';

/** Stroked paths on a 24-unit grid. */
const iconPaths: Record<StatusStyle['icon'], string> = {
  'circle-dashed': circlePath,
  signature: 'M2 16C8 14 11 3 8 3S6 18 10 16s3-5 4-5s0 4 2 4s3-2 6-2M2 21h20',
  'circle-check': `${circlePath}M8 12l3 3l5-6`,
  ban: `${circlePath}M5 5l14 14`,
  flag: 'M5 22V3h15l-3 6l3 6H5',
  repeat: 'M4 11V6h16l-4-4M20 13v5H4l4 4',
  pencil: 'M3 21l1-6L16 3l5 5L9 20z',
  inbox: 'M3 13l3-8h12l3 8v6H3zM3 13h5l2 3h4l2-3h5',
  send: 'M22 2L15 22l-4-9l-9-4zL11 13',
  eye: 'M2 12q10-14 20 0q-10 14-20 0M9.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
};

function renderChip(label: string, { icon, tone }: StatusStyle): Html {
  const svg = html`<svg viewBox="0 0 24 24"><path d="${iconPaths[icon]}" /></svg>`;
  return html`<span class="chip ${tone}">${svg}${label}</span>`;
}

export function renderStatusChip(audit: Audit): Html {
  return renderChip(getStatusLabel(audit), getStatusStyle(audit));
}

export function renderStateChip(finding: Finding): Html {
  const state = getFindingState(finding);
  return renderChip(findingStateLabels[state], findingStateStyles[state]);
}

export function getSeverityClass({ index, count }: SeverityLevel): string {
  if (index === count - 1) return 'highest';
  return index === 0 ? 'lowest' : 'middle';
}

export function renderSeverity(level: SeverityLevel | null): Html | null {
  if (level === null) return null;
  const bars = Array.from({ length: level.count }, (_, index) => {
    const heightPercent = Math.round(40 + (60 * index) / (level.count - 1));
    const className = index <= level.index ? getSeverityClass(level) : '';
    return html`<i class="${className}" style="height: ${heightPercent}%"></i>`;
  });
  const indicator = html`<span class="bars">${bars}</span>`;
  return html`<span class="severity">${indicator}<b dir="auto">${level.name}</b></span>`;
}

export interface Fact {
  label: string;
  value: string;
  detail?: string;
  isAlert?: boolean;
}

/** Omits the facts that have no value. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts
    .filter(({ value }) => value !== '')
    .map(({ label, value, detail = '', isAlert = false }) => {
      return html`<div>
        <div class="caption">${label}</div>
        ${renderText(value, isAlert ? 'strong alert' : 'strong')} ${renderText(detail, 'caption')}
      </div>`;
    });
  return html`<div class="facts">${items}</div>`;
}

export function renderHeading(text: string): Html {
  return html`<h2 dir="auto">${text}</h2>`;
}
