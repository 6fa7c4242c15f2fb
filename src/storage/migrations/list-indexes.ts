export const listIndexes = '';
