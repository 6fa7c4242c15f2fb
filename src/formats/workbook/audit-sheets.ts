import { findSignature, type AuditDetails } from '../../domain/audit-data';
import { getStatusLabel } from '../../domain/audit-status';
import { countFindings } from '../../domain/audit-summary';
import { toLocalDate, type CalendarDate, type Timestamp } from '../../domain/calendar-date';
import {
  getFindingHistories,
  getHistoryEntries,
  getLatestResponses,
  summarizeEntry,
  type EntrySummary,
  type FindingHistory,
} from '../../domain/finding-history';
import {
  findingStateLabels,
  getDisplayDescription,
  getFindingState,
  isOverdue,
} from '../../domain/finding-state';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import type { Finding } from '../../domain/records/finding';
import { joinDetails } from '../../domain/text';
import { getExportedSeverity, getFindingRemarks } from '../exported-finding';
import { createSheet, toDateCell, type Cell, type Sheet } from './sheet';

function toDayCell(timestamp: Timestamp | null): Cell {
  return timestamp === null ? null : { date: toLocalDate(timestamp) };
}

/** Names the authors only if there are several. */
function formatLatestResponses(history: FindingHistory): string {
  const responses = getLatestResponses(history);
  return responses
    .map(({ authorName, note }) => (responses.length > 1 ? `${authorName}: ${note}` : note))
    .join('\n');
}

function createFindingSheet(details: AuditDetails): Sheet {
  return createSheet<FindingHistory>(
    details.profile.findingLabelPlural,
    [
      { header: 'ID', width: 6, getCell: ({ finding }) => finding.findingNumber },
      {
        header: 'Description',
        width: 60,
        getCell: ({ finding }) => getDisplayDescription(finding),
      },
      {
        header: 'Severity',
        width: 12,
        getCell: ({ finding }) => getExportedSeverity(finding, details)?.name ?? null,
      },
      { header: 'Hazard code', width: 15, getCell: ({ finding }) => finding.hazardCode },
      { header: 'Due date', width: 12, getCell: ({ finding }) => toDateCell(finding.dueDate) },
      {
        header: 'Status',
        width: 12,
        getCell: ({ finding }) => findingStateLabels[getFindingState(finding)],
      },
      { header: 'Response', width: 50, getCell: formatLatestResponses },
      { header: 'Review note', width: 50, getCell: ({ finding }) => finding.reviewNote },
    ],
    getFindingHistories(details),
  );
}

function createActionSheet(details: AuditDetails, currentDate: CalendarDate): Sheet {
  const photosByOwnerId = groupPhotosByOwnerId(details);
  return createSheet<Finding>(
    'Actions',
    [
      { header: 'ID', width: 6, getCell: ({ findingNumber }) => findingNumber },
      { header: 'Description', width: 50, getCell: getDisplayDescription },
      { header: 'Area', width: 20, getCell: ({ siteArea }) => siteArea },
      { header: 'Required action', width: 50, getCell: ({ requiredAction }) => requiredAction },
      { header: 'Assignee', width: 20, getCell: ({ assigneeName }) => assigneeName },
      {
        header: 'Overdue',
        width: 11,
        getCell: (finding) => (isOverdue(finding, currentDate) ? 'Yes' : 'No'),
      },
      { header: 'Photos', width: 10, getCell: ({ id }) => photosByOwnerId.get(id)?.length ?? 0 },
      { header: 'Last reviewed', width: 16, getCell: ({ reviewedAt }) => toDayCell(reviewedAt) },
      { header: 'Withdrawn', width: 13, getCell: ({ withdrawnAt }) => toDayCell(withdrawnAt) },
      {
        header: 'Remarks',
        width: 35,
        getCell: (finding) => joinDetails(getFindingRemarks(finding)),
      },
    ],
    details.findings,
  );
}

function createHistorySheet(details: AuditDetails): Sheet {
  const entries = getFindingHistories(details).flatMap((history) =>
    getHistoryEntries(history).map((entry) => ({
      ...summarizeEntry(entry, details),
      findingNumber: history.finding.findingNumber,
    })),
  );
  return createSheet<EntrySummary & { findingNumber: number }>(
    'Responses and reviews',
    [
      { header: 'ID', width: 6, getCell: ({ findingNumber }) => findingNumber },
      { header: 'Round', width: 9, getCell: ({ roundNumber }) => roundNumber || null },
      { header: 'Type', width: 11, getCell: ({ type }) => type },
      { header: 'Result', width: 16, getCell: ({ result }) => result },
      { header: 'By', width: 22, getCell: ({ authorName }) => authorName },
      { header: 'Date', width: 12, getCell: ({ occurredAt }) => toDayCell(occurredAt) },
      { header: 'Note', width: 70, getCell: ({ note }) => note },
    ],
    entries,
  );
}

function createAuditSheet(details: AuditDetails, currentDate: CalendarDate): Sheet {
  const { audit, profile } = details;
  const counts = countFindings(details, currentDate);
  const signature = findSignature(details, audit.auditorSignatureId);
  return {
    name: 'Audit',
    columns: [
      { header: 'Field', width: 18 },
      { header: 'Value', width: 50 },
    ],
    rows: [
      ['Title', audit.title],
      ['Company', profile.companyName],
      ['Location', profile.location.name],
      ['Address', profile.location.address],
      ['Audit date', toDateCell(audit.auditDate)],
      ['Auditor', audit.auditorName],
      ['Site contact', profile.contact.name],
      ['Status', getStatusLabel(audit)],
      ['Summary', audit.summaryText],
      [profile.findingLabelPlural, counts.activeCount],
      ['Open', counts.openCount],
      ['Overdue', counts.overdueCount],
      ['Approved', counts.approvedCount],
      ['Signed', toDayCell(signature?.signedAt ?? null)],
      ['Closed', toDayCell(audit.closedAt)],
      ['Exported', toDateCell(currentDate)],
    ],
  };
}

/** The first sheet has one row per finding and a fixed set of eight columns. */
export function createAuditSheets(details: AuditDetails, currentDate: CalendarDate): Sheet[] {
  return [
    createFindingSheet(details),
    createActionSheet(details, currentDate),
    createHistorySheet(details),
    createAuditSheet(details, currentDate),
  ];
}
