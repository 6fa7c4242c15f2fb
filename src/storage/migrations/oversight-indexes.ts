export const oversightIndexes = '';
