// findingsForSearch covers the audit list's search, which then reads no findings row.
export const listIndexes = `
CREATE INDEX findingsForSearch ON findings (auditId, searchText);
CREATE INDEX auditsByContactAndDate ON audits (contactId, auditDate, createdAt);
CREATE INDEX auditsByCreation ON audits (origin, createdAt);
`;
