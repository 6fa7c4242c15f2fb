import { Paths } from 'expo-file-system';

import type { FilePath } from '../../domain/file-path';
import type { ExternalFile } from '../file-system';

const fileScheme = 'file://';

/**
 * Returns a percent-encoded `file:` URI. `Paths.join` is not used because it leaves brackets
 * unencoded, which `java.net.URI` rejects on Android.
 */
export function resolveFileUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/');
  const rootDirectory = rootName === 'documents' ? Paths.document : Paths.cache;
  return [rootDirectory.uri.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
}

/** Returns an unencoded absolute path, for SQL statements and the zip module. */
export function resolveAbsolutePath(path: FilePath): string {
  return decodeURIComponent(resolveFileUri(path).slice(fileScheme.length));
}

export function resolveSourceUri(source: FilePath | ExternalFile): string {
  return typeof source === 'string' ? resolveFileUri(source) : source.uri;
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(fileScheme);
}
