import { countFindings, countFindingsBySeverity } from '../../domain/audit-summary';
import { getDisplayDescription, isOverdue } from '../../domain/finding-state';
import { formatDate, formatShortDate } from '../../domain/format-date';
import type { Finding } from '../../domain/records/finding';
import {
  formatFindingCount,
  getFindingLabel,
  joinDetails,
  toInlineLabel,
  truncateLine,
} from '../../domain/text';
import { getExportedSeverity, getFindingRemarks, hasContent } from '../exported-finding';
import { html, renderText, type Html } from './html';
import type { ImageUris, Report } from './report';
import {
  getSeverityClass,
  renderFacts,
  renderHeading,
  renderSeverity,
  renderStateChip,
  renderStatusChip,
} from './report-elements';

/** The finding's own block has the whole description. */
const maxTableDescriptionLength = 200;

/** The title block, which starts every part of a report. */
export function renderTitle(report: Report, imageUris: ImageUris, partNumber: number): Html {
  const { audit, profile } = report.details;
  const logoUri = report.logoPath && imageUris.get(report.logoPath);
  const heading = joinDetails([
    profile.reportHeadings.title,
    partNumber > 1 && `Part ${partNumber}`,
  ]);
  return html`<header>
      ${logoUri ? html`<img class="logo" alt="" src="${logoUri}" />` : null}
      ${renderText(profile.companyName, 'company')} ${renderStatusChip(audit)}
    </header>
    ${renderText(heading, 'report-heading')}
    <h1 dir="auto">${audit.title}</h1>
    ${report.isDraft && html`<div class="draft-notice"><b>Draft.</b> This report has not been signed off and may change.</div>`}
    ${renderFacts([
      { label: 'Location', value: profile.location.name, detail: profile.location.address },
      { label: 'Audit date', value: formatDate(audit.auditDate, 'long') },
      { label: 'Auditor', value: audit.auditorName },
      { label: 'Site contact', value: profile.contact.name, detail: profile.contact.role },
    ])}`;
}

function renderTotal(count: number, label: string, className = ''): Html {
  return html`<div class="total">
    <div class="figure ${className}">${count}</div>
    ${renderText(label, 'caption')}
  </div>`;
}

function renderSeverityBar({ details }: Report): Html {
  const findings = details.findings.filter(hasContent);
  const counts = countFindingsBySeverity({ ...details, findings });
  const segments = counts.map(({ level, findingCount }) => {
    return html`<i class="${getSeverityClass(level)}" style="flex-grow: ${findingCount}"></i>`;
  });
  const legend = counts.map(({ level, findingCount }) => {
    return html`<span class="legend-item">${findingCount} ${renderSeverity(level)}</span>`;
  });
  return html`<div class="distribution">
    <div class="severity-bar">${segments}</div>
    <div class="legend">${legend}</div>
  </div>`;
}

function renderSummary(report: Report): Html {
  const { audit, findings, profile } = report.details;
  const counts = countFindings(report.details, report.currentDate);
  const findingLabel = getFindingLabel(counts.activeCount, profile);
  const uncountedCount = findings.length - counts.activeCount;
  const uncountedText = `The totals leave out ${formatFindingCount(uncountedCount, profile)} withdrawn or superseded.`;
  return html`<section>
    <div class="unbroken">
      ${renderHeading(profile.reportHeadings.summary)}
      <div class="totals">
        ${renderTotal(counts.activeCount, findingLabel)}
        ${renderTotal(counts.approvedCount, 'Approved')}
        ${renderTotal(counts.flaggedCount, 'Flagged')}
        ${renderTotal(counts.overdueCount, 'Overdue', counts.overdueCount > 0 ? 'alert' : '')}
        ${renderSeverityBar(report)}
      </div>
    </div>
    ${uncountedCount > 0 && renderText(uncountedText, 'paragraph caption')}
    ${renderText(audit.summaryText, 'paragraph')}
  </section>`;
}

function renderDueDate(finding: Finding, { currentDate }: Report): Html | null {
  if (finding.dueDate === null) return null;
  const dueDate = formatShortDate(finding.dueDate, currentDate);
  return isOverdue(finding, currentDate)
    ? html`<b class="alert">${dueDate}, overdue</b>`
    : html`${dueDate}`;
}

function renderTableRow(finding: Finding, report: Report): Html {
  return html`<tr>
    <td class="strong">${finding.findingNumber}</td>
    <td>
      ${renderText(truncateLine(getDisplayDescription(finding), maxTableDescriptionLength))}
      ${renderText(joinDetails(getFindingRemarks(finding)), 'caption')}
    </td>
    <td>${renderSeverity(getExportedSeverity(finding, report.details))}</td>
    <td>${renderText(finding.hazardCode)}</td>
    <td>${renderDueDate(finding, report)}</td>
    <td>${renderStateChip(finding)}</td>
  </tr>`;
}

function renderFindingTable(report: Report): Html {
  const { findings, profile } = report.details;
  const table = html`<table>
    <thead>
      <tr>
        <th style="width: 5%">No.</th>
        <th>Description</th>
        <th style="width: 13%">Severity</th>
        <th style="width: 12%">Code</th>
        <th style="width: 16%">Due</th>
        <th style="width: 15%">Status</th>
      </tr>
    </thead>
    <tbody>
      ${findings.map((finding) => renderTableRow(finding, report))}
    </tbody>
  </table>`;
  const emptyText = `No ${toInlineLabel(profile.findingLabelPlural)} were recorded.`;
  return html`<section>
    ${renderHeading(profile.reportHeadings.findings)}
    ${findings.length > 0 ? table : renderText(emptyText, 'paragraph')}
  </section>`;
}

/** The cover image, the totals and the table of all findings. */
export function renderOverview(report: Report, coverUri: Html | null): Html {
  return html`${coverUri && html`<img class="cover" alt="" src="${coverUri}" />`}
  ${renderSummary(report)} ${renderFindingTable(report)}`;
}
