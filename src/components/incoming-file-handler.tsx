// TEMPORARY
export function IncomingFileHandler(): null {
  return null;
}
