import { toLocalDate, type CalendarDate } from '../../domain/calendar-date';
import type { FindingListItem } from '../../domain/finding-list-item';
import { findingStateLabels, getFindingState, isOverdue } from '../../domain/finding-state';
import type { Finding } from '../../domain/records/finding';
import { toDateCell, type RecordColumn } from './sheet';

function getClosedDate({ reviewState, reviewedAt }: Finding): CalendarDate | null {
  return reviewState === 'approved' && reviewedAt !== null ? toLocalDate(reviewedAt) : null;
}

/** The columns of the workbook of findings across audits. */
export function createFindingListColumns(
  currentDate: CalendarDate,
): RecordColumn<FindingListItem>[] {
  return [
    { header: 'Location', width: 24, getCell: ({ locationName }) => locationName },
    { header: 'Audit', width: 30, getCell: ({ audit }) => audit.title },
    { header: 'Audit date', width: 13, getCell: ({ audit }) => toDateCell(audit.auditDate) },
    { header: 'Number', width: 10, getCell: ({ finding }) => finding.findingNumber },
    { header: 'Description', width: 50, getCell: ({ finding }) => finding.description },
    { header: 'Severity', width: 12, getCell: ({ level }) => level.name },
    { header: 'Hazard code', width: 14, getCell: ({ finding }) => finding.hazardCode },
    { header: 'Due date', width: 13, getCell: ({ finding }) => toDateCell(finding.dueDate) },
    {
      header: 'Status',
      width: 12,
      getCell: ({ finding }) => findingStateLabels[getFindingState(finding)],
    },
    {
      header: 'Overdue',
      width: 11,
      getCell: ({ finding }) => (isOverdue(finding, currentDate) ? 'Yes' : null),
    },
    { header: 'Closed', width: 13, getCell: ({ finding }) => toDateCell(getClosedDate(finding)) },
    { header: 'Area', width: 18, getCell: ({ finding }) => finding.siteArea },
    { header: 'Required action', width: 40, getCell: ({ finding }) => finding.requiredAction },
    { header: 'Assignee', width: 20, getCell: ({ finding }) => finding.assigneeName },
    { header: 'Review note', width: 40, getCell: ({ finding }) => finding.reviewNote },
    {
      header: 'Repeat',
      width: 10,
      getCell: ({ finding }) => (finding.previousFindingId === null ? null : 'Yes'),
    },
    {
      header: 'Received',
      width: 11,
      getCell: ({ audit }) => (audit.origin === 'received' ? 'Yes' : null),
    },
  ];
}
