// Only owned findings have a severityId. The index holds searchText so that a search for
// suggestions reads no table row that does not match.
export const captureIndexes = `
CREATE INDEX ownedFindingsByCreation ON findings (createdAt, sortOrder, searchText)
  WHERE severityId IS NOT NULL;
`;
