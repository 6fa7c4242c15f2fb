const isActive = 'withdrawnAt IS NULL AND isSuperseded = 0';
const isOpen = `reviewState != 'approved' AND ${isActive}`;

// countedFindingsByAudit covers every column that a finding filter reads. A query uses an index
// on an expression only if it repeats that expression.
export const oversightIndexes = `
CREATE INDEX countedFindingsByAudit ON findings (
  auditId, findingNumber, reviewState, reviewedAt, dueDate, severityId, senderSeverity, hazardCode,
  previousFindingId, revision, withdrawnAt, isSuperseded, id
) WHERE ${isActive};
CREATE INDEX openFindingsInDueOrder ON findings (dueDate IS NULL, dueDate, auditId, findingNumber)
  WHERE ${isOpen};
CREATE INDEX openFindingsByReminderDate
  ON findings (date(dueDate, -reminderDaysBefore || ' days'), dueDate) WHERE ${isOpen};
`;
