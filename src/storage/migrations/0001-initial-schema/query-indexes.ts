// findingsForSearch covers the audit list's search, which then reads no findings row.
const listIndexes = `
CREATE INDEX findingsForSearch ON findings (auditId, searchText);
CREATE INDEX auditsByCreation ON audits (origin, createdAt);
`;

// Only owned findings have a severityId. The index holds searchText so that a search for
// suggestions reads no table row that does not match.
const suggestionIndexes = `
CREATE INDEX ownedFindingsByCreation ON findings (createdAt, sortOrder, searchText)
  WHERE severityId IS NOT NULL;
`;

const isActive = 'withdrawnAt IS NULL AND isSuperseded = 0';
const isOpen = `reviewState != 'approved' AND ${isActive}`;

// countedFindingsByAudit covers every column that a finding filter reads. A query uses an index
// on an expression only if it repeats that expression.
const findingFilterIndexes = `
CREATE INDEX countedFindingsByAudit ON findings (
  auditId, findingNumber, reviewState, reviewedAt, dueDate, severityId, senderSeverity, hazardCode,
  previousFindingId, revision, withdrawnAt, isSuperseded, id
) WHERE ${isActive};
CREATE INDEX openFindingsInDueOrder ON findings (dueDate IS NULL, dueDate, auditId, findingNumber)
  WHERE ${isOpen};
CREATE INDEX openFindingsByReminderDate
  ON findings (date(dueDate, -reminderDaysBefore || ' days'), dueDate) WHERE ${isOpen};
`;

export const queryIndexesSql = listIndexes + suggestionIndexes + findingFilterIndexes;
