export const captureIndexes = '';
