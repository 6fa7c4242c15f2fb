import { getAuditTimeline } from '../../domain/audit-timeline';
import { formatDateTime } from '../../domain/format-date';
import type { Signature } from '../../domain/records/signature';
import { joinDetails } from '../../domain/text';
import { html, renderText, type Html } from './html';
import type { ImageUris, Report } from './report';
import { renderHeading } from './report-elements';

const signaturesPerRow = 2;

function renderSignature(signature: Signature, report: Report, imageUris: ImageUris): Html {
  const { role, roundNumber, signedAt } = signature;
  const uri = imageUris.get(signature.imagePath);
  const hasSeveralRounds = report.details.signatures.some(
    (other) => other.roundNumber !== roundNumber,
  );
  const caption = joinDetails([
    role === 'auditor' ? 'Auditor' : 'Auditee',
    hasSeveralRounds && `Round ${roundNumber}`,
    `Signed ${formatDateTime(signedAt)}`,
  ]);
  const isOutdated = role === 'auditor' && signature.id !== report.details.audit.auditorSignatureId;
  return html`<div class="signature">
    <div class="signature-image">
      ${uri ? html`<img alt="Signature" src="${uri}" />` : 'Signature image not available'}
    </div>
    ${renderText(signature.signerName, 'strong')} ${renderText(caption, 'caption')}
    ${isOutdated && renderText('Signed an earlier version of this audit', 'caption')}
  </div>`;
}

function renderMissingSignature({ details }: Report): Html {
  return html`<div class="signature">
    <div class="signature-image">Not signed</div>
    ${renderText(details.audit.auditorName, 'strong')}
    <div class="caption">Auditor</div>
  </div>`;
}

function renderTimeline({ details, createdAt }: Report): Html {
  const events = [
    ...getAuditTimeline(details).reverse(),
    { title: 'Report created', detail: '', occurredAt: createdAt },
  ];
  const rows = events.map(({ title, detail, occurredAt }) => {
    return html`<div class="event unbroken">
      <div>${formatDateTime(occurredAt)}</div>
      <b>${title}</b>
      ${renderText(detail)}
    </div>`;
  });
  return html`<div class="timeline unbroken">${rows}</div>`;
}

/** The signatures of every round, then the audit's timeline. */
export function renderSignOff(report: Report, imageUris: ImageUris): Html {
  const blocks = report.details.signatures.map((signature) =>
    renderSignature(signature, report, imageUris),
  );
  if (report.isDraft) blocks.push(renderMissingSignature(report));

  const rowCount = Math.max(Math.ceil(blocks.length / signaturesPerRow), 1);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const start = rowIndex * signaturesPerRow;
    // The heading and the timeline share a block with a row, so that neither is alone on a page.
    return html`<div class="unbroken">
      ${rowIndex === 0 && renderHeading(report.details.profile.reportHeadings.signOff)}
      <div class="signature-row">${blocks.slice(start, start + signaturesPerRow)}</div>
      ${rowIndex === rowCount - 1 && renderTimeline(report)}
    </div>`;
  });
  return html`<section class="sign-off">${rows}</section>`;
}
