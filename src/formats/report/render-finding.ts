import { toLocalDate, type Timestamp } from '../../domain/calendar-date';
import { getEntryId, summarizeEntry, type HistoryEntry } from '../../domain/finding-history';
import { getDisplayDescription, isOverdue } from '../../domain/finding-state';
import { formatDate } from '../../domain/format-date';
import type { Finding } from '../../domain/records/finding';
import { joinDetails, truncateLine } from '../../domain/text';
import { getExportedSeverity, getFindingRemarks } from '../exported-finding';
import { html, renderText, type Html } from './html';
import { getAspectRatio, renderPhotoRows } from './render-photos';
import type { ImageUris, Report, ReportFinding } from './report';
import { renderFacts, renderSeverity, renderStateChip } from './report-elements';

const maxHeadingLength = 160;
/** Text up to this length shares a page with its heading or photo. Longer text may break. */
const maxShortTextLength = 500;
const maxShortTextLineCount = 8;
/** A wider photo leaves no room for text beside it. */
const maxAspectRatioWithAside = 1.8;

function isShortText(text: string): boolean {
  return text.length <= maxShortTextLength && text.split('\n').length <= maxShortTextLineCount;
}

function formatDay(timestamp: Timestamp): string {
  return formatDate(toLocalDate(timestamp));
}

function renderNote(title: string, caption: string, text: string): Html {
  return html`<div class="note ${isShortText(text) ? 'unbroken' : ''}">
    <div class="strong">${title}</div>
    ${renderText(caption, 'caption')} ${renderText(text)}
  </div>`;
}

function renderEntry(
  entry: HistoryEntry,
  { finding, photos }: ReportFinding,
  report: Report,
): Html {
  const summary = summarizeEntry(entry, report.details);
  const { type, result, authorName, occurredAt, roundNumber, note } = summary;
  const photoNumbers = photos
    .filter(({ ownerId }) => ownerId === getEntryId(entry))
    .map(({ photoNumber }) => photoNumber);
  const caption = joinDetails([
    // A page break can separate an entry from its finding's heading.
    `${report.details.profile.findingLabel} ${finding.findingNumber}`,
    roundNumber > 0 && `Round ${roundNumber}`,
    authorName,
    formatDay(occurredAt),
    photoNumbers.length > 0 &&
      `${photoNumbers.length > 1 ? 'Photos' : 'Photo'} ${photoNumbers.join(', ')}`,
  ]);
  return renderNote(`${type}: ${result}`, caption, note);
}

/** Puts each review beside the responses that precede it. */
function renderHistory(reportFinding: ReportFinding, report: Report): Html[] {
  const rows: Html[][] = [];
  let responseNotes: Html[] = [];
  for (const entry of reportFinding.entries) {
    const note = renderEntry(entry, reportFinding, report);
    if (entry.kind === 'response') {
      responseNotes.push(note);
    } else {
      rows.push(responseNotes.length > 0 ? [html`${responseNotes}`, note] : [note]);
      responseNotes = [];
    }
  }
  if (responseNotes.length > 0) rows.push([html`${responseNotes}`]);
  return rows.map((columns) => {
    return html`<div class="history-row">
      ${columns.map((column) => html`<div>${column}</div>`)}
    </div>`;
  });
}

function renderFindingFacts(finding: Finding, { currentDate }: Report): Html {
  const { dueDate, withdrawnAt } = finding;
  const isFindingOverdue = isOverdue(finding, currentDate);
  return renderFacts([
    { label: 'Area', value: finding.siteArea },
    { label: 'Hazard code', value: finding.hazardCode },
    {
      label: isFindingOverdue ? 'Due date (overdue)' : 'Due date',
      value: dueDate === null ? '' : formatDate(dueDate, 'long'),
      isAlert: isFindingOverdue,
    },
    { label: 'Assignee', value: finding.assigneeName },
    { label: 'Withdrawn', value: withdrawnAt === null ? '' : formatDay(withdrawnAt) },
  ]);
}

function renderFindingHeading(finding: Finding, title: string, report: Report): Html {
  return html`<div class="finding-heading">
      <h3 dir="auto">${finding.findingNumber}. ${title}</h3>
      ${renderSeverity(getExportedSeverity(finding, report.details))} ${renderStateChip(finding)}
    </div>
    ${renderText(joinDetails(getFindingRemarks(finding)), 'remarks')}`;
}

/** `imageUris` has the images of this finding's photos. */
export function renderFinding(
  reportFinding: ReportFinding,
  report: Report,
  imageUris: ImageUris,
): Html {
  const { finding, photos } = reportFinding;
  const { requiredAction } = finding;
  const description = getDisplayDescription(finding);
  const title = truncateLine(description, maxHeadingLength);
  const facts = renderFindingFacts(finding, report);
  const action = requiredAction !== '' && renderNote('Required action', '', requiredAction);

  // A single photo fills half a row, so the facts go beside it.
  const hasAside =
    photos.length === 1 &&
    photos.every((photo) => getAspectRatio(photo) <= maxAspectRatioWithAside) &&
    isShortText(requiredAction);
  const aside = hasAside ? html`${facts}${action}` : null;
  const [firstPhotoRow = null, ...otherPhotoRows] = renderPhotoRows(
    photos,
    report,
    imageUris,
    aside,
  );

  // WebKit ignores `break-after: avoid`, so the heading and what follows it share one block.
  return html`<section class="finding">
    <div class="unbroken">
      ${renderFindingHeading(finding, title, report)} ${!hasAside && facts} ${firstPhotoRow}
    </div>
    ${otherPhotoRows} ${title !== description && renderNote('Full description', '', description)}
    ${!hasAside && action} ${renderHistory(reportFinding, report)}
  </section>`;
}
