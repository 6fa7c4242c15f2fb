/**
 * An unencoded path below the app's document or cache directory, without a trailing slash.
 * Only platform adapters resolve it to an absolute URI, because the iOS container can move.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export function joinPath(directoryPath: FilePath, entryName: string): FilePath {
  return `${directoryPath}/${entryName}`;
}

export function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
