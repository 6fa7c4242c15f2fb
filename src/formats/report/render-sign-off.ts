import type { Timestamp } from '../../domain/calendar-date';
import { formatDateTime } from '../../domain/format-date';
import type { Signature } from '../../domain/records/signature';
import { joinDetails } from '../../domain/text';
import { html, renderText, type Html } from './html';
import type { ImageUris, Report } from './report';
import { renderFacts, renderHeading, type Fact } from './report-elements';

const signaturesPerRow = 2;

function renderSignature(signature: Signature, report: Report, imageUris: ImageUris): Html {
  const { role, roundNumber, signedAt } = signature;
  const uri = imageUris.get(signature.imagePath);
  const hasSeveralRounds = report.signatures.some((other) => other.roundNumber !== roundNumber);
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

function createDateFact(label: string, timestamp: Timestamp | null | undefined): Fact {
  return { label, value: timestamp ? formatDateTime(timestamp) : '' };
}

function renderKeyDates({ details, createdAt }: Report): Html {
  const { audit, bundleLog } = details;
  const requests = bundleLog.filter(({ purpose }) => purpose === 'request');
  const responses = bundleLog.filter(({ purpose }) => ['response', 'progress'].includes(purpose));
  const isOwned = audit.origin === 'owned';
  return renderFacts([
    createDateFact(isOwned ? 'First sent' : 'First received', requests[0]?.occurredAt),
    createDateFact('Latest response', responses.at(-1)?.occurredAt),
    createDateFact('Closed', audit.closedAt),
    createDateFact('Report created', createdAt),
  ]);
}

/** The signatures of every round, then the audit's key dates. */
export function renderSignOff(report: Report, imageUris: ImageUris): Html {
  const blocks = report.signatures.map((signature) =>
    renderSignature(signature, report, imageUris),
  );
  if (report.isDraft) blocks.push(renderMissingSignature(report));

  const rowCount = Math.max(Math.ceil(blocks.length / signaturesPerRow), 1);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const start = rowIndex * signaturesPerRow;
    // The heading and the dates share a block with a row, so that neither is alone on a page.
    return html`<div class="unbroken">
      ${rowIndex === 0 && renderHeading(report.details.profile.reportHeadings.signOff)}
      <div class="signature-row">${blocks.slice(start, start + signaturesPerRow)}</div>
      ${rowIndex === rowCount - 1 && renderKeyDates(report)}
    </div>`;
  });
  return html`<section class="sign-off">${rows}</section>`;
}
