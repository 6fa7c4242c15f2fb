import { formatDate } from '../../domain/format-date';
import { joinDetails, truncateLine } from '../../domain/text';
import { html, type Html } from './html';
import { renderTitle } from './render-overview';
import type { ImageUris, Report } from './report';
import { createPageStyles, reportStyles } from './report-styles';

const contentSecurityPolicy =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface ReportPart {
  /** From 1. */
  partNumber: number;
  isLastPart: boolean;
  blocks: readonly Html[];
}

function getFooterText({ details: { audit, profile }, isDraft }: Report): string {
  return joinDetails([
    isDraft && 'DRAFT',
    truncateLine(audit.title, 48),
    truncateLine(profile.location.name, 28),
    formatDate(audit.auditDate),
  ]);
}

/** Returns the self-contained HTML of one PDF. `imageUris` has the logo. */
export function renderDocument(report: Report, part: ReportPart, imageUris: ImageUris): string {
  const { partNumber, isLastPart, blocks } = part;
  const pagePrefix = partNumber === 1 && isLastPart ? 'Page ' : `Part ${partNumber}, page `;
  const pageStyles = createPageStyles(report.paperSize, getFooterText(report), pagePrefix);
  const styles = { markup: `<style>${pageStyles}${reportStyles}</style>` };
  const continuation = html`<div class="remarks">Continued in part ${partNumber + 1}.</div>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}" />
        <title>${report.details.audit.title}</title>
        ${styles}
      </head>
      <body>
        ${renderTitle(report, imageUris, partNumber)} ${blocks} ${!isLastPart && continuation}
      </body>
    </html>`.markup;
}
