import { formatCount, formatFindingCount, type FindingLabels } from '../text';
import type { ImportSummary, RequestChanges, ResponseChanges } from './import-summary';

export interface ImportDescription {
  title: string;
  /** What arrived. */
  changes: string[];
  /** What the user may not expect. */
  notices: string[];
}

function omitFalse(lines: (string | false)[]): string[] {
  return lines.filter((line) => line !== false);
}

function describeRequest(
  summary: ImportSummary & RequestChanges,
  labels: FindingLabels,
): ImportDescription {
  const describeCount = (count: number, suffix: string): string | false =>
    count > 0 && `${formatFindingCount(count, labels)} ${suffix}`;
  const isClosed = summary.status === 'closed';
  const updateTitle = isClosed && !summary.isOutdated ? 'Audit closed' : 'Audit updated';
  return {
    title: summary.isNewAudit ? 'Audit received' : updateTitle,
    changes: omitFalse([
      summary.isReopened && 'The auditor reopened this audit',
      !summary.isNewAudit && describeCount(summary.newFindingCount, 'added'),
      describeCount(summary.editedFindingCount, 'changed'),
      describeCount(summary.approvedCount, 'approved'),
      describeCount(summary.withdrawnCount, 'withdrawn'),
      describeCount(summary.supersededCount, 'moved to a follow-up audit'),
      describeCount(summary.flaggedCount, 'flagged for more work'),
      !isClosed &&
        summary.unansweredCount !== summary.flaggedCount &&
        describeCount(summary.unansweredCount, 'to answer'),
    ]),
    notices: omitFalse([
      summary.isOutdated && 'You already had a newer version of this audit, and it was kept.',
      !isClosed &&
        describeCount(
          summary.notReceivedCount,
          'not received yet. Ask the auditor to send the audit again.',
        ),
    ]),
  };
}

function describeResponse(summary: ImportSummary & ResponseChanges): ImportDescription {
  const { newResponseCount, unmatchedResponseCount, status } = summary;
  const hasNewResponse = newResponseCount > 0;
  return {
    title: summary.purpose === 'progress' ? 'Progress update received' : 'Response received',
    changes: omitFalse([hasNewResponse && formatCount(newResponseCount, 'new response')]),
    notices: omitFalse([
      unmatchedResponseCount > 0 &&
        `${formatCount(unmatchedResponseCount, 'response')} could not be added, because the item answered is not on this phone.`,
      hasNewResponse && status === 'closed' && 'The audit stays closed. Reopen it to review.',
      hasNewResponse && status === 'draft' && 'The audit is a draft. Sign it off to review.',
    ]),
  };
}

export function describeImport(summary: ImportSummary, labels: FindingLabels): ImportDescription {
  const { title, changes, notices } =
    summary.kind === 'request' ? describeRequest(summary, labels) : describeResponse(summary);
  const { newPhotoCount, omittedPhotoCount } = summary;
  const allChanges = omitFalse([
    ...changes,
    newPhotoCount > 0 && formatCount(newPhotoCount, 'new photo'),
  ]);
  return {
    title,
    changes: allChanges.length > 0 ? allChanges : ['Your copy is up to date'],
    notices: omitFalse([
      ...notices,
      omittedPhotoCount > 0 &&
        `The sender could not include ${formatCount(omittedPhotoCount, 'photo')}.`,
    ]),
  };
}
